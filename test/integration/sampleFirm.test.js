import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  REQUEST_TRANSITIONS,
  TABLES,
  getDueStatus,
  getLevelQuantity,
  getLocalDate,
  getRetentionStart,
  getVariance,
  listUncountedItemIds,
  sumQuantities,
} from '@brimful/rules';
import { createInStoreBarcode } from '../../dev/demo/sample/products.js';
import { buildSampleFirm } from '../../dev/demo/sampleFirm.js';

const NOW = '2027-01-06T12:00:00.000Z';
const { rows, users } = buildSampleFirm({ now: NOW });
const tables = rows.toTables();

const BOUNDARY_TIMES = {
  'midnight on a Monday': '2027-01-04T00:00:00.000Z',
  'the end of a Monday': '2027-01-04T23:59:59.999Z',
  'early on a Saturday': '2027-01-09T06:10:00.000Z',
  'the start of summer time': '2027-03-28T01:00:00.000Z',
  'just after midnight in summer': '2027-06-15T23:00:01.000Z',
  'the end of summer time': '2027-10-31T01:30:00.000Z',
};

function collectValues(tableRows, field) {
  return new Set(tableRows.map(row => row[field]));
}

for (const [label, now] of Object.entries(BOUNDARY_TIMES)) {
  const firm = buildSampleFirm({ now });

  test(`no time is in the future at ${label}`, () => {
    const times = JSON.stringify(firm.rows.toTables()).match(
      /\d{4}-\d\d-\d\dT[\d:.]+Z/g,
    );
    assert.deepEqual(
      times.filter(time => time > now),
      [],
    );
  });

  test(`only the heating van is checked today at ${label}`, () => {
    const date = getLocalDate(now, firm.company.timeZone);
    const checks = firm.rows.select({ table: 'vanChecks', where: { date } });
    assert.deepEqual(
      checks.map(check => check.vanId),
      [firm.users.heatingEngineer.vanId],
    );
  });

  test(`every van has a check within retention at ${label}`, () => {
    const checks = firm.rows.select({
      table: 'vanChecks',
      since: getRetentionStart('vanChecks', now),
    });
    assert.equal(collectValues(checks, 'vanId').size, 3);
  });
}

test('the same time gives the same rows', () => {
  assert.deepEqual(buildSampleFirm({ now: NOW }).rows.toTables(), tables);
});

test('every table has rows with exactly its fields', () => {
  for (const [table, { fields }] of Object.entries(TABLES)) {
    for (const row of tables[table]) {
      assert.deepEqual(Object.keys(row).sort(), Object.keys(fields).sort());
    }
  }
});

test('at least 200 items each have their own SKU, name and barcode', () => {
  assert.ok(tables.items.length >= 200);
  for (const field of ['sku', 'name', 'barcode']) {
    assert.equal(collectValues(tables.items, field).size, tables.items.length);
  }
});

test('an in-store barcode ends in its EAN-13 check digit', () => {
  assert.equal(createInStoreBarcode(4180000101), '2741800001016');
});

test('every level equals the sum of its movements', () => {
  for (const { itemId, locationId, quantity } of tables.stockLevels) {
    const movements = rows.select({
      table: 'movements',
      where: { itemId, locationId },
    });
    assert.equal(
      sumQuantities(movements.map(movement => movement.delta)),
      quantity,
    );
  }
});

test("the engineer's van has an item at 4 of 6 with no open reorder", () => {
  const { vanId } = users.engineer;
  const itemId = tables.items.find(item => item.sku === 'ISO-15').id;

  assert.equal(getLevelQuantity(rows, vanId, itemId), 4);
  assert.equal(rows.get('vanListItems', { vanId, itemId }).fullQty, 6);
  assert.deepEqual(
    rows.select({
      table: 'reorders',
      where: { itemId, vanId, status: 'open' },
    }),
    [],
  );
});

for (const role of ['manager', 'engineer']) {
  const { id, vanId } = users[role];

  test(`the ${role}'s van history has each kind of entry`, () => {
    const kinds = collectValues(
      rows.select({ table: 'vanEvents', where: { vanId } }),
      'kind',
    );
    for (const kind of ['use', 'load', 'return', 'give', 'correction']) {
      assert.ok(kinds.has(kind), `no ${kind} event`);
    }
  });

  test(`the ${role}'s van has reorders open and on order`, () => {
    const reorders = rows.select({
      table: 'reorders',
      where: { vanId, settledAt: null },
    });
    assert.deepEqual(
      collectValues(reorders, 'status'),
      new Set(['open', 'ordered']),
    );
  });

  test(`the ${role} holds a tool`, () => {
    assert.ok(collectValues(tables.tools, 'holderId').has(id));
  });
}

test('the engineer has a request in every status', () => {
  const requests = rows.select({
    table: 'requests',
    where: { userId: users.engineer.id },
  });
  assert.deepEqual(
    collectValues(requests, 'status'),
    new Set(Object.keys(REQUEST_TRANSITIONS)),
  );
});

test('tools cover every status, due status and a flag', () => {
  const dueStatuses = tables.tools.map(tool =>
    getDueStatus(tool, '2027-01-06'),
  );

  assert.deepEqual(
    collectValues(tables.tools, 'status'),
    new Set(['available', 'out', 'out_of_service']),
  );
  assert.deepEqual(
    new Set(dueStatuses),
    new Set([null, 'due_soon', 'overdue']),
  );
  assert.ok(tables.tools.some(tool => tool.attentionNote));
});

test('the open stock take is partly counted', () => {
  const take = tables.stockTakes.find(({ status }) => status === 'open');

  assert.ok(collectValues(tables.countLines, 'stockTakeId').has(take.id));
  assert.ok(listUncountedItemIds(rows, take).length > 0);
});

test('both completed stock takes have variances', () => {
  const lines = tables.countLines.filter(
    line => line.settledAt && getVariance(line) !== 0,
  );
  assert.equal(collectValues(lines, 'stockTakeId').size, 2);
});
