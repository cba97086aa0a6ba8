import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, test } from 'node:test';
import { readSettings } from '../../src/settings.js';
import {
  ApiClient,
  createFirmClients,
  createVanChange,
} from '../support/apiClient.js';
import { holdCompanyLock } from '../support/companyState.js';
import {
  createEmptyDatabase,
  createTestDatabase,
} from '../support/database.js';
import {
  TEST_ENVIRONMENT,
  spawnServerProcess,
} from '../support/serverProcess.js';

const { pool, databaseUrl, drop } = await createTestDatabase();
after(drop);

const environment = { ...TEST_ENVIRONMENT, DATABASE_URL: databaseUrl };

function startProcess(context, overrides) {
  const server = spawnServerProcess({ ...environment, ...overrides });
  context.after(() => server.child.kill('SIGKILL'));
  return server;
}

test('each missing setting gets a sentence, and the process fails', async () => {
  const { exitCode, output } = await spawnServerProcess({}).exit;
  assert.equal(exitCode, 1);
  assert.deepEqual(output.match(/^\w+(?= is not set: )/gm), [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});

for (const [name, value] of [
  ['DATABASE_URL', 'brimful'],
  ['PUBLIC_URL', 'http://stock.example.test'],
  ['PUBLIC_URL', 'https://example.test/stock'],
  ['PUBLIC_URL', 'stock.example.test'],
  ['SMTP_URL', 'mail.example.test'],
  ['MAIL_FROM', 'Stock'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'localhost'],
]) {
  test(`${name}=${value} is refused`, () => {
    const { errors } = readSettings({ ...environment, [name]: value });
    assert.match(
      errors.join(),
      new RegExp(`^${name} is not valid: it must be \\w`),
    );
  });
}

test('PUBLIC_URL may be http on loopback', () => {
  const { settings } = readSettings({
    ...environment,
    PUBLIC_URL: 'http://127.0.0.1:4000/',
  });
  assert.equal(settings.publicUrl, 'http://127.0.0.1:4000');
});

test('a database that does not answer gets a sentence naming DATABASE_URL', async context => {
  const listener = createServer(socket => socket.destroy()).listen(
    0,
    '127.0.0.1',
  );
  await once(listener, 'listening');
  context.after(() => listener.close());
  const { exitCode, output } = await startProcess(context, {
    DATABASE_URL: `postgres://user@127.0.0.1:${listener.address().port}/brimful`,
  }).exit;
  assert.equal(exitCode, 1);
  assert.match(output, /PostgreSQL did not answer at DATABASE_URL/);
});

test('two processes that start together both migrate safely', async context => {
  const database = await createEmptyDatabase();
  const servers = [1, 2].map(() =>
    startProcess(context, { DATABASE_URL: database.databaseUrl }),
  );
  context.after(database.drop);
  for (const server of servers) {
    const client = new ApiClient(await server.waitForUrl());
    assert.deepEqual(await client.fetchBody('/health'), { status: 'ok' });
  }
});

test('SIGTERM lets a running write finish, then exits with 0', async context => {
  const server = startProcess(context);
  const { firm, engineer } = await createFirmClients({
    url: await server.waitForUrl(),
    pool,
  });
  const lock = await holdCompanyLock(databaseUrl, firm.company.id);
  const response = engineer.sendRequest(createVanChange(firm, 'use', 1));
  await lock.waitForBlockedWriter();
  server.child.kill('SIGTERM');
  await server.waitForOutput(/Draining/).finally(lock.release);
  assert.equal((await response).status, 200);
  assert.equal((await server.exit).exitCode, 0);
});

test('the log holds no token, query string or body', async context => {
  const server = startProcess(context);
  const client = new ApiClient(await server.waitForUrl(), 'secret-token');
  for (const path of [
    '/me?code=secret',
    '/secret?code=secret',
    '/vans/%secret',
    '/oauth/authorize?state=secret',
    '/sign-in/secret',
  ]) {
    await client.sendRequest({ path });
  }
  await client.sendRequest({
    method: 'POST',
    path: '/oauth/token',
    text: 'secret',
  });
  server.child.kill('SIGTERM');
  const { output } = await server.exit;
  assert.match(output, /"route":"\/me"/);
  assert.doesNotMatch(output, /secret/);
});
