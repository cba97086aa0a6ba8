import { Refusal } from '@brimful/rules';
import { isTransientDatabaseError } from '../db/errors.js';
import { formatRefusal } from './formatReport.js';
import { buildProgram } from './program.js';

function describeFailure(error) {
  if (error instanceof Refusal) {
    return formatRefusal(error);
  }
  return isTransientDatabaseError(error)
    ? `PostgreSQL stopped answering: ${error.message}. It is safe to run the command again.`
    : error;
}

// EPIPE means that the reader of standard output, such as `head`, has finished.
process.stdout.on('error', error => {
  if (error.code !== 'EPIPE') {
    console.error(`Could not write the output: ${error.message}.`);
    process.exitCode = 1;
  }
  process.exit();
});

try {
  await buildProgram().parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
