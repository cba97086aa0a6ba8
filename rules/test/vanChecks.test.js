import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { getCurrentVan, getVanListTime } from '../src/index.js';
import { TestFirm, toMondayTime } from './support/TestFirm.js';

let firm;
beforeEach(() => {
  firm = new TestFirm();
  firm.stockVan(6, 6);
});

function submitCheck(present, { at, assumed, ticked, listAsOf } = {}) {
  const lines = [{ itemId: firm.item.id, present, assumed, ticked }];
  return firm.saveChange(
    'submitVanCheck',
    { id: randomUUID(), vanId: firm.van.id, lines, listAsOf },
    { at },
  );
}

function matchBox(check) {
  return firm.saveChange('matchBoxToCheck', { id: check.id });
}

test('a check counts shortages and moves no stock', async () => {
  const { shortCount } = await submitCheck(4);
  assert.deepEqual([shortCount, firm.getLevel(firm.van)], [1, 6]);
});

test('a check that syncs on a later day keeps its own date', async () => {
  assert.equal((await submitCheck(6)).date, '2027-01-04');
});

test('of two checks on one day, the one made later wins', async () => {
  await submitCheck(5, { at: toMondayTime('10:00') });
  await submitCheck(2, { at: toMondayTime('08:00') });
  assert.deepEqual(
    firm.rows
      .select({ table: 'vanChecks' })
      .map(check => check.lines[0].present),
    [5],
  );
});

test('every listed item needs an answer', async () => {
  firm.stockVan(2, 2, firm.addItem('22mm Tee'));
  await assert.rejects(submitCheck(6), { status: 422, field: 'lines' });
});

test('an item listed after the phone last pulled needs no answer', async () => {
  const listAsOf = getVanListTime(firm.rows, firm.van.id);
  await firm.saveChange('setVanListItem', {
    vanId: firm.van.id,
    itemId: firm.addItem('22mm Tee').id,
    fullQty: 2,
  });
  const check = await submitCheck(6, { listAsOf, at: '2027-01-07T00:00:00Z' });
  assert.equal(check.shortCount, 0);
});

test('box 6 of 6, present 4, matched: box 4, reorder 2', async () => {
  await matchBox(await submitCheck(4));
  assert.deepEqual(
    [firm.getLevel(firm.van), firm.getOpenReorder().qtyNeeded],
    [4, 2],
  );
});

test('matching keeps a use made after the check', async () => {
  const check = await submitCheck(4);
  await firm.recordUse(1);
  await matchBox(check);
  assert.equal(firm.getLevel(firm.van), 3);
});

test('matching skips lines answered by "Tick the rest"', async () => {
  await firm.recordUse(2);
  await matchBox(await submitCheck(6, { assumed: true }));
  assert.equal(firm.getLevel(firm.van), 4);
});

test('matching a ticked line keeps a box that holds more than full', async () => {
  await firm.recordLoad(3);
  await matchBox(await submitCheck(6, { ticked: true }));
  assert.equal(firm.getLevel(firm.van), 9);
});

test('matching a ticked line raises a box that is below full', async () => {
  await firm.recordUse(2);
  await matchBox(await submitCheck(6, { ticked: true }));
  assert.equal(firm.getLevel(firm.van), 6);
});

test('a van chosen for today lapses the next day', async () => {
  await firm.saveChange('assignVan', {
    id: firm.engineer.id,
    vanId: firm.van.id,
  });
  const driver = await firm.saveChange(
    'chooseVanForToday',
    { vanId: firm.otherVan.id },
    { user: firm.engineer },
  );
  const vans = ['2027-01-04', '2027-01-05'].map(date =>
    getCurrentVan(firm.rows, driver, date),
  );
  assert.deepEqual(vans, [firm.otherVan, firm.van]);
});

test('a van without loading still takes loads and uses', async () => {
  await firm.saveChange('updateVan', {
    id: firm.van.id,
    loadingEnabled: false,
  });
  await firm.recordLoad(3);
  await firm.recordUse(1);
  assert.equal(firm.getLevel(firm.van), 8);
});
