import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { TestFirm, toMondayTime } from './support/TestFirm.js';

let firm;
beforeEach(() => {
  firm = new TestFirm();
});

test('a use lowers the box', async () => {
  firm.stockVan(4, 6);
  await firm.recordUse(1);
  assert.equal(firm.getLevel(firm.van), 3);
});

for (const [qty, jobRef, expected] of [
  [
    1,
    '  ',
    { status: 422, field: 'jobRef', detail: 'Enter the job reference.' },
  ],
  [
    1,
    'J'.repeat(31),
    { status: 422, detail: 'The job reference can be up to 30 characters.' },
  ],
  [1, 'J\0', { status: 422, field: 'jobRef' }],
  [1, 'J\ud800', { status: 422, field: 'jobRef' }],
  [0, 'J-1', { status: 422, detail: 'Enter more than 0.' }],
  [1.5, 'J-1', { status: 422, detail: 'Enter a whole number for this item.' }],
  [5, 'J-1', { status: 409, field: 'qty', detail: 'Only 4 left in the box.' }],
]) {
  test(`a use of ${qty} on job ${JSON.stringify(jobRef)} is refused`, async () => {
    firm.stockVan(4, 6);
    await assert.rejects(firm.recordUse(qty, { jobRef }), expected);
  });
}

test('stores cannot record a van event', async () => {
  await assert.rejects(firm.recordLoad(1, { user: firm.stores }), {
    status: 403,
  });
});

test('an event id cannot be reused', async () => {
  const { id } = await firm.recordLoad(1);
  await assert.rejects(firm.recordLoad(2, { id }), { code: 'already_saved' });
});

test('a time in the future is capped at now', async () => {
  const event = await firm.recordLoad(1, { at: '2031-01-01T00:00:00Z' });
  assert.equal(event.at, '2027-01-06T12:00:00.000Z');
});

test('job references total without regard to case or spaces', async () => {
  firm.stockVan(6, 6);
  await firm.recordUse(2, { jobRef: 'j-1042 ' });
  await firm.recordUse(1, { jobRef: 'J-1042' });
  assert.equal(firm.getJobTotal(), 3);
});

test('the second use of the last part is refused, even if made first', async () => {
  firm.stockVan(1, 1);
  await firm.recordUse(1, { at: toMondayTime('10:00') });
  await assert.rejects(firm.recordUse(1, { at: toMondayTime('09:00') }), {
    detail: 'None left in the box.',
  });
});

test('a load lowers its source', async () => {
  firm.importLevel(firm.shop, 50);
  await firm.loadFromShop(5);
  assert.deepEqual(
    [firm.getLevel(firm.shop), firm.getLevel(firm.van)],
    [45, 5],
  );
});

test('a load beyond the source level is balanced to 0', async () => {
  firm.importLevel(firm.shop, 3);
  await firm.loadFromShop(5);
  const movements = firm.rows.select({
    table: 'movements',
    where: { locationId: firm.shop.id },
  });
  assert.deepEqual(
    movements.map(({ reason, delta }) => `${reason} ${delta}`),
    ['import 3', 'load -5', 'balance 2'],
  );
});

test('a load with no source raises only the van', async () => {
  firm.importLevel(firm.shop, 50);
  await firm.recordLoad(5);
  assert.deepEqual(
    [firm.getLevel(firm.shop), firm.getLevel(firm.van)],
    [50, 5],
  );
});

test('a load cannot come from a van', async () => {
  await assert.rejects(
    firm.recordLoad(1, { fromLocationId: firm.otherVan.id }),
    { field: 'fromLocationId' },
  );
});

test('a return moves stock to the shop', async () => {
  firm.stockVan(6, 6);
  await firm.recordEvent('return', 2, { toLocationId: firm.shop.id });
  assert.deepEqual([firm.getLevel(firm.shop), firm.getLevel(firm.van)], [2, 4]);
});

test('a give appears in the history of the receiving van', async () => {
  firm.stockVan(6, 6);
  await firm.recordEvent('give', 2, { toVanId: firm.otherVan.id });
  const [event] = firm.rows.select({
    table: 'vanEvents',
    where: { vanId: firm.otherVan.id },
  });
  assert.deepEqual(
    [event.kind, event.qty, event.fromLocationId],
    ['receive', 2, firm.van.id],
  );
});
