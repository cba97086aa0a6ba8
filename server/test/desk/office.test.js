import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { findCompanyIdByKey } from '../../src/desk/companyKeys.js';
import {
  createEmptyDatabase,
  createTestDatabase,
} from '../support/database.js';
import { createDeskFirm, readCsvColumns } from '../support/deskFirm.js';

const OFFICE_PATH = fileURLToPath(
  new URL('../../src/office/main.js', import.meta.url),
);

let database;
let firm;
let callerDirectory;

before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());
beforeEach(async () => {
  firm = await createDeskFirm(database.pool);
  callerDirectory = await mkdtemp(path.join(tmpdir(), 'brimful-office-'));
});
afterEach(() => rm(callerDirectory, { recursive: true }));

function runOffice(args, databaseUrl = database.databaseUrl) {
  return spawnSync(process.execPath, [OFFICE_PATH, ...args], {
    encoding: 'utf8',
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      INIT_CWD: callerDirectory,
    },
  });
}

function runForCompany(...args) {
  return runOffice([...args, '--company', firm.company.name.toUpperCase()]);
}

function writeCallerFile(name, text) {
  return writeFile(path.join(callerDirectory, name), text);
}

test('a company can be added to an empty database', async context => {
  const { databaseUrl, drop } = await createEmptyDatabase();
  context.after(drop);
  assert.equal(
    runOffice(['company', 'add', 'Acme'], databaseUrl).stdout,
    'Added Acme (Europe/London).\n',
  );
});

test('a missing DATABASE_URL is named', () => {
  const { status, stderr } = runOffice(['company', 'list'], '');
  assert.equal(status, 1);
  assert.match(stderr, /^Set DATABASE_URL/);
});

test('an import reports its columns and counts', async () => {
  await writeCallerFile('stock.csv', 'Ref,Description\nA,Tap');
  const { stdout } = runForCompany(
    'import',
    'items',
    'stock.csv',
    '--column',
    'sku=Ref',
  );
  assert.equal(
    stdout,
    'Columns, from row 1:\n  sku = Ref\n  name = Description\nitems: 1 added, 0 changed, 0 unchanged.\n',
  );
});

test('a refused import exits non-zero with row, column and cause', async () => {
  await writeCallerFile('stock.csv', 'SKU,Quantity\nELB-15,lots');
  const { status, stderr } = runForCompany(
    'import',
    'levels',
    'stock.csv',
    '--location',
    'Shop',
  );
  assert.equal(status, 1);
  assert.match(stderr, /Row 2, Quantity: "lots" is not a number/);
});

test('an export keeps its cursor out of the CSV, and posted accepts it', async () => {
  await firm.recordVanEvent('load', 5);
  const { stdout, stderr } = runForCompany('export', 'movements');
  const [, cursor] = /^Cursor: (\d+)/.exec(stderr);
  assert.deepEqual(readCsvColumns(stdout, ['Movement ID']), [[cursor]]);
  assert.match(runForCompany('posted', cursor).stdout, /left to post: 0/);
});

test("the output file's extension chooses a workbook", async () => {
  runForCompany('export', 'items', '--out', 'items.XLSX');
  assert.deepEqual(await readdir(callerDirectory), ['items.XLSX']);
  const workbook = await readFile(path.join(callerDirectory, 'items.XLSX'));
  assert.equal(workbook.toString('ascii', 0, 2), 'PK');
});

test('deactivating a user lists the tools that they hold', async () => {
  await firm.saveChange(firm.engineer, 'bookToolOut', { toolId: firm.tool.id });
  assert.match(
    runOffice(['user', 'deactivate', firm.engineer.email]).stdout,
    /Combi Drill \(T-001\)/,
  );
});

test('standard output holds only the new key', async () => {
  const key = runForCompany('key', 'create').stdout.trim();
  assert.equal(await findCompanyIdByKey(database.pool, key), firm.company.id);
});
