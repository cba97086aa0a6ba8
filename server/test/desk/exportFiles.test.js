import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { Writable } from 'node:stream';
import * as XLSX from '@e965/xlsx';
import { exportFile } from '../../src/desk/exports/exportFile.js';
import { EXPORT_KINDS } from '../../src/desk/exports/exportKinds.js';
import { IMPORT_KINDS } from '../../src/desk/imports/importKinds.js';
import { recordPostedCursor } from '../../src/desk/posting.js';
import { createTestDatabase } from '../support/database.js';
import { createDeskFirm } from '../support/deskFirm.js';

const AWKWARD_ITEMS = [
  'SKU,Name,Barcode',
  '0042,=1+1,0012345678905',
  '-A1,"¾"" Tap, chrome",',
  '12E4,@home_x0041_,',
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

async function addAwkwardRows() {
  await firm.importFile('items', AWKWARD_ITEMS);
  await firm.importFile('levels', [
    'Location,SKU,Quantity',
    'Yard,PIPE-15,1.125',
    'Yard,-A1,0',
  ]);
  await firm.importFile('barcodes', [
    'Barcode,SKU,Pack Size',
    '4006381333931,0042,10',
  ]);
  await firm.importFile('tools', [
    'Asset Tag,Due Date,Active',
    'T-001,03/04/2027,no',
  ]);
  await firm.importFile('vans', ['Reg,Active', `${firm.otherVan.reg},no`]);
  await recordPostedCursor(database.pool, firm.company.id, { cursor: 0 });
  await firm.loadFromShop(5);
}

async function exportWorksheet(kind) {
  const { buffer } = await firm.exportFile(kind, { format: 'xlsx' });
  return XLSX.read(buffer).Sheets[kind];
}

for (const format of ['csv', 'xlsx']) {
  test(`importing any ${format} export changes nothing`, async () => {
    await addAwkwardRows();
    for (const kind of Object.keys(IMPORT_KINDS)) {
      const { buffer } = await firm.exportFile(kind, { format });
      const { added, changed, unchanged, warnings } = await firm.importFile(
        kind,
        buffer,
      );
      assert.deepEqual(
        { kind, added, changed, warnings },
        { kind, added: 0, changed: 0, warnings: [] },
      );
      assert.ok(unchanged > 0, kind);
    }
  });

  test(`a ${format} export whose output fails releases its connection`, async () => {
    const { pool } = database;
    const openOutput = () =>
      new Writable({
        write: (_chunk, _encoding, done) => done(new Error('Disk full')),
      });
    await assert.rejects(
      exportFile(pool, firm.company.id, { kind: 'items', format, openOutput }),
      /Disk full/,
    );
    assert.equal(pool.idleCount, pool.totalCount);
  });
}

test("no export changes with another company's rows", async () => {
  const exportEveryKind = () =>
    Promise.all(Object.keys(EXPORT_KINDS).map(kind => firm.exportFile(kind)));
  const expected = await exportEveryKind();
  const otherFirm = await createDeskFirm(database.pool);
  await otherFirm.recordVanEvent('use', 1, { jobRef: 'J-1' });
  assert.deepEqual(await exportEveryKind(), expected);
});

test('CSV starts with a byte order mark', async () => {
  const { buffer } = await firm.exportFile('items');
  assert.equal(buffer.toString('hex', 0, 3), 'efbbbf');
});

test('CSV escapes text that looks like a formula', async () => {
  await firm.importFile('items', AWKWARD_ITEMS);
  const namesBySku = new Map(
    await firm.exportColumns('items', ['SKU', 'Name']),
  );
  assert.equal(namesBySku.get('0042'), "'=1+1");
});

test('a workbook keeps codes and formula-like text as text', async () => {
  await firm.importFile('items', AWKWARD_ITEMS.slice(0, 2));
  const { A2, B2 } = await exportWorksheet('items');
  assert.deepEqual([A2.v, B2.v, B2.f], ['0042', '=1+1', undefined]);
});

test('a workbook holds a local time as a date cell', async () => {
  await firm.recordVanEvent('load', 1, { at: '2025-07-01T23:30:00Z' });
  const { B2 } = await exportWorksheet('movements');
  assert.deepEqual([B2.t, B2.w], ['n', '2025-07-02 00:30']);
});

test('an export longer than one batch is whole', async () => {
  const lines = Array.from({ length: 2500 }, (_, index) => `S-${index},Item`);
  await firm.importFile('items', ['SKU,Name', ...lines]);
  assert.equal((await firm.exportColumns('items', ['SKU'])).length, 2503);
});

test("dates are filtered in the company's time zone", async () => {
  await firm.recordVanEvent('load', 1, { at: '2025-07-01T23:30:00Z' });
  const exportDay = date =>
    firm.exportColumns('movements', ['Date'], { from: date, to: date });
  assert.deepEqual(await exportDay('2025-07-01'), []);
  assert.deepEqual(await exportDay('2025-07-02'), [['2025-07-02 00:30']]);
});

test('a date-filtered export gives no cursor', async () => {
  assert.equal(
    (await firm.exportFile('movements', { from: '2025-07-01' })).cursor,
    null,
  );
});

test('a movement that syncs late comes after the cursor', async () => {
  await firm.recordVanEvent('load', 1);
  const { cursor } = await firm.exportFile('movements');
  await firm.recordVanEvent('load', 2, { at: '2025-07-01T12:00:00Z' });
  assert.deepEqual(
    await firm.exportColumns('movements', ['Change'], { after: cursor }),
    [['2']],
  );
});

test('a filter that the kind lacks is refused', async () => {
  await assert.rejects(firm.exportFile('items', { from: '2025-07-01' }), {
    status: 422,
  });
});

test('a cursor past the last movement is refused, not answered with nothing', async () => {
  await assert.rejects(firm.exportFile('movements', { after: 999_999_999 }), {
    status: 422,
  });
});

test('an export and its cursor leave out a movement saved while it runs', async () => {
  await firm.recordVanEvent('load', 1);
  const expected = await firm.exportFile('movements');
  const chunks = [];
  const output = new Writable({
    highWaterMark: 1,
    write(chunk, _encoding, done) {
      chunks.push(chunk);
      firm.recordVanEvent('load', 2).then(() => done(), done);
    },
  });
  const { cursor } = await exportFile(database.pool, firm.company.id, {
    kind: 'movements',
    openOutput: () => output,
  });
  assert.deepEqual({ buffer: Buffer.concat(chunks), cursor }, expected);
});
