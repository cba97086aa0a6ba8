import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, before, beforeEach, test } from 'node:test';
import { buildApp } from '../../src/app.js';
import { createMailer } from '../../src/auth/mailer.js';
import { createTestFirm } from '../support/firm.js';
import {
  SignInBrowser,
  getIncorrectCode,
  refreshOverHttp,
  signInOverHttp,
} from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

const HTTPS_URL = 'https://stock.example';

let server;
let email;
let browser;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  email = (await createTestFirm(server.pool)).engineer.email;
  browser = new SignInBrowser(server);
});
after(() => server.stop());

/** Starts another app that shares only the database, and returns its URL. */
async function startReplica(context, options) {
  const app = await buildApp({
    pool: server.pool,
    mailer: { sendMail: async mail => server.sentMail.push(mail) },
    publicUrl: server.url,
    ...options,
  });
  context.after(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test('a sign-in started on one server finishes on another', async context => {
  const code = await browser.requestCode(email);
  browser.serverUrl = await startReplica(context);
  const { callbackUrl } = await browser.submitCode(code);
  assert.ok(callbackUrl.searchParams.has('code'));
});

test('concurrent guesses on two servers share five attempts', async context => {
  const serverUrls = [server.url, await startReplica(context)];
  const code = await browser.requestCode(email);
  const pages = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      browser.loadPage(
        `${serverUrls[index % 2]}${browser.interactionPath}/code`,
        { code: getIncorrectCode(code) },
      ),
    ),
  );
  const retryablePages = pages.filter(({ html }) =>
    html.includes('isn’t right'),
  );
  assert.equal(retryablePages.length, 4);
  assert.match((await browser.submitCode(code)).html, /tried too many times/);
});

test('two servers share the mail limit', async context => {
  await browser.openSignIn();
  for (let count = 0; count < 5; count += 1) {
    await browser.submitEmail(email);
  }
  browser.serverUrl = await startReplica(context);
  assert.equal((await browser.submitEmail(email)).status, 429);
});

test('the code page loads while the mail server stalls', async context => {
  const smtpServer = createServer().listen(0, '127.0.0.1');
  await once(smtpServer, 'listening');
  context.after(() => smtpServer.close());
  const connection = once(smtpServer, 'connection');
  browser.serverUrl = await startReplica(context, {
    mailer: createMailer({
      smtpUrl: `smtp://127.0.0.1:${smtpServer.address().port}`,
      from: 'brimful@example.test',
    }),
  });

  await browser.openSignIn();
  const page = await browser.submitEmail(email);
  const [socket] = await connection;
  context.after(() => socket.destroy());
  assert.match(page.html, /name="code"/);
  assert.equal(socket.readyState, 'open');
});

test('an https publicUrl makes the cookies Secure', async context => {
  const url = await startReplica(context, { publicUrl: HTTPS_URL });
  const response = await fetch(url + (await browser.getAuthorizationPath()), {
    redirect: 'manual',
  });
  const cookies = response.headers.getSetCookie();
  assert.ok(cookies.length > 0);
  for (const cookie of cookies) {
    assert.match(cookie, /samesite=lax; secure; httponly/i);
  }
});

test('endpoint URLs come from publicUrl, not from request headers', async context => {
  const url = await startReplica(context, { publicUrl: HTTPS_URL });
  const response = await fetch(
    `${url}/.well-known/oauth-authorization-server`,
    { headers: { 'x-forwarded-host': 'other.example' } },
  );
  assert.equal(
    (await response.json()).token_endpoint,
    `${HTTPS_URL}/oauth/token`,
  );
});

test('cleanup deletes expired rows and keeps live ones', async context => {
  const tables = ['oauth_records', 'sign_in_codes', 'rate_limits'];
  await signInOverHttp(server, email);
  for (const table of tables) {
    await server.pool.query(
      `UPDATE ${table} SET expires_at = now() - interval '1 day'`,
    );
  }
  const { manager } = await createTestFirm(server.pool);
  const { refreshToken } = await signInOverHttp(server, manager.email);

  await startReplica(context);
  for (const table of tables) {
    const { rowCount } = await server.pool.query(
      `SELECT FROM ${table} WHERE expires_at < now()`,
    );
    assert.equal(rowCount, 0, table);
  }
  assert.equal((await refreshOverHttp(server.url, refreshToken)).status, 200);
});
