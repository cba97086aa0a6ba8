import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { isDecimalUnit } from '@brimful/rules';
import { createTestDatabase } from '../support/database.js';
import { createDeskFirm, listCellPositions } from '../support/deskFirm.js';

let database;
let firm;

before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());
beforeEach(async () => {
  firm = await createDeskFirm(database.pool);
});

// Each system's heading row, then the headings of the code and of the name.
const DESK_SYSTEM_HEADINGS = {
  Sage: [
    'Stock Code,Description,Tax Code,Location',
    'Stock Code',
    'Description',
  ],
  Xero: ['*ItemCode,SalesDescription,ItemName', '*ItemCode', 'ItemName'],
  ServiceM8: ['Item Number,Name,Price', 'Item Number', 'Name'],
  QuickBooks: [
    'Product/Service Name,Sales Description,SKU',
    'SKU',
    'Product/Service Name',
  ],
  simPRO: ['Group,Part Number,Description', 'Part Number', 'Description'],
  Tradify: ['Item Code,Description', 'Item Code', 'Description'],
  Unleashed: [
    '*Product Code,*Product Description,Supplier Code',
    '*Product Code',
    '*Product Description',
  ],
  Odoo: ['Name,Description,Internal Reference', 'Internal Reference', 'Name'],
};

for (const [system, [headings, sku, name]] of Object.entries(
  DESK_SYSTEM_HEADINGS,
)) {
  test(`recognises the headings of ${system}`, async () => {
    assert.deepEqual((await firm.importFile('items', [headings])).columns, {
      sku,
      name,
    });
  });
}

const MIXED_FILE = [
  'SKU,Name',
  'NEW-1,Drain Cock',
  'elb-15,15mm Bend',
  'TEE-22,22mm Equal Tee',
];

function listCounts({ added, changed, unchanged }) {
  return [added, changed, unchanged];
}

async function fetchCompanyVersion() {
  const { rows } = await database.pool.query(
    'SELECT last_version FROM companies WHERE id = $1',
    [firm.company.id],
  );
  return rows[0].last_version;
}

test('rows are counted as added, changed or unchanged', async () => {
  assert.deepEqual(
    listCounts(await firm.importFile('items', MIXED_FILE)),
    [1, 1, 1],
  );
});

test('a dry run reports what the real run then does', async () => {
  const dryRun = await firm.importFile('items', MIXED_FILE, { dryRun: true });
  assert.deepEqual(await firm.importFile('items', MIXED_FILE), {
    ...dryRun,
    dryRun: false,
  });
});

test('the same file twice writes nothing', async () => {
  await firm.importFile('items', MIXED_FILE);
  const version = await fetchCompanyVersion();
  assert.deepEqual(
    listCounts(await firm.importFile('items', MIXED_FILE)),
    [0, 0, 3],
  );
  assert.equal(await fetchCompanyVersion(), version);
});

test('a problem after the first batch undoes the whole import', async () => {
  const lines = Array.from({ length: 5000 }, (_, index) => `S-${index},Item`);
  await firm.captureRefusal('items', ['SKU,Name', ...lines, 'NAMELESS,']);
  assert.equal((await firm.fetchRows('items')).length, 3);
});

test('a refusal gives the row and column of each problem', async () => {
  const { problems } = await firm.captureRefusal('items', [
    'SKU,Name',
    'A,',
    '',
    ',Tap',
    'B,#REF!',
  ]);
  assert.deepEqual(listCellPositions(problems), [
    [2, 'Name'],
    [4, 'SKU'],
    [5, 'Name'],
  ]);
});

test('rows that disagree about one code are both named', async () => {
  const { problems } = await firm.captureRefusal('items', [
    'SKU,Name',
    'V1,Valve',
    'V2,Vent',
    'v1,Gate Valve',
  ]);
  assert.match(problems[0].message, /Rows 2 and 4/);
});

test('a repeated row is read once', async () => {
  assert.equal(
    (await firm.importFile('items', ['SKU,Name', 'V1,Valve', 'v1,Valve']))
      .added,
    1,
  );
});

test('a blank cell or a missing column erases nothing', async () => {
  await firm.importFile('items', [
    'SKU,Name,Barcode',
    'ELB-15,,',
    'PIPE-15,,n/a',
  ]);
  assert.deepEqual(await firm.fetchItem('ELB-15'), firm.item);
  assert.deepEqual(await firm.fetchItem('PIPE-15'), firm.decimalItem);
});

test('a service with no code is passed over and reported', async () => {
  const { warnings } = await firm.importFile('items', [
    'Product/Service Name,SKU,Type',
    'Labour,,Service',
  ]);
  assert.deepEqual(listCellPositions(warnings), [[2, null]]);
});

test('skipBlankCodes passes over any row with no code', async () => {
  const { added } = await firm.importFile(
    'items',
    ['SKU,Name', ',Tap', 'A,Tee'],
    { skipBlankCodes: true },
  );
  assert.equal(added, 1);
});

test('EA and a blank unit are each', async () => {
  await firm.importFile('items', [
    'SKU,Name,Unit of Sale',
    'A,Tap,EA',
    'B,Tee,',
  ]);
  const items = await firm.fetchRows('items', { sku: ['A', 'B'] });
  assert.deepEqual(
    items.map(item => item.unit),
    ['each', 'each'],
  );
});

test('Mtr takes decimals', async () => {
  await firm.importFile('items', ['SKU,Name,Unit of Measure', 'A,Tube,Mtr']);
  assert.ok(isDecimalUnit((await firm.fetchItem('A')).unit));
});

test('a code that looks like an exponent stays text', async () => {
  await firm.importFile('items', ['SKU,Name', '34E2,Flexi 3/8" x 15mm']);
  assert.equal((await firm.fetchItem('34E2')).name, 'Flexi 3/8" x 15mm');
});

test('a rounded barcode is reported and left as it was', async () => {
  const { warnings } = await firm.importFile('items', [
    'SKU,Name,Barcode',
    'ELB-15,Bend,5.01E+12',
  ]);
  assert.deepEqual(listCellPositions(warnings), [[2, 'Barcode']]);
  assert.deepEqual(await firm.fetchItem('ELB-15'), {
    ...firm.item,
    name: 'Bend',
  });
});

test('a barcode that lost its leading zeros is left as it was', async () => {
  await firm.importFile('items', ['SKU,Barcode', 'TEE-22,0012345678905']);
  assert.equal(
    (await firm.importFile('items', ['SKU,Barcode', 'TEE-22,12345678905']))
      .changed,
    0,
  );
});

test('a code that lost its leading zeros does not become a second item', async () => {
  await firm.importFile('items', ['SKU,Name', '0042,Tap']);
  const { problems } = await firm.captureRefusal('items', [
    'SKU,Name',
    '42,Tap',
  ]);
  assert.match(problems[0].message, /42 looks like 0042/);
});

test('a unit change that would strand a fraction is reported and not made', async () => {
  const { warnings } = await firm.importFile('items', [
    'SKU,Unit',
    'PIPE-15,length',
  ]);
  assert.deepEqual(listCellPositions(warnings), [[2, 'Unit']]);
  assert.equal((await firm.fetchItem('PIPE-15')).unit, 'm');
});

test('a unit changes once the stock is whole', async () => {
  await firm.importFile('levels', ['Location,SKU,Quantity', 'Shop,PIPE-15,10']);
  await firm.importFile('items', ['SKU,Unit', 'PIPE-15,length']);
  assert.equal((await firm.fetchItem('PIPE-15')).unit, 'length');
});

for (const [heading, value] of [
  ['Active', 'No'],
  ['Status', 'Archived'],
  ['Inactive', '1'],
]) {
  test(`${heading} ${value} retires an item`, async () => {
    await firm.importFile('items', [`SKU,${heading}`, `TEE-22,${value}`]);
    assert.equal((await firm.fetchItem('TEE-22')).active, false);
  });
}

test('a retired item is not reordered as its last stock is used', async () => {
  await firm.recordVanEvent('use', 1, { jobRef: 'J-1' });
  await firm.importFile('items', ['SKU,Active', 'ELB-15,no']);
  await firm.recordVanEvent('use', 1, { jobRef: 'J-1' });
  assert.deepEqual(await firm.fetchRows('reorders'), []);
});

test('a barcode is linked with its pack size', async () => {
  await firm.importFile('barcodes', [
    'Barcode,SKU,Pack Size',
    '4006381333931,tee-22,10',
  ]);
  assert.deepEqual(await firm.fetchRows('itemBarcodes'), [
    { barcode: '04006381333931', itemId: firm.otherItem.id, packSize: 10 },
  ]);
});

test("another item's own barcode cannot be linked", async () => {
  const { problems } = await firm.captureRefusal('barcodes', [
    'Barcode,SKU',
    `${firm.item.barcode},TEE-22`,
  ]);
  assert.deepEqual(listCellPositions(problems), [[2, 'Barcode']]);
});
