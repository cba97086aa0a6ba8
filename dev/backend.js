import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildApp } from '../server/src/app.js';
import { APP_CLIENT } from '../server/src/auth/clients.js';
import { createMailer } from '../server/src/auth/mailer.js';
import { migrateDatabase } from '../server/src/db/migrate.js';
import { createPool } from '../server/src/db/pool.js';
import { createPortInUseError } from './StartupError.js';
import { startMailbox } from './mailbox.js';

const LOOPBACK_HOST = '127.0.0.1';
const MAIL_FROM = 'Brimful <sign-in@brimful.test>';

/**
 * Migrates the database, then starts the mailbox and the API. Seeds nothing.
 *
 * @param {number} [options.port] 0 selects an ephemeral port.
 * @param {string[]} [options.previewOrigins] May sign in and call the API.
 * @param {string} [options.publicUrl] Defaults to the loopback address.
 */
export async function startDevBackend({
  databaseUrl,
  port = 0,
  previewOrigins = [],
  host = LOOPBACK_HOST,
  publicUrl,
}) {
  await migrateDatabase(databaseUrl);
  // The app needs its URL before it is built, so the port is bound first.
  const server = await bindPort(host, port);
  const url = publicUrl ?? `http://${LOOPBACK_HOST}:${server.address().port}`;
  const pool = createPool(databaseUrl);
  const mailbox = await startMailbox();
  const app = await buildApp({
    pool,
    mailer: createMailer({ smtpUrl: mailbox.smtpUrl, from: MAIL_FROM }),
    publicUrl: url,
    oauthClients: [createPreviewClient(previewOrigins)],
    corsOrigins: previewOrigins,
    logger: { level: 'error' },
  });
  await app.ready();
  // Requests that arrived before the handler would never get a response.
  server.closeAllConnections();
  server.on('request', app.routing);

  async function stopBackend() {
    server.close();
    server.closeAllConnections();
    await app.close();
    await mailbox.stop();
    await pool.end();
  }
  return { url, pool, mailbox, stop: stopBackend };
}

function createPreviewClient(previewOrigins) {
  const previewUris = previewOrigins.map(origin => `${origin}/signed-in.html`);
  return {
    ...APP_CLIENT,
    redirect_uris: [...APP_CLIENT.redirect_uris, ...previewUris],
  };
}

async function bindPort(host, port) {
  const server = createServer({ keepAliveTimeout: 0 }).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw error.code === 'EADDRINUSE' ? createPortInUseError(port) : error;
  }
  return server;
}
