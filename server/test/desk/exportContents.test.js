import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { DAY_MS, getLocalDate } from '@brimful/rules';
import { createTestDatabase } from '../support/database.js';
import { createDeskFirm } from '../support/deskFirm.js';

let database;
let firm;

before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());
beforeEach(async () => {
  firm = await createDeskFirm(database.pool);
});

function recordUse(qty, jobRef, at) {
  return firm.recordVanEvent('use', qty, { jobRef, at });
}

function correctEvent(event, values) {
  return firm.saveChange(firm.engineer, 'correctVanEvent', {
    eventId: event.id,
    ...values,
  });
}

async function startShopCount(counted, takeFields) {
  const take = await firm.saveChange(firm.stores, 'startStockTake', {
    locationId: firm.shop.id,
    ...takeFields,
  });
  await firm.saveChange(firm.stores, 'saveCount', {
    stockTakeId: take.id,
    itemId: firm.item.id,
    counted,
  });
  return take;
}

function completeTake({ id }) {
  const confirmedUncounted = [
    firm.item.id,
    firm.otherItem.id,
    firm.decimalItem.id,
  ];
  return firm.saveChange(firm.stores, 'completeStockTake', {
    id,
    confirmedUncounted,
  });
}

test('job-parts totals a job without regard to case', async () => {
  await recordUse(2, 'j-1042 ');
  await recordUse(1, 'J-1042');
  assert.deepEqual(
    await firm.exportColumns('job-parts', ['Job', 'SKU', 'Quantity']),
    [['j-1042', 'ELB-15', '3']],
  );
});

test("job-parts uses corrected values at the original's date", async () => {
  const at = new Date(Date.now() - 3 * DAY_MS).toISOString();
  const date = getLocalDate(at, firm.company.timeZone);
  await correctEvent(await recordUse(5, 'J-1', at), { qty: 1, jobRef: 'J-2' });
  assert.deepEqual(
    await firm.exportColumns('job-parts', ['Job', 'Quantity'], {
      from: date,
      to: date,
    }),
    [['J-2', '1']],
  );
});

test('job-parts leaves out a use corrected to 0', async () => {
  await correctEvent(await recordUse(5, 'J-1'), { qty: 0 });
  assert.deepEqual(await firm.exportColumns('job-parts', ['Job']), []);
});

test('a correction is a further movement from the same source', async () => {
  const event = await recordUse(5, 'J-1');
  await correctEvent(event, { qty: 1 });
  assert.deepEqual(
    await firm.exportColumns('movements', [
      'Change',
      'Reason',
      'Source',
      'Job',
      'Source ID',
    ]),
    [
      ['-5', 'use', 'use', 'J-1', event.id],
      ['4', 'correction', 'use', 'J-1', event.id],
    ],
  );
});

test('returns and gives each have two sides', async () => {
  await firm.recordVanEvent('return', 1, { toLocationId: firm.yard.id });
  await firm.recordVanEvent('give', 2, { toVanId: firm.otherVan.id });
  assert.deepEqual(
    await firm.exportColumns('movements', [
      'Reason',
      'Location',
      'Change',
      'Other Location',
    ]),
    [
      ['return', 'AB12 CDE', '-1', 'Yard'],
      ['return', 'Yard', '1', 'AB12 CDE'],
      ['give', 'AB12 CDE', '-2', 'FG34 HIJ'],
      ['give', 'FG34 HIJ', '2', 'AB12 CDE'],
    ],
  );
});

test('the balancing of a load beyond the book figure is sent to the desk', async () => {
  await firm.loadFromShop(52);
  assert.deepEqual(
    await firm.exportColumns('movements', ['Reason', 'Change']),
    [
      ['load', '-52'],
      ['balance', '2'],
      ['load', '52'],
    ],
  );
});

test("a count's difference is sent to the desk", async () => {
  await completeTake(await startShopCount(48, { kind: 'spot' }));
  assert.deepEqual(
    await firm.exportColumns('movements', ['Reason', 'Source', 'Change']),
    [['count', 'spot count', '-2']],
  );
});

test('variances leave out an open take', async () => {
  await startShopCount(48, { blind: true });
  assert.deepEqual(await firm.exportColumns('variances', ['SKU']), []);
});

test('variances mark spot and blind counts', async () => {
  await completeTake(await startShopCount(48, { kind: 'spot', blind: true }));
  assert.deepEqual(
    await firm.exportColumns('variances', [
      'Expected',
      'Counted',
      'Variance',
      'Count Kind',
      'Blind',
    ]),
    [['50', '48', '-2', 'spot', 'yes']],
  );
});

test('a variance where the desk figure stood is marked', async () => {
  const take = await startShopCount(48, { kind: 'spot' });
  await firm.importFile('levels', ['Location,SKU,Quantity', 'Shop,ELB-15,40']);
  await completeTake(take);
  assert.deepEqual(
    await firm.exportColumns('variances', ['Variance', 'Outcome']),
    [['-2', 'desk figure stands']],
  );
});

test('a line counted in another take has no variance', async () => {
  await startShopCount(48);
  await completeTake(
    await firm.saveChange(firm.stores, 'startStockTake', {
      locationId: firm.shop.id,
    }),
  );
  assert.deepEqual(
    await firm.exportColumns('variances', ['SKU', 'Variance', 'Outcome']),
    [
      ['ELB-15', '', 'counted elsewhere'],
      ['PIPE-15', '-30.5', 'zeroed'],
      ['TEE-22', '-20', 'zeroed'],
    ],
  );
});

test('reorders show what is on order and left to order', async () => {
  await recordUse(3, 'J-1');
  const { id } = await firm.fetchRow('reorders');
  await firm.saveChange(firm.manager, 'markReorderOrdered', {
    id,
    status: 'ordered',
  });
  await recordUse(1, 'J-1');
  assert.deepEqual(
    await firm.exportColumns('reorders', [
      'Status',
      'Needed',
      'On Order',
      'To Order',
    ]),
    [
      ['open', '4', '3', '1'],
      ['ordered', '3', '3', '0'],
    ],
  );
});

test('requests keep a note of several lines', async () => {
  const note = 'Boiler swap\nRing first';
  await firm.saveChange(firm.engineer, 'raiseRequest', {
    itemId: firm.item.id,
    qty: 2,
    neededBy: '2099-03-04',
    note,
  });
  assert.deepEqual(
    await firm.exportColumns(
      'requests',
      ['Raised By', 'Quantity', 'Needed By', 'Status', 'Note'],
      { from: '2020-01-01' },
    ),
    [['Eve Engineer', '2', '2099-03-04', 'raised', note]],
  );
});

test('van-checks show each shortage, and whether the box was corrected', async () => {
  const { id } = await firm.saveChange(firm.engineer, 'submitVanCheck', {
    vanId: firm.van.id,
    lines: [{ itemId: firm.item.id, present: 4 }],
  });
  await firm.saveChange(firm.engineer, 'matchBoxToCheck', { id });
  assert.deepEqual(
    await firm.exportColumns('van-checks', [
      'Van',
      'SKU',
      'Present',
      'Short',
      'Box Corrected',
    ]),
    [['AB12 CDE', 'ELB-15', '4', '2', 'yes']],
  );
});

test('tool-loans show how each loan ended', async () => {
  const { engineer, otherEngineer, tool } = firm;
  const newLoanId = randomUUID();
  const loan = await firm.saveChange(engineer, 'bookToolOut', {
    toolId: tool.id,
  });
  await firm.saveChange(engineer, 'updateTool', {
    id: tool.id,
    action: 'hand_over',
    loanId: loan.id,
    newLoanId,
    toUserId: otherEngineer.id,
  });
  await firm.saveChange(otherEngineer, 'updateTool', {
    id: tool.id,
    action: 'book_in',
    loanId: newLoanId,
    usable: false,
    fault: 'Chuck slipping',
  });
  assert.deepEqual(
    await firm.exportColumns('tool-loans', [
      'Held By',
      'Handed To',
      'Usable',
      'Fault',
    ]),
    [
      ['Eve Engineer', 'Owen Engineer', 'yes', ''],
      ['Owen Engineer', '', 'no', 'Chuck slipping'],
    ],
  );
});
