import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { TestFirm } from './support/TestFirm.js';

let firm;
beforeEach(() => {
  firm = new TestFirm();
});

test('box 12, use 10 corrected to 1: box 11, reorder 1, job 1', async () => {
  firm.stockVan(12, 12);
  await firm.correctEvent(await firm.recordUse(10), { qty: 1 });
  assert.deepEqual(
    [
      firm.getLevel(firm.van),
      firm.getOpenReorder().qtyNeeded,
      firm.getJobTotal(),
    ],
    [11, 1, 1],
  );
});

test('the original entry keeps its quantity', async () => {
  firm.stockVan(12, 12);
  const use = await firm.recordUse(10);
  await firm.correctEvent(use, { qty: 1 });
  const { qty, correctedQty } = firm.rows.get('vanEvents', use.id);
  assert.deepEqual({ qty, correctedQty }, { qty: 10, correctedQty: 1 });
});

test('a correction does not move a box that has since been counted', async () => {
  firm.stockVan(12, 12);
  const use = await firm.recordUse(10);
  const take = await firm.startTake(firm.van);
  await firm.saveCount(take, 11);
  await firm.completeTake(take);
  await firm.correctEvent(use, { qty: 1 });
  assert.deepEqual([firm.getLevel(firm.van), firm.getJobTotal()], [11, 1]);
});

test('shop 3, load 50 corrected to 5: shop 0', async () => {
  firm.importLevel(firm.shop, 3);
  await firm.correctEvent(await firm.loadFromShop(50), { qty: 5 });
  assert.deepEqual([firm.getLevel(firm.shop), firm.getLevel(firm.van)], [0, 5]);
});

test('a second correction starts from the first', async () => {
  firm.stockVan(12, 12);
  const use = await firm.recordUse(10);
  await firm.correctEvent(use, { qty: 1 });
  await firm.correctEvent(use, { qty: 3 });
  assert.deepEqual([firm.getLevel(firm.van), firm.getJobTotal()], [9, 3]);
});

test('a corrected job reference moves the parts to that job', async () => {
  firm.stockVan(6, 6);
  await firm.correctEvent(await firm.recordUse(2), { jobRef: 'J-2000' });
  assert.deepEqual(
    [firm.getJobTotal('J-1042'), firm.getJobTotal('J-2000')],
    [0, 2],
  );
});

test('a corrected give changes both vans', async () => {
  firm.stockVan(6, 6);
  const give = await firm.recordEvent('give', 4, { toVanId: firm.otherVan.id });
  await firm.correctEvent(give, { qty: 1 });
  assert.deepEqual(
    [firm.getLevel(firm.van), firm.getLevel(firm.otherVan)],
    [5, 1],
  );
});

test('a corrected load puts the rest back on order', async () => {
  firm.stockVan(3, 6);
  await firm.markOrdered(3);
  await firm.correctEvent(await firm.recordLoad(10), { qty: 1 });
  assert.deepEqual(firm.getReorderFigures(), {
    needed: 2,
    onOrder: 2,
    toOrder: 0,
  });
});

test('a use cannot be corrected to more than the box held', async () => {
  firm.stockVan(4, 6);
  await assert.rejects(firm.correctEvent(await firm.recordUse(1), { qty: 5 }), {
    code: 'not_enough_in_box',
  });
});

test('a colleague cannot correct an entry', async () => {
  const load = await firm.recordLoad(2);
  await assert.rejects(
    firm.correctEvent(load, { qty: 1 }, { user: firm.otherEngineer }),
    { status: 403 },
  );
});
