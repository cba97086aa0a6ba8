import { buildApp } from './app.js';
import { APP_CLIENT } from './auth/clients.js';
import { createMailer } from './auth/mailer.js';
import { isTransientDatabaseError } from './db/errors.js';
import { migrateDatabase } from './db/migrate.js';
import { createPool } from './db/pool.js';
import { readSettings } from './settings.js';

const DRAIN_TIMEOUT_MS = 25_000;

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

async function migrateOrExit(databaseUrl) {
  try {
    return await migrateDatabase(databaseUrl);
  } catch (error) {
    const summary = isTransientDatabaseError(error)
      ? 'PostgreSQL did not answer at DATABASE_URL'
      : 'The database at DATABASE_URL could not be migrated';
    return exitWithMessage(`${summary}: ${error.message || error.code}.`);
  }
}

/** Resolves on the first SIGTERM or SIGINT. npm forwards a second, which is ignored. */
function waitForStopSignal() {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}

const { settings, errors } = readSettings(process.env);
if (errors) {
  exitWithMessage(errors.join('\n'));
}
const { databaseUrl, publicUrl, smtpUrl, mailFrom, host, port, trustProxy } =
  settings;

const { migrationNames, isRestored } = await migrateOrExit(databaseUrl);
const pool = createPool(databaseUrl);
const mailer = createMailer({ smtpUrl, from: mailFrom });
const app = await buildApp({
  pool,
  mailer,
  publicUrl,
  oauthClients: [APP_CLIENT],
  trustProxy,
  logger: true,
});
app.log.info({ migrationNames, isRestored }, 'Database is up to date');

const stopSignal = waitForStopSignal();
await app
  .listen({ host, port })
  .catch(error =>
    exitWithMessage(
      `The server could not listen on HOST and PORT: ${error.message}.`,
    ),
  );

app.log.info({ signal: await stopSignal }, 'Draining requests');
setTimeout(
  () =>
    exitWithMessage(
      `Requests were still running after ${DRAIN_TIMEOUT_MS} ms.`,
    ),
  DRAIN_TIMEOUT_MS,
).unref();
await app.close();
mailer.close();
await pool.end();
