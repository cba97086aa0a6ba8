import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { COMMANDS, getLevelQuantity } from '@brimful/rules';
import {
  createChange,
  createFirmClients,
  createVanChange,
} from '../support/apiClient.js';
import { assertClientInSync } from '../support/companyState.js';
import {
  createActiveFirm,
  listExampleChanges,
} from '../support/exampleRequests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.stop);

const examples = listExampleChanges(await createActiveFirm(server));

const listStatuses = results => results.map(result => result.status);

async function fetchBoxQuantity({ van, item }, client) {
  await client.pullAllPages();
  return getLevelQuantity(client.rows, van.id, item.id);
}

test('every command has an example', () => {
  assert.deepEqual(
    new Set(examples.map(({ command }) => command)),
    new Set(Object.keys(COMMANDS)),
  );
});

for (const [index, { command }] of examples.entries()) {
  test(`example ${index}, ${command}, is saved and reaches a pull`, async () => {
    const activeFirm = await createActiveFirm(server);
    const { firm, manager } = activeFirm;
    const { args, role } = listExampleChanges(activeFirm)[index];
    await manager.pullAllPages();
    await activeFirm[role].saveChange(command, args);
    const { upserts, deletes } = await manager.pullPage();
    assert.notDeepEqual({ ...upserts, ...deletes }, {});
    await assertClientInSync(server.pool, firm, firm.manager, manager);
  });
}

test('simultaneous repeats of a change are applied once', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const change = createVanChange(firm, 'use', 2);
  const bodies = await Promise.all(
    Array.from({ length: 5 }, () => engineer.fetchBody(change)),
  );
  assert.deepEqual(bodies, Array(5).fill(bodies[0]));
  assert.equal(await fetchBoxQuantity(firm, engineer), 4);
});

test('a change is the same alone or in a batch, in any key order', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const change = createChange('updateTool', {
    id: firm.tool.id,
    action: 'flag',
    note: 'Loose',
  });
  const body = await engineer.fetchBody(change);
  const results = await engineer.sendBatch([
    { ...change, body: { note: 'Loose', action: 'flag' } },
  ]);
  assert.deepEqual(results, [{ key: change.key, status: 200, body }]);
});

test('a key reused with another body gets 422', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const change = createVanChange(firm, 'use', 2);
  await engineer.fetchBody(change);
  const { status, body } = await engineer.sendRequest({
    ...change,
    body: { ...change.body, qty: 3 },
  });
  assert.deepEqual([status, body.code], [422, 'idempotency_key_reused']);
  assert.equal(await fetchBoxQuantity(firm, engineer), 4);
});

test('a key belongs to one user', async () => {
  const { firm, engineer, manager } = await createFirmClients(server);
  const key = randomUUID();
  await engineer.fetchBody({ ...createVanChange(firm, 'use', 1), key });
  await manager.fetchBody({ ...createVanChange(firm, 'use', 1), key });
  assert.equal(await fetchBoxQuantity(firm, engineer), 4);
});

test('a refused change stays refused when it would now succeed', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const change = createVanChange(firm, 'use', 7);
  await engineer.sendRequest(change);
  await engineer.fetchBody(createVanChange(firm, 'load', 5));
  const { body, headers } = await engineer.sendRequest(change);
  assert.match(headers.get('content-type'), /^application\/problem\+json/);
  assert.deepEqual(body, {
    type: 'about:blank',
    title: 'Conflict',
    status: 409,
    code: 'not_enough_in_box',
    detail: 'Only 6 left in the box.',
    field: 'qty',
  });
});

test('twenty simultaneous bookings give one loan and nineteen 409s', async () => {
  const { firm, engineer, otherEngineer } = await createFirmClients(server);
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      (index % 2 ? engineer : otherEngineer).sendRequest(
        createChange('bookToolOut', { id: randomUUID(), toolId: firm.tool.id }),
      ),
    ),
  );
  assert.deepEqual(listStatuses(responses).sort(), [
    200,
    ...Array(19).fill(409),
  ]);
  assert.equal((await engineer.pullPage()).upserts.toolLoans.length, 1);
});

test('each change of a batch sees the ones before it', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const results = await engineer.sendBatch([
    createVanChange(firm, 'use', 7),
    createVanChange(firm, 'load', 5),
    createVanChange(firm, 'use', 7),
  ]);
  assert.deepEqual(listStatuses(results), [409, 200, 200]);
  assert.equal(await fetchBoxQuantity(firm, engineer), 4);
});

test('a change repeated within a batch is applied once', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const change = createVanChange(firm, 'use', 2);
  assert.deepEqual(
    listStatuses(await engineer.sendBatch([change, change])),
    [200, 200],
  );
  assert.equal(await fetchBoxQuantity(firm, engineer), 4);
});

test('a batch entry that is not a change fails alone', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const results = await engineer.sendBatch([
    { key: randomUUID(), method: 'GET', path: '/me' },
    { key: randomUUID(), method: 'POST', path: '/batch' },
    { ...createVanChange(firm, 'use', 1), key: 'not-a-uuid' },
    createVanChange(firm, 'use', 1),
  ]);
  assert.deepEqual(listStatuses(results), [404, 404, 422, 200]);
});

test('changes with no time are dated in strictly increasing order', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const results = await engineer.sendBatch(
    Array.from({ length: 200 }, () => createVanChange(firm, 'load', 1)),
  );
  const nextEvent = await engineer.fetchBody(createVanChange(firm, 'use', 1));
  const times = [...results.map(({ body }) => body.at), nextEvent.at];
  assert.deepEqual(times, Array.from(new Set(times)).sort());
});

test('a batch of 201 changes is refused whole', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const changes = Array.from({ length: 201 }, () =>
    createVanChange(firm, 'load', 1),
  );
  const { status } = await engineer.sendRequest({
    method: 'POST',
    path: '/batch',
    body: { changes },
  });
  assert.equal(status, 422);
  assert.equal(await fetchBoxQuantity(firm, engineer), 6);
});

/** Sends a use on each of `jobRefs`, while the database rejects the job FAULT. */
async function sendBatchWithFault(
  firm,
  client,
  jobRefs = ['J-1', 'FAULT', 'J-3'],
) {
  const changes = jobRefs.map(jobRef =>
    createVanChange(firm, 'use', 1, { jobRef }),
  );
  await server.pool.query(
    "ALTER TABLE van_events ADD CONSTRAINT fault CHECK (job_ref <> 'FAULT') NOT VALID",
  );
  const results = await client.sendBatch(changes);
  await server.pool.query('ALTER TABLE van_events DROP CONSTRAINT fault');
  return { changes, results };
}

test('a change that throws ends its batch and keeps the earlier changes', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const { results } = await sendBatchWithFault(firm, engineer);
  assert.deepEqual(listStatuses(results), [200, 500]);
  assert.equal(await fetchBoxQuantity(firm, engineer), 5);
});

test('a write that fails just before the commit is not reported as saved', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const { results } = await sendBatchWithFault(firm, engineer, [
    'J-1',
    'FAULT',
  ]);
  assert.deepEqual(listStatuses(results), [200, 500]);
  assert.equal(await fetchBoxQuantity(firm, engineer), 5);
});

test('a 500 leaves no receipt, so a retry can succeed', async () => {
  const { firm, engineer } = await createFirmClients(server);
  const { changes } = await sendBatchWithFault(firm, engineer);
  assert.deepEqual(
    listStatuses(await engineer.sendBatch(changes)),
    [200, 200, 200],
  );
  assert.equal(await fetchBoxQuantity(firm, engineer), 3);
});
