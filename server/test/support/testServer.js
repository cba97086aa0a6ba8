import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildApp } from '../../src/app.js';
import { createTestDatabase } from './database.js';

/**
 * Starts the app on a throwaway database and an ephemeral loopback port.
 * `options` override those of buildApp. Mail is appended to `sentMail`.
 * `options.database`, from openTestDatabase, replaces the new database.
 */
export async function startTestServer({ database, ...options } = {}) {
  const { databaseUrl, pool, drop } = database ?? (await createTestDatabase());
  // The app needs its URL before it is built, so the port is bound first.
  const server = createServer({ keepAliveTimeout: 0 }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const sentMail = [];
  const mailer = {
    async sendMail(message) {
      sentMail.push(message);
    },
  };
  const app = await buildApp({ pool, mailer, publicUrl: url, ...options });
  await app.ready();
  server.on('request', app.routing);

  async function stopServer() {
    server.close();
    server.closeAllConnections();
    await app.close();
    await drop();
  }
  return { url, pool, databaseUrl, sentMail, stop: stopServer };
}
