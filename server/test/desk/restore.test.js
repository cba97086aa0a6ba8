import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { migrateDatabase } from '../../src/db/migrate.js';
import { recordPostedCursor } from '../../src/desk/posting.js';
import { dumpDatabase, restoreDatabase } from '../support/backup.js';
import { createTestDatabase, openTestDatabase } from '../support/database.js';
import { createDeskFirm } from '../support/deskFirm.js';

const original = await createTestDatabase();
after(original.drop);
const firm = await createDeskFirm(original.pool);

function postCursor(cursor) {
  return recordPostedCursor(firm.pool, firm.company.id, { cursor });
}

// The backup has a load of 5. The desk then posts it, and a later load of 3.
await postCursor(0);
await firm.loadFromShop(5);
const backup = await dumpDatabase(original.databaseUrl);
await firm.loadFromShop(3);
const { cursor: deskCursor } = await firm.exportFile('movements');
await postCursor(deskCursor);
const DESK_LEVELS = ['Location,SKU,Quantity', 'Shop,ELB-15,42'];

/** Points `firm` at a new copy of the backup. */
async function restoreBackup(context) {
  const database = await openTestDatabase(await restoreDatabase(backup));
  context.after(database.drop);
  firm.pool = database.pool;
  return database;
}

test("a movement made after a restore comes after the desk's cursor", async context => {
  await restoreBackup(context);
  await firm.loadFromShop(1);
  assert.deepEqual(
    await firm.exportColumns('movements', ['Change'], { after: deskCursor }),
    [['-1'], ['1']],
  );
});

test("an empty export after a restore does not move the desk's cursor back", async context => {
  await restoreBackup(context);
  const { cursor } = await firm.exportFile('movements', { after: deskCursor });
  assert.equal(cursor, deskCursor);
});

test('restoring one backup twice reuses no movement id', async context => {
  await restoreBackup(context);
  await firm.loadFromShop(1);
  const { cursor } = await firm.exportFile('movements');

  await restoreBackup(context);
  await firm.loadFromShop(2);
  assert.deepEqual(
    await firm.exportColumns('movements', ['Change'], { after: cursor }),
    [['-2'], ['2']],
  );
});

test("nothing relies on the backup's posted cursor", async context => {
  await restoreBackup(context);
  const expected = { status: 409, code: 'database_restored' };
  await assert.rejects(
    firm.exportFile('movements', { after: 'posted' }),
    expected,
  );
  await assert.rejects(firm.importFile('levels', DESK_LEVELS), expected);
});

test('once the desk repeats its cursor, no load is deducted twice', async context => {
  await restoreBackup(context);
  await firm.loadFromShop(1);
  await postCursor(deskCursor);
  await firm.importFile('levels', DESK_LEVELS);
  assert.equal(await firm.fetchLevel(firm.shop), 50 - 5 - 3 - 1);
});

test('a restart is not taken for a restore', async () => {
  assert.equal((await migrateDatabase(original.databaseUrl)).isRestored, false);
});
