import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TestFirm, toMondayTime } from '../../rules/test/support/TestFirm.js';
import { formatReorderList } from '../../src/screens/manage/shareableText.js';
import { selectDrivers, selectFleet } from '../../src/store/selectors/fleet.js';
import { selectToolsDueForTest } from '../../src/store/selectors/home.js';
import {
  selectCountBars,
  selectReorderAgeBars,
  selectVanUseBars,
} from '../../src/store/selectors/homeCharts.js';
import {
  selectExistingJobs,
  selectWaitingCounts,
} from '../../src/store/selectors/manage.js';
import {
  selectLinesOnOrder,
  selectLinesToOrder,
  selectReorderGroups,
} from '../../src/store/selectors/reorders.js';

const MONDAY = '2027-01-04';
const WEDNESDAY = '2027-01-06';

/** The van holds 3 of 6. */
async function createShortFirm() {
  const firm = new TestFirm();
  firm.stockVan(6, 6);
  await firm.recordUse(3);
  return firm;
}

/** The van holds 3 of 6, with 3 on order. */
async function createOrderedFirm() {
  const firm = await createShortFirm();
  await firm.markOrdered(3);
  return firm;
}

async function formatTwoVanList(grouping) {
  const firm = await createShortFirm();
  await firm.saveChange('setVanListItem', {
    vanId: firm.otherVan.id,
    itemId: firm.item.id,
    fullQty: 4,
  });
  firm.rows.put('items', { ...firm.item, sku: 'ELB-15' });
  const groups = selectReorderGroups(
    firm.rows,
    selectLinesToOrder(firm.rows),
    grouping,
  );
  return formatReorderList({ title: 'Order', groups, grouping }).text;
}

function listNonZeroBars(bars) {
  return bars.filter(bar => bar.value > 0);
}

test('a use after an order leaves only the difference to order', async () => {
  const firm = await createOrderedFirm();
  await firm.recordUse(1);
  const [{ entry, onOrder, quantity }] = selectLinesToOrder(firm.rows);
  assert.deepEqual([entry.qtyNeeded, onOrder, quantity], [4, 3, 1]);
});

test('a part-loaded order does not return to the list', async () => {
  const firm = await createOrderedFirm();
  await firm.recordLoad(1);
  assert.deepEqual(selectLinesToOrder(firm.rows), []);
});

test('a part-loaded order shows what is still to come', async () => {
  const firm = await createOrderedFirm();
  await firm.recordLoad(1);
  assert.equal(selectLinesOnOrder(firm.rows)[0].quantity, 2);
});

test('a loaded order is no longer on order', async () => {
  const firm = await createOrderedFirm();
  await firm.recordLoad(3);
  assert.deepEqual(selectLinesOnOrder(firm.rows), []);
});

test('the list shared by van has a section for each van', async () => {
  assert.equal(
    await formatTwoVanList('van'),
    'Order\n\nAB12 CDE\n3 × 15mm Elbow (ELB-15)\n\nFG34 HIJ\n4 × 15mm Elbow (ELB-15)',
  );
});

test('the list shared by item totals the vans', async () => {
  assert.equal(
    await formatTwoVanList('item'),
    'Order\n\n7 × 15mm Elbow (ELB-15)',
  );
});

test('an item with an order and an open entry is below full once', async () => {
  const firm = await createOrderedFirm();
  await firm.recordUse(1);
  assert.deepEqual(
    selectFleet(firm.rows, MONDAY).map(van => van.belowFullCount),
    [1, 0],
  );
});

test('a retired van is not counted as unchecked', () => {
  const firm = new TestFirm();
  firm.rows.put('vans', { ...firm.otherVan, active: false });
  assert.equal(selectWaitingCounts(firm.rows, MONDAY).fleet, 1);
});

test('stores staff and deactivated users are not drivers', () => {
  const firm = new TestFirm();
  firm.rows.put('users', {
    ...firm.engineer,
    vanId: firm.van.id,
    active: false,
  });
  assert.deepEqual(
    selectDrivers(firm.rows).map(driver => driver.id),
    [firm.otherEngineer.id, firm.manager.id],
  );
});

test('a fetched job is dropped if recent and missing from the phone', () => {
  const deletedJob = { jobKey: 'J-2', lastUsedAt: toMondayTime('09:00') };
  const oldJob = { jobKey: 'J-1', lastUsedAt: '2026-10-01T09:00:00.000Z' };
  const getNow = () => toMondayTime('12:00');
  assert.deepEqual(
    selectExistingJobs(new TestFirm().rows, [deletedJob, oldJob], getNow),
    [oldJob],
  );
});

test('a use is charted on its day in the company time zone', async () => {
  const firm = new TestFirm();
  firm.stockVan(6, 6);
  await firm.recordUse(2, { at: toMondayTime('18:29') });
  await firm.recordUse(2, { at: toMondayTime('18:30') });
  const bars = selectVanUseBars(
    firm.rows,
    WEDNESDAY,
    'Asia/Kolkata',
    firm.van.id,
  );
  assert.deepEqual(listNonZeroBars(bars), [
    { label: 'Mon', value: 1 },
    { label: 'Tue', value: 1 },
  ]);
});

test('a use from seven days ago is not charted', async () => {
  const { rows, van } = await createShortFirm();
  const bars = selectVanUseBars(rows, '2027-01-11', 'Europe/London', van.id);
  assert.deepEqual(listNonZeroBars(bars), []);
});

test('a reorder line is charted by its age', async () => {
  const { rows } = await createShortFirm();
  const bars = selectReorderAgeBars(rows, WEDNESDAY, 'Europe/London');
  assert.deepEqual(listNonZeroBars(bars), [{ label: '2 days', value: 1 }]);
});

test('a due test shows to the holder and managers only', () => {
  const firm = new TestFirm();
  firm.addRow('tools', {
    active: true,
    holderId: firm.engineer.id,
    dueDate: WEDNESDAY,
  });
  const dueCounts = [firm.engineer, firm.otherEngineer, firm.manager].map(
    user => selectToolsDueForTest(firm.rows, user, MONDAY).length,
  );
  assert.deepEqual(dueCounts, [1, 0, 1]);
});

test('a line set to 0 at completion is not charted as counted', async () => {
  const firm = new TestFirm();
  const uncountedItem = firm.addItem('22mm Tee');
  firm.importLevel(firm.shop, 5, { item: uncountedItem });
  const take = await firm.startTake(firm.shop);
  await firm.saveCount(take, 3);
  await firm.completeTake(take, [uncountedItem]);
  const bars = selectCountBars(firm.rows, WEDNESDAY, 'Europe/London');
  assert.deepEqual(listNonZeroBars(bars), [{ label: 'Mon', value: 1 }]);
});
