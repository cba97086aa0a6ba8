import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { GroupCommitter } from '../../src/changes/GroupCommitter.js';
import { parseBatchChange } from '../../src/changes/parseChange.js';
import { createChange, createVanChange } from '../support/apiClient.js';
import { createTestDatabase } from '../support/database.js';
import { createTestFirm, writeRows } from '../support/firm.js';

const { pool, drop } = await createTestDatabase();
after(drop);
await pool.query("ALTER TABLE van_events ADD CHECK (job_ref <> 'FAULT')");

/** Applies `[user, change]` pairs as one group, and resolves to their statuses. */
async function applyGroup(firm, requests) {
  const committer = new GroupCommitter();
  const applyRequest = ([user, change]) =>
    committer
      .applyChange(
        { pool, user, company: firm.company, log: { error() {} } },
        parseBatchChange(change),
      )
      .then(
        ({ problem }) => problem?.status ?? 200,
        refusal => refusal.toProblem().status,
      );
  // The first request starts at once, so the others wait for it together.
  const firstRequest = [
    firm.stores,
    createChange('startStockTake', {
      id: randomUUID(),
      locationId: firm.shop.id,
    }),
  ];
  const [, ...statuses] = await Promise.all(
    [firstRequest, ...requests].map(applyRequest),
  );
  return statuses;
}

async function fetchEvents({ company }) {
  const { rows } = await pool.query(
    'SELECT user_id AS "userId", version FROM van_events WHERE company_id = $1 ORDER BY at',
    [company.id],
  );
  return rows;
}

test("a group is one transaction that keeps each change's author", async () => {
  const firm = await createTestFirm(pool);
  const users = [firm.engineer, firm.otherEngineer, firm.manager];
  await applyGroup(
    firm,
    users.map(user => [user, createVanChange(firm, 'use', 1)]),
  );
  const events = await fetchEvents(firm);
  assert.deepEqual(
    events,
    users.map(({ id }) => ({ userId: id, version: events[0].version })),
  );
});

test("each change is checked against its own author's role", async () => {
  const firm = await createTestFirm(pool);
  const statuses = await applyGroup(firm, [
    [firm.manager, createVanChange(firm, 'use', 1)],
    [firm.stores, createVanChange(firm, 'use', 1)],
  ]);
  assert.deepEqual(statuses, [200, 403]);
});

test('the second booking of a tool in one group is refused', async () => {
  const firm = await createTestFirm(pool);
  const createBooking = () =>
    createChange('bookToolOut', { id: randomUUID(), toolId: firm.tool.id });
  const statuses = await applyGroup(firm, [
    [firm.engineer, createBooking()],
    [firm.otherEngineer, createBooking()],
  ]);
  assert.deepEqual(statuses, [200, 409]);
});

test('a change repeated in one group is applied once', async () => {
  const firm = await createTestFirm(pool);
  const request = [firm.engineer, createVanChange(firm, 'use', 1)];
  assert.deepEqual(await applyGroup(firm, [request, request]), [200, 200]);
  assert.equal((await fetchEvents(firm)).length, 1);
});

test('two users in one group can use the same key', async () => {
  const firm = await createTestFirm(pool);
  const key = randomUUID();
  await applyGroup(firm, [
    [firm.engineer, { ...createVanChange(firm, 'use', 1), key }],
    [firm.otherEngineer, { ...createVanChange(firm, 'use', 1), key }],
  ]);
  assert.equal((await fetchEvents(firm)).length, 2);
});

test('a change that throws fails alone', async () => {
  const firm = await createTestFirm(pool);
  const statuses = await applyGroup(
    firm,
    ['J-1', 'FAULT', 'J-3'].map(jobRef => [
      firm.engineer,
      createVanChange(firm, 'use', 1, { jobRef }),
    ]),
  );
  assert.deepEqual(statuses, [200, 500, 200]);
  assert.equal((await fetchEvents(firm)).length, 2);
});

test('a deactivated author does not sign the others out', async () => {
  const firm = await createTestFirm(pool);
  await writeRows(pool, firm.company.id, {
    users: [{ ...firm.otherEngineer, active: false }],
  });
  const statuses = await applyGroup(firm, [
    [firm.otherEngineer, createVanChange(firm, 'use', 1)],
    [firm.engineer, createVanChange(firm, 'use', 1)],
  ]);
  assert.deepEqual(statuses, [401, 200]);
});
