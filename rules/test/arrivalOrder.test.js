import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { changeLevel, getCountTotal } from '../src/index.js';
import { TestFirm, toMondayTime } from './support/TestFirm.js';

let firm;
beforeEach(() => {
  firm = new TestFirm();
});

const toOptions = hoursAndMinutes => ({ at: toMondayTime(hoursAndMinutes) });

/** Imports record a van's figure, or a posting desk's, as a difference. */
function importDifference(location, delta, { at }) {
  changeLevel(firm.rows, {
    locationId: location.id,
    itemId: firm.item.id,
    delta,
    reason: 'import',
    userId: null,
    at,
    sourceId: randomUUID(),
  });
}

async function submitMatchedCheck(line, options) {
  const id = randomUUID();
  const lines = [{ itemId: firm.item.id, ...line }];
  const args = { id, vanId: firm.van.id, lines };
  await firm.saveChange('submitVanCheck', args, options);
  await firm.saveChange('matchBoxToCheck', { id }, options);
}

test('a tick keeps an earlier load above full that arrives after it', async () => {
  firm.stockVan(3, 6);
  await submitMatchedCheck({ present: 6, ticked: true }, toOptions('10:00'));
  await firm.recordLoad(5, toOptions('09:00'));
  assert.equal(firm.getLevel(firm.van), 8);
});

test('a tick outranks an earlier use that arrives after it', async () => {
  firm.stockVan(6, 6);
  await submitMatchedCheck({ present: 6, ticked: true }, toOptions('10:00'));
  await firm.recordUse(2, toOptions('09:00'));
  assert.equal(firm.getLevel(firm.van), 6);
});

test('a late use is accepted when a tick covers the uses after it', async () => {
  firm.stockVan(6, 6);
  await submitMatchedCheck({ present: 6, ticked: true }, toOptions('10:00'));
  await firm.recordUse(6, toOptions('11:00'));
  await firm.recordUse(2, toOptions('09:00'));
  assert.deepEqual([firm.getLevel(firm.van), firm.getJobTotal()], [0, 8]);
});

test('a late use is refused when later uses need more than the tick', async () => {
  firm.stockVan(9, 6);
  await submitMatchedCheck({ present: 6, ticked: true }, toOptions('10:00'));
  await firm.recordUse(8, toOptions('11:00'));
  await assert.rejects(firm.recordUse(2, toOptions('09:00')), {
    detail: 'Only 1 left in the box.',
  });
});

test('a van figure of 4 is not added to an earlier check of 4', async () => {
  importDifference(firm.van, 4, toOptions('10:00'));
  await submitMatchedCheck({ present: 4 }, toOptions('09:00'));
  assert.equal(firm.getLevel(firm.van), 4);
});

test('a desk figure stands over an earlier zero that arrives after it', async () => {
  firm.importLevel(firm.shop, 5);
  const take = await firm.startTake(firm.shop);
  importDifference(firm.shop, 10, toOptions('10:00'));
  await firm.completeTake(take, [firm.item], toOptions('09:00'));
  assert.deepEqual(
    [firm.getLine(take).outcome, firm.getLevel(firm.shop)],
    ['desk_stands', 15],
  );
});

test('a zero that the desk has already reversed is not reversed again', async () => {
  firm.importLevel(firm.shop, 20);
  const zeroingTake = await firm.startTake(firm.shop);
  await firm.completeTake(zeroingTake, [firm.item], toOptions('09:00'));
  importDifference(firm.shop, 20, toOptions('10:00'));
  const take = await firm.startTake(firm.shop, toOptions('08:00'));
  await firm.saveCount(take, 20, toOptions('08:30'));
  await firm.completeTake(take, [], toOptions('11:00'));
  assert.equal(firm.getLevel(firm.shop), 20);
});

test('one user counting on two phones keeps both figures', async () => {
  const take = await firm.startTake(firm.shop);
  await firm.saveCount(take, 10, { replaces: null });
  const { counts } = await firm.saveCount(take, 8, { replaces: null });
  assert.deepEqual(
    counts.map(count => count.counted),
    [10, 8],
  );
});

test('a total replaces its parts when a third count arrives first', async () => {
  const take = await firm.startTake(firm.shop);
  await firm.saveCount(take, 10, { replaces: null });
  const seenLine = await firm.saveCount(take, 8, { replaces: null });
  await firm.saveCount(take, 5, { replaces: null });
  const { counts } = await firm.saveCount(take, 18, {
    replaces: seenLine.counts.map(count => count.id),
  });
  assert.deepEqual(
    counts.map(count => count.counted),
    [5, 18],
  );
});

test('a conflict settled on two phones keeps the time of its count', async () => {
  firm.importLevel(firm.shop, 20);
  const take = await firm.startTake(firm.shop);
  const chooseLastCount = ({ counts, counted, countedAt }) =>
    firm.saveCount(take, counted, {
      countedAt,
      replaces: counts.map(count => count.id),
    });
  await firm.saveCount(take, 19, { user: firm.stores });
  const seenLine = await firm.saveCount(take, 18);
  await firm.loadFromShop(5);
  await chooseLastCount(seenLine);
  await chooseLastCount(await chooseLastCount(seenLine));
  await firm.completeTake(take);
  assert.equal(firm.getLevel(firm.shop), 13);
});

test('independent counts of 10 and a retyped 9 total 19', async () => {
  const take = await firm.startTake(firm.shop);
  await firm.saveCount(take, 10, { user: firm.stores });
  const { id } = await firm.saveCount(take, 8);
  const line = await firm.saveCount(take, 9, { replaces: id });
  assert.equal(getCountTotal(line), 19);
});

test('two counts that each continue the same 10 have no total', async () => {
  const take = await firm.startTake(firm.shop);
  const first = await firm.saveCount(take, 10);
  await firm.saveCount(take, 18, { replaces: first.id, user: firm.stores });
  const second = await firm.saveCount(take, 11, { replaces: first.id });
  const line = await firm.saveCount(take, 12, { replaces: second.id });
  assert.equal(getCountTotal(line), null);
});

test('an order keeps a delivery made in the same millisecond', async () => {
  firm.stockVan(0, 10);
  await firm.markOrdered(3, toOptions('08:00'));
  await firm.recordLoad(3, toOptions('09:00'));
  await firm.markOrdered(2, toOptions('09:00'));
  assert.deepEqual(firm.getReorderFigures(), {
    needed: 7,
    onOrder: 2,
    toOrder: 5,
  });
});
