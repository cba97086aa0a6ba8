import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  COMPANY_BUSY_ERROR,
  runInCompanyQueue,
} from '../../src/db/companyQueue.js';
import { createFirmClients, createVanChange } from '../support/apiClient.js';
import { holdCompanyLock } from '../support/companyState.js';
import { runMaintenanceSql } from '../support/database.js';
import { signInOverHttp } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

function assertUnavailable({ status, headers }) {
  assert.deepEqual(
    [status, headers.get('retry-after'), headers.get('brimful-api')],
    [503, '5', '1'],
  );
}

test("writers waiting on one company's lock stall nobody else", async () => {
  const locked = await createFirmClients(server);
  const other = await createFirmClients(server);
  const lock = await holdCompanyLock(
    server.databaseUrl,
    locked.firm.company.id,
  );
  const waitingWrites = Array.from({ length: 40 }, () =>
    locked.engineer.sendRequest(createVanChange(locked.firm, 'load', 1)),
  );
  try {
    await lock.waitForBlockedWriter();
    await locked.engineer.pullPage();
    await signInOverHttp(server, locked.firm.manager.email);
    await other.engineer.fetchBody(createVanChange(other.firm, 'use', 1));
    const { rows } = await server.pool.query(
      `SELECT count(*) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    assert.ok(rows[0].count <= 2, `${rows[0].count} connections are waiting`);
  } finally {
    await lock.release();
    await Promise.all(waitingWrites);
  }
});

test('a write that cannot get the lock in time gets 503', async context => {
  const { firm, engineer } = await createFirmClients(server);
  const lock = await holdCompanyLock(server.databaseUrl, firm.company.id);
  context.after(lock.release);
  assertUnavailable(
    await engineer.sendRequest(createVanChange(firm, 'use', 1)),
  );
});

test('a write that times out in the queue never runs', async context => {
  const options = { companyId: 'busy-company', timeoutMs: 1 };
  let finishWrites;
  const finishSignal = new Promise(resolve => {
    finishWrites = resolve;
  });
  const runningWrites = [1, 2].map(() =>
    runInCompanyQueue(server.pool, options, () => finishSignal),
  );
  const work = context.mock.fn();
  await assert.rejects(
    runInCompanyQueue(server.pool, options, work),
    COMPANY_BUSY_ERROR,
  );
  finishWrites();
  await Promise.all(runningWrites);
  assert.equal(work.mock.callCount(), 0);
});

test('a write whose connection is cut gets 503, and its retry is saved', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const change = createVanChange(firm, 'use', 1);
  const lock = await holdCompanyLock(server.databaseUrl, firm.company.id);
  const response = engineer.sendRequest(change);
  await lock.client.query('SELECT pg_terminate_backend($1)', [
    await lock.waitForBlockedWriter(),
  ]);
  assertUnavailable(await response.finally(lock.release));
  assert.equal((await engineer.sendRequest(change)).status, 200);
});

/** Resolves to the response to a use whose author was updated while it waited. */
async function sendUseDuringUserUpdate(assignmentSql) {
  const { firm, engineer } = await createFirmClients(server);
  const lock = await holdCompanyLock(server.databaseUrl, firm.company.id);
  const response = engineer.sendRequest(createVanChange(firm, 'use', 1));
  await lock.waitForBlockedWriter();
  await lock.client.query(`UPDATE users SET ${assignmentSql} WHERE id = $1`, [
    firm.engineer.id,
  ]);
  await lock.client.query('COMMIT');
  await lock.release();
  return response;
}

test('a write whose author is deactivated while it waits gets 401', async () => {
  assert.equal((await sendUseDuringUserUpdate('active = false')).status, 401);
});

test('a write whose author loses the role while it waits gets 403', async () => {
  assert.equal((await sendUseDuringUserUpdate("role = 'stores'")).status, 403);
});

test('an unreachable database gives 503, not 401, until it returns', async () => {
  const { engineer } = await createFirmClients(server);
  const name = new URL(server.databaseUrl).pathname.slice(1);
  await runMaintenanceSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runMaintenanceSql(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`,
  );
  for (const path of ['/me', '/sync', '/health']) {
    assertUnavailable(await engineer.sendRequest({ path }));
  }
  await runMaintenanceSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  assert.equal((await engineer.sendRequest({ path: '/me' })).status, 200);
});
