import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { TestFirm } from './support/TestFirm.js';

let firm;
let request;
beforeEach(async () => {
  firm = new TestFirm();
  request = await firm.saveChange(
    'raiseRequest',
    { id: randomUUID(), itemId: firm.item.id, qty: 2, note: 'For Friday' },
    { user: firm.engineer },
  );
});

function updateRequest(user, fields) {
  return firm.saveChange(
    'updateRequest',
    { id: request.id, ...fields },
    { user },
  );
}

test('the timeline records who set each status', async () => {
  await updateRequest(firm.manager, { status: 'approved' });
  const { timeline } = await updateRequest(firm.manager, { status: 'picked' });
  assert.deepEqual(
    timeline.map(({ status, userId }) => [status, userId]),
    [
      ['raised', firm.engineer.id],
      ['approved', firm.manager.id],
      ['picked', firm.manager.id],
    ],
  );
});

test('fulfilling a request moves no stock', async () => {
  for (const status of ['approved', 'picked', 'fulfilled']) {
    await updateRequest(firm.manager, { status });
  }
  assert.deepEqual(firm.rows.select({ table: 'movements' }), []);
});

test('a status cannot be skipped', async () => {
  await assert.rejects(updateRequest(firm.manager, { status: 'fulfilled' }), {
    code: 'invalid_transition',
  });
});

test('an engineer cannot change a status', async () => {
  await assert.rejects(updateRequest(firm.engineer, { status: 'approved' }), {
    status: 403,
  });
});

test('approving an outdated revision is refused', async () => {
  await updateRequest(firm.engineer, { qty: 20 });
  await assert.rejects(
    updateRequest(firm.manager, {
      status: 'approved',
      revision: request.revision,
    }),
    { status: 409 },
  );
});

test('an edit keeps the fields that it omits', async () => {
  const { qty, note } = await updateRequest(firm.engineer, { qty: 20 });
  assert.deepEqual([qty, note], [20, 'For Friday']);
});

test('an approved request cannot be edited', async () => {
  await updateRequest(firm.manager, { status: 'approved' });
  await assert.rejects(updateRequest(firm.engineer, { qty: 3 }), {
    code: 'request_locked',
  });
});

test('only the requester can edit', async () => {
  await assert.rejects(updateRequest(firm.manager, { qty: 3 }), {
    status: 403,
  });
});

test('a date that does not exist is refused', async () => {
  await assert.rejects(
    updateRequest(firm.engineer, { neededBy: '2027-02-30' }),
    { field: 'neededBy' },
  );
});
