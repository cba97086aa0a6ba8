import { Refusal } from '@brimful/rules';
import { formatRefusal } from './formatReport.js';
import { buildProgram } from './program.js';

try {
  await buildProgram().parseAsync();
} catch (error) {
  // EPIPE means that the reader of standard output, such as `head`, has finished.
  if (error.code !== 'EPIPE') {
    console.error(error instanceof Refusal ? formatRefusal(error) : error);
    process.exitCode = 1;
  }
}
