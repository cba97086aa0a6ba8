import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { startDevBackend } from '../../dev/backend.js';
import { createEmptyDatabase } from '../../server/test/support/database.js';
import { createTestFirm } from '../../server/test/support/firm.js';
import { SignInBrowser } from '../../server/test/support/signIn.js';

const PREVIEW_ORIGIN = 'http://localhost:5173';
const START_SCRIPT = join(import.meta.dirname, '../../dev/start.js');

let database;
let backend;

before(async () => {
  database = await createEmptyDatabase();
  backend = await startDevBackend({
    databaseUrl: database.databaseUrl,
    previewOrigins: [PREVIEW_ORIGIN],
  });
});
after(async () => {
  await backend.stop();
  await database.drop();
});

test('a code delivered over SMTP signs the preview in', async () => {
  const { engineer } = await createTestFirm(backend.pool);
  const browser = new SignInBrowser({
    url: backend.url,
    sentMail: backend.mailbox.messages,
  });
  await browser.openSignIn({
    redirect_uri: `${PREVIEW_ORIGIN}/signed-in.html`,
  });
  await browser.submitEmail(engineer.email);
  const { code } = await backend.mailbox.waitForMail(engineer.email);
  const { callbackUrl } = await browser.submitCode(code);
  assert.equal(callbackUrl.origin, PREVIEW_ORIGIN);
  assert.ok(callbackUrl.searchParams.has('code'));
});

test('a port in use is named', async () => {
  const port = Number(new URL(backend.url).port);
  await assert.rejects(
    startDevBackend({ databaseUrl: database.databaseUrl, port }),
    new RegExp(`Port ${port} is in use`),
  );
});

test('without PostgreSQL, the dev runner exits with one sentence', async context => {
  const closingServer = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  await once(closingServer, 'listening');
  context.after(() => closingServer.close());
  const env = {
    ...process.env,
    DATABASE_URL: `postgres://postgres@127.0.0.1:${closingServer.address().port}/unused`,
  };

  await assert.rejects(
    promisify(execFile)(process.execPath, [START_SCRIPT], { env }),
    {
      code: 1,
      stderr: /Cannot open PostgreSQL at .*DATABASE_URL.*\n$/,
    },
  );
});
