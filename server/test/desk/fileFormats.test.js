import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import iconv from 'iconv-lite';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../src/desk/files/limits.js';
import { createTestDatabase } from '../support/database.js';
import {
  buildWorkbook,
  createDeskFirm,
  listCellPositions,
} from '../support/deskFirm.js';

const TAP_NAME = '½" Plumber’s Tap';
const TAP_CSV = `SKU,Name\r\n0042,${TAP_NAME}\r\n`;
const TAP_ROWS = [
  ['SKU', 'Name'],
  ['0042', TAP_NAME],
];

let database;
let firm;

before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());
beforeEach(async () => {
  firm = await createDeskFirm(database.pool);
});

const SAVED_FORMS = {
  'UTF-8 with a byte order mark': iconv.encode(TAP_CSV, 'utf8', {
    addBOM: true,
  }),
  'Windows-1252': iconv.encode(TAP_CSV, 'windows-1252'),
  'UTF-16 with tabs': iconv.encode(TAP_CSV.replaceAll(',', '\t'), 'utf16'),
  'UTF-8 that is mostly English words': [
    `SKU,Name,Notes\n0042,${TAP_NAME},${'for the heating and the ventilation of the station '.repeat(20)}`,
  ],
  'a space before each quoted cell': [
    '"Price", "SKU", "Name"',
    `"1", "0042", "${TAP_NAME.replace('"', '""')}"`,
  ],
  'a separator after every row': [
    'SKU,Name,Box,Pallet',
    `0042,${TAP_NAME},12,240,`,
  ],
  'carriage returns alone': [TAP_CSV.replaceAll('\n', '')],
  'semicolons under a title with commas': [
    'Stock, by code, 2027',
    '',
    TAP_CSV.replaceAll(',', ';'),
  ],
  'headings in another case and order': [
    ' NAME ,Price,sku',
    `${TAP_NAME},1,0042`,
  ],
  'headings over two rows': [
    'Tax,Stock,',
    'Code,Code,Description',
    `T1,0042,${TAP_NAME}`,
  ],
  'a code wrapped as a text formula': ['SKU,Name', `="0042",${TAP_NAME}`],
  'a printed report': [
    'Stock',
    'SKU,Name',
    'Page 1 of 2',
    'Stock',
    TAP_CSV,
    'Total,1',
    'End of report',
  ],
  '.xlsx': buildWorkbook({ Stock: TAP_ROWS }),
  '.xls': buildWorkbook({ Stock: TAP_ROWS }, 'biff8'),
  'an .xls that is XML': buildWorkbook({ Stock: TAP_ROWS }, 'xlml'),
  'an .xls that is HTML': [
    `<table><tr><th>SKU</th><th>Name</th></tr><tr><td>0042</td><td>${TAP_NAME}</td></tr></table>`,
  ],
  'a workbook with a cover sheet': buildWorkbook({
    Cover: [['Stock report']],
    Stock: TAP_ROWS,
  }),
  'a number formatted with leading zeros': buildWorkbook({
    Stock: [TAP_ROWS[0], [{ t: 'n', v: 42, z: '0000' }, TAP_NAME]],
  }),
};

for (const [form, content] of Object.entries(SAVED_FORMS)) {
  test(`reads ${form}`, async () => {
    const { added } = await firm.importFile('items', content);
    assert.equal(added, 1);
    assert.equal((await firm.fetchItem('0042')).name, TAP_NAME);
  });
}

test('Windows-1252 text that looks like another language keeps its fractions', async () => {
  const name = '½" Pozi prze nie wie';
  await firm.importFile(
    'items',
    iconv.encode(`SKU,Name\nPZ,${name}`, 'windows-1252'),
  );
  assert.equal((await firm.fetchItem('PZ')).name, name);
});

test('reads a stock take report with merged, wrapped headings', async () => {
  const rows = [
    ['Date:', '07/01/2027', 'Stock Take Report'],
    ['Stock Code From:', 'A'],
    [],
    [
      'Stock\nCode',
      null,
      'Description',
      'Quantity In Stock\n(from System)',
      null,
      'Quantity In Stock\n(Actual)',
    ],
    ['ELB-15', null, '15mm Elbow', null, 12],
  ];
  const workbook = buildWorkbook(
    { Report: { rows, merges: ['A4:B4', 'D4:E4'] } },
    'biff8',
  );
  await firm.importFile('levels', workbook, { location: 'Shop' });
  assert.equal(await firm.fetchLevel(firm.shop), 12);
});

test('a cell merged down applies to each of its rows', async () => {
  const rows = [
    ['Location', 'SKU', 'Quantity'],
    ['Yard', 'TEE-22', 1],
    [null, 'ELB-15', 2],
  ];
  await firm.importFile(
    'levels',
    buildWorkbook({ Levels: { rows, merges: ['A2:A3'] } }),
  );
  assert.equal(await firm.fetchLevel(firm.yard), 2);
});

test('two sheets that fit equally are refused', async () => {
  const { message } = await firm.captureRefusal(
    'items',
    buildWorkbook({ Old: TAP_ROWS, New: TAP_ROWS }),
  );
  assert.match(message, /Old, New.*--sheet/);
});

test('a sheet named after the kind is preferred', async () => {
  const workbook = buildWorkbook({
    Users: [['Email', 'Van', 'Active']],
    Vans: [['Reg']],
  });
  assert.equal((await firm.importFile('vans', workbook)).sheet, 'Vans');
});

test('the sheet option chooses a sheet', async () => {
  const workbook = buildWorkbook({ Old: [TAP_ROWS[0]], New: TAP_ROWS });
  assert.equal(
    (await firm.importFile('items', workbook, { sheet: 'new' })).added,
    1,
  );
});

test('a missing column is refused with the option that names it', async () => {
  const { message } = await firm.captureRefusal('items', ['Ref,Name', 'A,Tap']);
  assert.match(message, /no "SKU" column.*Ref, Name.*--column sku=HEADING/);
});

test('the column option overrides a recognised heading', async () => {
  const { columns } = await firm.importFile(
    'items',
    ['Ref,Name,Long Text', 'A,Tap,Bib Tap'],
    {
      column: ['SKU=ref', 'name=Long Text'],
    },
  );
  assert.deepEqual(columns, { sku: 'Ref', name: 'Long Text' });
});

test('two different columns with one heading are refused', async () => {
  const { message } = await firm.captureRefusal('items', [
    'SKU,Name,Name',
    'A,Tap,Acme',
  ]);
  assert.match(message, /Columns B and C/);
});

test('the column option takes a column letter', async () => {
  await firm.importFile('items', ['SKU,Name,Name', 'A,Acme,Tap'], {
    column: ['name=C'],
  });
  assert.equal((await firm.fetchItem('A')).name, 'Tap');
});

test('an unclosed quotation mark is refused at its row', async () => {
  const { problems } = await firm.captureRefusal('items', [
    'SKU,Name',
    'A,Tap',
    'B,"Valve',
    'C,Tee',
  ]);
  assert.deepEqual(listCellPositions(problems), [[3, null]]);
});

test('an unquoted thousands mark is refused, not read as 1', async () => {
  const { problems } = await firm.captureRefusal('levels', [
    'Location,SKU,Quantity',
    'Shop,ELB-15,1,500',
  ]);
  assert.match(problems[0].message, /more cells than there are headings/);
});

test('an unquoted thousands mark before a blank last cell is refused', async () => {
  const { problems } = await firm.captureRefusal('levels', [
    'Location,SKU,Quantity,Notes',
    'Shop,ELB-15,1,500,',
    'Shop,TEE-22,4,',
  ]);
  assert.deepEqual(listCellPositions(problems), [[2, null]]);
});

test('an unquoted comma in a name is refused, not read as its unit', async () => {
  const { problems } = await firm.captureRefusal('items', [
    'SKU,Name,Unit,Barcode',
    'TAP-1,Tap, chrome,each,',
    'TAP-2,Tap,each,',
  ]);
  assert.deepEqual(listCellPositions(problems), [[2, null]]);
});

test('a quantity on order is not taken for a level', async () => {
  const { message } = await firm.captureRefusal('levels', [
    'Location,SKU,Qty (on order)',
    'Shop,ELB-15,3',
  ]);
  assert.match(message, /no "Quantity" column/);
});

test('a code that a spreadsheet made a date or rounded is refused', async () => {
  const workbook = buildWorkbook({
    Stock: [TAP_ROWS[0], [new Date(2027, 0, 2), 'Tap'], ['1.20E+05', 'Tee']],
  });
  const { problems } = await firm.captureRefusal('items', workbook);
  assert.deepEqual(listCellPositions(problems), [
    [2, 'SKU'],
    [3, 'SKU'],
  ]);
});

test('an item whose code is TOTAL is not a total row', async () => {
  assert.equal(
    (await firm.importFile('items', ['SKU,Name', 'TOTAL,Boiler Oil'])).added,
    1,
  );
});

test('an item whose name starts with Total is not a total row', async () => {
  const lines = ['Name,SKU', 'Total Boiler Cleaner,1001'];
  assert.equal((await firm.importFile('items', lines)).added, 1);
});

test('an empty file is refused', async () => {
  assert.match((await firm.captureRefusal('items', [])).message, /empty/);
});

test('a truncated workbook is refused', async () => {
  const { message } = await firm.captureRefusal(
    'items',
    SAVED_FORMS['.xlsx'].subarray(0, 500),
  );
  assert.match(message, /cannot be opened/);
});

test('a file over the size limit is refused', async () => {
  const { message } = await firm.captureRefusal(
    'items',
    Buffer.alloc(MAX_FILE_BYTES + 1),
  );
  assert.match(message, /larger than 50 MB/);
});

test('a file over the row limit is refused', async () => {
  const { message } = await firm.captureRefusal('items', [
    'SKU',
    'A\n'.repeat(MAX_ROW_COUNT + 1),
  ]);
  assert.match(message, /more than 500,000 rows/);
});

test('a workbook over the size limit once unpacked is refused', async () => {
  const workbook = Buffer.from(SAVED_FORMS['.xlsx']);
  const unpackedSizeOffset = workbook.indexOf('PK\x01\x02') + 24;
  workbook.writeUInt32LE(MAX_FILE_BYTES + 1, unpackedSizeOffset);
  assert.match(
    (await firm.captureRefusal('items', workbook)).message,
    /Once unpacked/,
  );
});
