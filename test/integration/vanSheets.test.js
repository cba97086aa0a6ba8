import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { TestFirm } from '../../rules/test/support/TestFirm.js';
import {
  tickRemainingLines,
  toAnswers,
  toCheckLines,
} from '../../src/screens/van/check/answers.js';
import { describeEvent } from '../../src/screens/van/history/describeEvent.js';
import { addPart, fillToFull } from '../../src/screens/van/parts/partLines.js';
import {
  selectCheckedLines,
  selectUnmatchedLines,
} from '../../src/store/selectors/vanChecks.js';
import {
  selectBoxLines,
  selectRecentJobRefs,
  selectVanListLines,
} from '../../src/store/selectors/vans.js';

let firm;
beforeEach(() => {
  firm = new TestFirm();
  firm.stockVan(4, 6);
});

function listLines() {
  return selectVanListLines(firm.rows, firm.van.id);
}

function createAnswers(fields) {
  return { [firm.item.id]: { inBox: firm.getLevel(firm.van), ...fields } };
}

function submitCheck(answers) {
  return firm.saveChange('submitVanCheck', {
    id: randomUUID(),
    vanId: firm.van.id,
    lines: toCheckLines(answers, listLines()),
  });
}

/** Returns `[inBox, present]` for each line that matching would change. */
function listDifferences(check) {
  return selectUnmatchedLines(firm.rows, check).map(line => [
    line.inBox,
    line.present,
  ]);
}

test('a typed quantity that differs from the box can be matched', async () => {
  const check = await submitCheck(createAnswers({ kind: 'typed', text: '3' }));
  assert.deepEqual(listDifferences(check), [[4, 3]]);
});

test('a tick does not differ from a box that holds more than full', async () => {
  await firm.recordLoad(5);
  const check = await submitCheck(createAnswers({ kind: 'ticked' }));
  assert.deepEqual(listDifferences(check), []);
});

test('"Tick the rest" never differs from the box', async () => {
  const check = await submitCheck(tickRemainingLines({}, listLines()));
  assert.deepEqual(listDifferences(check), []);
});

test('"Tick the rest" keeps a typed 0', async () => {
  const answers = createAnswers({ kind: 'typed', text: '0' });
  const check = await submitCheck(tickRemainingLines(answers, listLines()));
  assert.equal(check.shortCount, 1);
});

test('an answer given before a use cannot undo that use', async () => {
  const answers = createAnswers({ kind: 'typed', text: '4' });
  await firm.recordUse(2);
  assert.deepEqual(listDifferences(await submitCheck(answers)), []);
});

test('a repeat check keeps the quantities of the first', async () => {
  const check = await submitCheck(createAnswers({ kind: 'typed', text: '3' }));
  const answers = toAnswers(selectCheckedLines(firm.rows, check));
  assert.deepEqual(listDifferences(await submitCheck(answers)), [[4, 3]]);
});

test('a repeat check cannot undo a load made since the first', async () => {
  const check = await submitCheck(createAnswers({ kind: 'typed', text: '4' }));
  await firm.recordLoad(2);
  const answers = toAnswers(selectCheckedLines(firm.rows, check));
  assert.deepEqual(listDifferences(await submitCheck(answers)), []);
});

test('"Load to full" twice loads the shortfall once', () => {
  assert.deepEqual(fillToFull(fillToFull([], listLines()), listLines()), [
    { itemId: firm.item.id, text: '2' },
  ]);
});

test('"Load to full" keeps a larger typed quantity', () => {
  const partLines = [{ itemId: firm.item.id, text: '10' }];
  assert.deepEqual(fillToFull(partLines, listLines()), partLines);
});

test('a second pack adds to the item’s line', () => {
  assert.deepEqual(addPart(addPart([], firm.item, 10), firm.item, 10), [
    { itemId: firm.item.id, text: '20' },
  ]);
});

test('an item off the van list is in the box only while some is on board', async () => {
  const { id: itemId } = firm.addItem('Boiler Pump');
  const listFullLevels = () =>
    selectBoxLines(firm.rows, firm.van.id).map(line => line.fullQty);
  await firm.recordLoad(1, { itemId });
  assert.deepEqual(listFullLevels(), [6, null]);
  await firm.recordUse(1, { itemId });
  assert.deepEqual(listFullLevels(), [6]);
});

test('a load lowers the quantity on order', async () => {
  await firm.markOrdered(2);
  await firm.recordLoad(1);
  assert.equal(selectBoxLines(firm.rows, firm.van.id)[0].onOrder, 1);
});

test('recent job references are distinct regardless of case, newest first', async () => {
  for (const jobRef of ['j-1', 'J-2', 'J-1']) {
    await firm.recordUse(1, { jobRef });
  }
  assert.deepEqual(selectRecentJobRefs(firm.rows, firm.van.id), ['J-1', 'J-2']);
});

test('a corrected job reference replaces the mistyped one in recent jobs', async () => {
  await firm.correctEvent(await firm.recordUse(1), { jobRef: 'J-7' });
  assert.deepEqual(selectRecentJobRefs(firm.rows, firm.van.id), ['J-7']);
});

test('History describes a correction of only the job reference', async () => {
  const correction = await firm.correctEvent(await firm.recordUse(1), {
    jobRef: 'J-7',
  });
  assert.equal(
    describeEvent(firm.rows, correction).action,
    'Job corrected to J-7',
  );
});
