import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getVariance } from '../src/index.js';
import { TestFirm, toMondayTime } from './support/TestFirm.js';

let firm;
let take;
beforeEach(async () => {
  firm = new TestFirm();
  firm.importLevel(firm.shop, 20);
  take = await firm.startTake(firm.shop);
});

function addStockedItem(quantity) {
  const item = firm.addItem('22mm Tee');
  firm.importLevel(firm.shop, quantity, { item });
  return item;
}

test('level 20, count 18, 5 leave: variance -2, level 13', async () => {
  await firm.saveCount(take, 18);
  await firm.loadFromShop(5);
  await firm.completeTake(take);
  assert.deepEqual(
    [getVariance(firm.getLine(take)), firm.getLevel(firm.shop)],
    [-2, 13],
  );
});

test('level 20, 5 leave but sync late, count 15: variance 0, level 15', async () => {
  await firm.saveCount(take, 15, { at: toMondayTime('10:00') });
  await firm.loadFromShop(5, { at: toMondayTime('09:00') });
  await firm.completeTake(take);
  assert.deepEqual(
    [getVariance(firm.getLine(take)), firm.getLevel(firm.shop)],
    [0, 15],
  );
});

test('count 2, then 5 leave: level 0', async () => {
  await firm.saveCount(take, 2);
  await firm.loadFromShop(5);
  await firm.completeTake(take);
  assert.equal(firm.getLevel(firm.shop), 0);
});

test('an uncounted item that was not confirmed blocks completion', async () => {
  await assert.rejects(firm.completeTake(take), {
    status: 409,
    code: 'uncounted_lines',
  });
});

test('only the confirmed items that are still uncounted become 0', async () => {
  const tee = addStockedItem(7);
  await firm.saveCount(take, 18);
  await firm.completeTake(take, [firm.item, tee]);
  assert.deepEqual(
    [firm.getLevel(firm.shop), firm.getLevel(firm.shop, tee)],
    [18, 0],
  );
});

test('a retired item with no stock needs no count', async () => {
  firm.rows.put('items', { ...addStockedItem(0), active: false });
  await firm.saveCount(take, 0);
  assert.equal((await firm.completeTake(take)).status, 'completed');
});

test('a cleared count is uncounted again', async () => {
  const { id } = await firm.saveCount(take, 5);
  await firm.saveCount(take, null, { replaces: id });
  assert.equal(firm.getLine(take), undefined);
});

test('a completed take refuses counts', async () => {
  await firm.completeTake(take, [firm.item]);
  await assert.rejects(firm.saveCount(take, 3), {
    status: 409,
    code: 'take_completed',
  });
});

test('a count replaces the figure that its author saw', async () => {
  const { id } = await firm.saveCount(take, 10, { user: firm.stores });
  const line = await firm.saveCount(take, 8, { replaces: id });
  assert.deepEqual(
    line.counts.map(count => count.counted),
    [8],
  );
});

test('two counts made without seeing each other block completion', async () => {
  await firm.saveCount(take, 10, { user: firm.stores });
  await firm.saveCount(take, 8);
  await assert.rejects(firm.completeTake(take), { code: 'counts_conflict' });
});

test('retyping a count keeps the unseen count of a colleague', async () => {
  await firm.saveCount(take, 10, { user: firm.stores });
  const { counts } = await firm.saveCount(take, 8);
  const line = await firm.saveCount(take, 9, { replaces: counts[1].id });
  assert.deepEqual(
    line.counts.map(count => count.counted),
    [10, 9],
  );
});

test('a settled conflict is dated at the count, not at the review', async () => {
  await firm.saveCount(take, 10, { user: firm.stores });
  const line = await firm.saveCount(take, 8);
  await firm.loadFromShop(5);
  await firm.saveCount(take, 18, {
    replaces: line.counts.map(count => count.id),
    countedAt: line.counts[1].countedAt,
  });
  await firm.completeTake(take);
  assert.equal(firm.getLevel(firm.shop), 13);
});

test('both halves stand when the second take syncs after the first completed', async () => {
  const tee = addStockedItem(7);
  await firm.saveCount(take, 18, { at: toMondayTime('09:00') });
  await firm.completeTake(take, [tee], { at: toMondayTime('10:00') });
  const secondTake = await firm.startTake(firm.shop, {
    at: toMondayTime('08:00'),
  });
  await firm.saveCount(secondTake, 6, { item: tee, at: toMondayTime('09:00') });
  await firm.completeTake(secondTake, [firm.item], {
    at: toMondayTime('11:00'),
  });
  assert.deepEqual(
    [firm.getLevel(firm.shop), firm.getLevel(firm.shop, tee)],
    [18, 6],
  );
});

test('a later take zeroes what an earlier take counted', async () => {
  await firm.saveCount(take, 18);
  await firm.completeTake(take);
  await firm.completeTake(await firm.startTake(firm.shop), [firm.item]);
  assert.equal(firm.getLevel(firm.shop), 0);
});

test('a spot count zeroes nothing', async () => {
  await firm.completeTake(await firm.startTake(firm.shop, { kind: 'spot' }));
  assert.equal(firm.getLevel(firm.shop), 20);
});

test('a desk figure newer than the count stands', async () => {
  await firm.saveCount(take, 18);
  firm.importLevel(firm.shop, 30, { at: toMondayTime('09:00') });
  await firm.completeTake(take, [], { at: toMondayTime('10:00') });
  assert.deepEqual(
    [firm.getLine(take).outcome, firm.getLevel(firm.shop)],
    ['desk_stands', 30],
  );
});

test('discarding a take removes it and moves no level', async () => {
  await firm.saveCount(take, 3);
  await firm.saveChange('discardStockTake', { id: take.id });
  assert.deepEqual(
    [
      firm.rows.get('stockTakes', take.id),
      firm.getLine(take),
      firm.getLevel(firm.shop),
    ],
    [undefined, undefined, 20],
  );
});

test('stores cannot discard a take that someone else started', async () => {
  await assert.rejects(
    firm.saveChange('discardStockTake', { id: take.id }, { user: firm.stores }),
    { status: 403 },
  );
});
