import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createScanCounter } from '../../src/store/counts/createScanCounter.js';
import { CountScenario } from '../support/CountScenario.js';

let scenario;
let scanCounter;
beforeEach(async () => {
  scenario = new CountScenario();
  await scenario.startTake();
  scanCounter = createScanCounter(scenario.getEditor());
});

function countScan(packSize = 1) {
  const { item } = scenario.firm;
  return scanCounter.getState().countScan({ item, packSize });
}

function undoScan() {
  return scanCounter.getState().undoScan();
}

test('a scan adds its pack size', async () => {
  await countScan();
  await countScan(10);
  assert.deepEqual(await scenario.fetchFigures(), [11]);
});

test('a scan counts at whatever stage the previous save has reached', async () => {
  const saves = [];
  for (let scanIndex = 0; scanIndex < 60; scanIndex += 1) {
    saves.push(countScan());
    for (let tickCount = 0; tickCount < scanIndex; tickCount += 1) {
      await Promise.resolve();
    }
  }
  await Promise.all(saves);
  assert.deepEqual(await scenario.fetchFigures(), [60]);
});

test('undo removes one scan at a time', async () => {
  await countScan(10);
  await countScan();
  await countScan();
  await Promise.all([undoScan(), undoScan()]);
  assert.deepEqual(await scenario.fetchFigures(), [10]);
});

test('undoing the first scan leaves the item uncounted, not 0', async () => {
  await countScan();
  await undoScan();
  assert.deepEqual(await scenario.fetchFigures(), []);
});

test('undo restores the time of the earlier count', async () => {
  await countScan(18);
  await scenario.loadFromShop(5);
  await countScan();
  await undoScan();
  await scenario.completeTake();
  assert.equal(scenario.getShopLevel(), 13);
});

test('undo does not revert a figure entered after the scan', async () => {
  await countScan();
  await scenario.getEditor().adjustQuantity(scenario.itemId, 7);
  await undoScan();
  assert.deepEqual(await scenario.fetchFigures(), [7]);
});

test('scans are kept apart from a colleague’s figure', async () => {
  await scenario.saveColleagueCount(10);
  await countScan();
  await countScan();
  assert.deepEqual(await scenario.fetchFigures(), [10, 2]);
});

test('a recount after a desk figure starts from 0', async () => {
  await countScan(10);
  await scenario.importLevel(4);
  await scenario.phone.syncNow();
  await Promise.all([countScan(), countScan()]);
  assert.deepEqual(await scenario.fetchFigures(), [2]);
});

test('a scan that would pass 99,999 is refused', async () => {
  await countScan(99999);
  await countScan();
  assert.match(scanCounter.getState().error, /most you can enter is 99,999/);
  assert.deepEqual(await scenario.fetchFigures(), [99999]);
});
