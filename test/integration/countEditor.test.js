import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { saveCountDrafts } from '../../src/store/counts/countEditors.js';
import { CountScenario } from '../support/CountScenario.js';

let scenario;
let editor;
let itemId;
beforeEach(async () => {
  scenario = new CountScenario();
  await scenario.startTake();
  editor = scenario.getEditor();
  itemId = scenario.itemId;
});

function typeCount(text) {
  editor.focusLine(itemId);
  editor.typeText(itemId, text);
}

function enterCount(text) {
  typeCount(text);
  return editor.blurLine(itemId);
}

async function relaunchApp() {
  await scenario.phone.launchApp();
  editor = scenario.getEditor();
  return saveCountDrafts(scenario.phone.engine);
}

test('several keystrokes make one change', async () => {
  await scenario.phone.setConnected(false);
  typeCount('1');
  await enterCount('18');
  assert.equal(scenario.phone.getStatus().queueCount, 1);
});

test('focusing a field without typing makes no change', async () => {
  await enterCount('18');
  await scenario.phone.syncNow();
  await scenario.phone.setConnected(false);
  editor.focusLine(itemId);
  await editor.saveAllLines();
  await editor.blurLine(itemId);
  assert.equal(scenario.phone.getStatus().queueCount, 0);
});

test('0 is a count', async () => {
  await enterCount('0');
  assert.deepEqual(await scenario.fetchFigures(), [0]);
});

test('blank text clears the user’s own count', async () => {
  await enterCount('18');
  await enterCount('');
  assert.deepEqual(await scenario.fetchFigures(), []);
});

test('text typed during a save survives a relaunch, and replaces that save', async () => {
  scenario.phone.onStorageCall = (method, entries) => {
    if (method === 'setMany' && JSON.stringify(entries).includes('saveCount')) {
      scenario.phone.onStorageCall = () => {};
      typeCount('12');
    }
  };
  await editor.adjustQuantity(itemId, 1);
  await relaunchApp();
  assert.deepEqual(await scenario.fetchFigures(), [12]);
});

test('a count pulled while typing is kept beside the typed one', async () => {
  typeCount('8');
  await scenario.saveColleagueCount(10);
  await editor.blurLine(itemId);
  assert.deepEqual(await scenario.fetchFigures(), [8, 10]);
});

test('a pull does not change the text of a focused field', async () => {
  editor.focusLine(itemId);
  await scenario.saveColleagueCount(10);
  assert.equal(editor.getShownEdit(itemId).text, '');
});

test('a figure typed over a colleague’s waits for Replace or Add', async () => {
  await scenario.saveColleagueCount(10);
  await enterCount('8');
  assert.deepEqual(await scenario.fetchFigures(), [10]);
  await editor.replaceColleagueCount(itemId, 8);
  assert.deepEqual(await scenario.fetchFigures(), [8]);
});

test('Replace does not replace a figure pulled after typing began', async () => {
  await scenario.saveColleagueCount(10);
  typeCount('8');
  await scenario.saveColleagueCount(11);
  await editor.replaceColleagueCount(itemId, 8);
  assert.deepEqual(await scenario.fetchFigures(), [8, 11]);
});

test('saving without Replace or Add keeps both figures', async () => {
  await scenario.saveColleagueCount(10);
  await enterCount('8');
  await editor.saveAllLines();
  assert.deepEqual(await scenario.fetchFigures(), [10, 8]);
});

test('blank text does not clear a colleague’s count unless confirmed', async () => {
  await scenario.saveColleagueCount(10);
  await enterCount('');
  await editor.saveAllLines();
  assert.deepEqual(await scenario.fetchFigures(), [10]);
});

test('a step replaces a colleague’s figure without a question', async () => {
  await scenario.saveColleagueCount(10);
  await editor.adjustQuantity(itemId, 11);
  assert.deepEqual(await scenario.fetchFigures(), [11]);
});

test('retyping in a conflict replaces only the user’s own figure', async () => {
  await scenario.saveColleagueCount(10);
  await enterCount('8');
  await editor.saveAllLines();
  await enterCount('9');
  assert.deepEqual(await scenario.fetchFigures(), [10, 9]);
});

test('type 18, 5 leave, relaunch, complete: level 13', async () => {
  typeCount('18');
  await scenario.loadFromShop(5);
  await relaunchApp();
  await scenario.completeTake();
  assert.equal(scenario.getShopLevel(), 13);
});

test('a saved count leaves no draft', async () => {
  await enterCount('18');
  await scenario.phone.syncNow();
  assert.deepEqual(scenario.phone.findStorageKeys('draft/'), []);
});

test('invalid text survives a relaunch, and is reported once', async () => {
  typeCount('1.5');
  const [{ error }] = await relaunchApp();
  assert.equal(error, 'Enter a whole number for this item.');
  assert.deepEqual(await relaunchApp(), []);
  assert.equal(editor.getEdit(itemId).text, '1.5');
});

test('a count that storage refuses is saved by the next attempt', async () => {
  const restoreStorage = scenario.phone.failStorage(() => true);
  await enterCount('18');
  assert.deepEqual(editor.listFailedItemIds(), [itemId]);
  restoreStorage();
  await editor.saveAllLines();
  assert.deepEqual(await scenario.fetchFigures(), [18]);
});

test('text typed in a take that a colleague completes stays readable', async () => {
  typeCount('18');
  await scenario.completeTake();
  const [{ error }] = await editor.saveAllLines();
  assert.match(error, /has been completed/);
  assert.equal(editor.getEdit(itemId).text, '18');
});

test('the draft of a discarded take is removed', async () => {
  typeCount('18');
  await scenario.saveColleagueChange({
    command: 'discardStockTake',
    args: { id: scenario.stockTakeId },
  });
  await relaunchApp();
  await scenario.phone.syncNow();
  assert.deepEqual(scenario.phone.findStorageKeys('draft/'), []);
});
