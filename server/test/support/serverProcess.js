import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Valid settings for a process that sends no mail. Add DATABASE_URL. */
export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://stock.example.test',
  SMTP_URL: 'smtp://mail.example.test',
  MAIL_FROM: 'stock@example.test',
  PORT: '0',
};

/** Runs the production entry point, with `environment` as its only variables. */
export function spawnServerProcess(environment) {
  const child = spawn(process.execPath, [MAIN_PATH], { env: environment });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }
  const exit = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(
          `The server exited before printing ${pattern}:\n${output}`,
        );
      }
      await Promise.race([once(child.stdout, 'data'), exit]);
    }
    return pattern.exec(output);
  }

  async function waitForUrl() {
    const [, url] = await waitForOutput(/listening at (http:[^"]+)"/);
    return url;
  }
  return { child, exit, waitForOutput, waitForUrl };
}
