import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import pg from 'pg';
import { ApiClient } from '../support/apiClient.js';
import { dumpSql } from '../support/backup.js';
import { fetchCompanyState } from '../support/companyState.js';
import {
  createEmptyDatabase,
  createTestDatabase,
  openTestDatabase,
} from '../support/database.js';
import { readCsvColumns } from '../support/deskFirm.js';
import { refreshOverHttp } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';

function readFixture(extension) {
  return readFile(
    new URL(`../fixtures/database-v1.${extension}`, import.meta.url),
    'utf8',
  );
}

async function startServerOnFixture() {
  const database = await createEmptyDatabase();
  const client = new pg.Client(database.databaseUrl);
  await client.connect();
  await client.query(await readFixture('sql'));
  await client.end();
  return startTestServer({ database: await openTestDatabase(database) });
}

const fixture = JSON.parse(await readFixture('json'));
const server = await startServerOnFixture();
after(server.stop);
const engineer = new ApiClient(server.url, fixture.accessToken);

test('the version 1 database has rows in every table', async () => {
  const sql = await readFixture('sql');
  assert.deepEqual(
    new Set(sql.match(/(?<=^INSERT INTO )\S+/gm)),
    new Set(sql.match(/(?<=^CREATE TABLE )\S+/gm)),
  );
});

test('a version 1 database migrates to the schema of a new one', async context => {
  const newDatabase = await createTestDatabase();
  context.after(newDatabase.drop);
  assert.equal(
    await dumpSql(server.databaseUrl, '--schema-only'),
    await dumpSql(newDatabase.databaseUrl, '--schema-only'),
  );
});

test('a version 1 database keeps every value of every row', async () => {
  const state = await fetchCompanyState(server.pool, fixture.companyId);
  assert.equal(state.size, Object.keys(fixture.rowsByKey).length);
  for (const [key, expectedValues] of Object.entries(fixture.rowsByKey)) {
    const { row } = state.get(key);
    // A later format may add fields.
    assert.deepEqual(row, { ...row, ...expectedValues });
  }
});

test('a version 1 refresh token still works', async () => {
  const { status } = await refreshOverHttp(server.url, fixture.refreshToken);
  assert.equal(status, 200);
});

test('a version 1 sync cursor continues without a reload', async () => {
  const { reset, upserts, deletes } = await engineer.fetchBody(
    `/sync?cursor=${fixture.syncCursor}`,
  );
  assert.deepEqual(
    { reset, upserts, deletes },
    {
      reset: false,
      upserts: {},
      deletes: { itemBarcodes: [{ barcode: 'BOX-2' }] },
    },
  );
});

test('a version 1 receipt answers a repeated change', async () => {
  assert.deepEqual(
    await engineer.fetchBody(fixture.change),
    fixture.changeResult,
  );
});

test('a version 1 company key exports the movements', async () => {
  const desk = new ApiClient(server.url, fixture.companyKey);
  assert.deepEqual(
    readCsvColumns(await desk.fetchBody('/desk/exports/movements'), ['Change']),
    [['-2'], ['-2.125'], ['2.125']],
  );
});

test('a version 1 database takes a new change', async context => {
  const { url, stop } = await startServerOnFixture();
  context.after(stop);
  const client = new ApiClient(url, fixture.accessToken);
  const { body } = fixture.change;
  await client.saveChange('recordVanEvent', {
    ...body,
    id: randomUUID(),
    qty: 1,
  });
  const { rows } = await client.fetchBody(
    `/stock-levels?locationId=${body.vanId}&itemId=${body.itemId}`,
  );
  assert.equal(rows[0].quantity, 3.125);
});
