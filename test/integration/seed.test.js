import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { seedDevDatabase } from '../../dev/seed.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { createCompany } from '../../server/src/companies.js';
import { createTestDatabase } from '../../server/test/support/database.js';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

afterEach(() => database.drop());

async function countRows(table) {
  const { rows } = await database.pool.query(`SELECT count(*) FROM ${table}`);
  return rows[0].count;
}

test('a new database gets an account for each test login', async () => {
  assert.equal(await seedDevDatabase(database.pool), true);

  const { rows } = await database.pool.query(
    'SELECT email, role, display_name AS "displayName" FROM users',
  );
  assert.deepEqual(new Set(rows), new Set(TEST_LOGINS));
});

test('a second run keeps the changes made since the first', async () => {
  await seedDevDatabase(database.pool);
  await database.pool.query('DELETE FROM requests');

  assert.equal(await seedDevDatabase(database.pool), false);
  assert.equal(await countRows('requests'), 0);
});

test('a database that holds another company is not modified', async () => {
  await createCompany(database.pool, { name: 'Other Plumbing' });

  assert.equal(await seedDevDatabase(database.pool), false);
  assert.equal(await countRows('companies'), 1);
  assert.equal(await countRows('users'), 0);
});

test('a failed run writes none of the firm, and the next run writes it', async () => {
  const { pool } = database;
  await pool.query(
    'ALTER TABLE requests ADD CONSTRAINT reject_all CHECK (false)',
  );
  await assert.rejects(seedDevDatabase(pool), /reject_all/);
  assert.equal(await countRows('items'), 0);

  await pool.query('ALTER TABLE requests DROP CONSTRAINT reject_all');
  assert.equal(await seedDevDatabase(pool), true);
  assert.ok((await countRows('items')) >= 200);
});
