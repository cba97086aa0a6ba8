import { once } from 'node:events';
import { StartupError, createPortInUseError } from './StartupError.js';
import { startDevBackend } from './backend.js';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './database.js';
import { startPreviewServer } from './preview/server.js';
import { seedDevDatabase } from './seed.js';
import { TEST_LOGINS } from './testLogins.js';

const API_PORT = 4000;
const PREVIEW_PORT = 5173;
const PREVIEW_ORIGINS = [
  `http://127.0.0.1:${PREVIEW_PORT}`,
  `http://localhost:${PREVIEW_PORT}`,
];

async function runDevServers() {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  await ensureDatabase(databaseUrl);
  const backend = await startDevBackend({
    databaseUrl,
    port: API_PORT,
    previewOrigins: PREVIEW_ORIGINS,
    ...getLanOptions(process.env.BRIMFUL_SERVER_URL),
  });
  await seedDevDatabase(backend.pool);
  const preview = await startPreview(backend);

  await printBanner(backend, preview);
  backend.mailbox.subscribe(({ to, code }) =>
    console.log(`  Sign-in code for ${to}: ${code}`),
  );

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([preview.stop(), backend.stop()]);
}

/** An iPhone cannot reach loopback, so `serverUrl` opens the API to the LAN. */
function getLanOptions(serverUrl) {
  if (!serverUrl) {
    return {};
  }
  if (!URL.canParse(serverUrl) || !serverUrl.startsWith('http://')) {
    throw new StartupError(
      `BRIMFUL_SERVER_URL must be an address like http://my-mac.local:${API_PORT}.`,
    );
  }
  return { host: '0.0.0.0', publicUrl: new URL(serverUrl).origin };
}

async function startPreview(backend) {
  try {
    return await startPreviewServer({
      port: PREVIEW_PORT,
      serverUrl: backend.url,
      getLatestMail: backend.mailbox.getLatestMail,
    });
  } catch (error) {
    // Vite's error has no code.
    const isPortInUse = error.message.includes('already in use');
    throw isPortInUse ? createPortInUseError(PREVIEW_PORT) : error;
  }
}

async function printBanner(backend, preview) {
  const { rows: users } = await backend.pool.query('SELECT email FROM users');
  const loginLines = TEST_LOGINS.filter(login =>
    users.some(user => user.email === login.email),
  ).map(
    ({ email, role, displayName }) =>
      `    ${email.padEnd(28)}${role.padEnd(10)}${displayName}`,
  );
  console.log(`
  Brimful is running. Press Ctrl-C to stop it.

    App   ${preview.url}
    API   ${backend.url}

  Test logins (each code appears here, and beside the app):

${loginLines.join('\n') || '    None: this database holds another company.'}
`);
}

try {
  await runDevServers();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
