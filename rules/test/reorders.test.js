import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { TestFirm, toMondayTime } from './support/TestFirm.js';

let firm;
beforeEach(() => {
  firm = new TestFirm();
});

function setFullLevel(fullQty) {
  return firm.saveChange('setVanListItem', {
    vanId: firm.van.id,
    itemId: firm.item.id,
    fullQty,
  });
}

test('3 of 6, load 2: need 1', async () => {
  firm.stockVan(3, 6);
  await firm.recordLoad(2);
  assert.equal(firm.getOpenReorder().qtyNeeded, 1);
});

test('reaching full removes the open entry', async () => {
  firm.stockVan(5, 6);
  await firm.recordLoad(1);
  assert.equal(firm.getOpenReorder(), undefined);
});

test('raising the full level opens an entry', async () => {
  firm.stockVan(6, 6);
  await setFullLevel(10);
  assert.equal(firm.getOpenReorder().qtyNeeded, 4);
});

test('taking an item off the list removes its entry', async () => {
  firm.stockVan(3, 6);
  await setFullLevel(0);
  assert.equal(firm.getOpenReorder(), undefined);
});

test('an item off the list is never reordered', async () => {
  await firm.recordLoad(1);
  await firm.recordUse(1);
  assert.equal(firm.getOpenReorder(), undefined);
});

test('3 of 6, ordered, use 1: needed 4, on order 3, to order 1', async () => {
  firm.stockVan(3, 6);
  await firm.markOrdered(3);
  await firm.recordUse(1);
  assert.deepEqual(firm.getReorderFigures(), {
    needed: 4,
    onOrder: 3,
    toOrder: 1,
  });
});

test('ordering less than is needed keeps the rest on the list', async () => {
  firm.stockVan(2, 6);
  await firm.markOrdered(3);
  assert.deepEqual(firm.getReorderFigures(), {
    needed: 4,
    onOrder: 3,
    toOrder: 1,
  });
});

test('a load is set against the oldest order first', async () => {
  firm.stockVan(3, 6);
  const first = await firm.markOrdered(3);
  await firm.recordUse(2);
  const second = await firm.markOrdered(2);
  await firm.recordLoad(4);
  const delivered = [first, second].map(
    ({ id }) => firm.rows.get('reorders', id).deliveries[0].qty,
  );
  assert.deepEqual(delivered, [3, 1]);
});

test('reaching full settles an order', async () => {
  firm.stockVan(3, 6);
  await firm.markOrdered(10);
  await firm.recordLoad(3);
  await firm.recordUse(1);
  assert.deepEqual(firm.getReorderFigures(), {
    needed: 1,
    onOrder: 0,
    toOrder: 1,
  });
});

test('an order that syncs after its delivery is reduced by it', async () => {
  firm.stockVan(3, 6);
  await firm.recordLoad(2, { at: toMondayTime('11:00') });
  const order = await firm.markOrdered(3, { at: toMondayTime('09:00') });
  assert.deepEqual(order.deliveries, [{ at: toMondayTime('11:00'), qty: 2 }]);
});

test('an entry cannot be ordered twice', async () => {
  firm.stockVan(3, 6);
  const { id } = await firm.markOrdered(3);
  await assert.rejects(
    firm.saveChange('markReorderOrdered', {
      id,
      status: 'ordered',
      qtyOrdered: 3,
    }),
    { status: 409 },
  );
});

test('only a manager marks an entry ordered', async () => {
  firm.stockVan(3, 6);
  await assert.rejects(firm.markOrdered(3, { user: firm.engineer }), {
    detail: 'Only a manager can do this.',
  });
});
