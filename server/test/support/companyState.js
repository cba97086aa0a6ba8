import assert from 'node:assert/strict';
import { TABLES, getRowKey, isRowSynced } from '@brimful/rules';
import pg from 'pg';
import { fetchCompanyRows } from '../../src/db/fetchRows.js';
import { waitUntil } from './waitUntil.js';

function indexRows(rowsByTable) {
  return new Map(
    Object.entries(rowsByTable).flatMap(([table, rows]) =>
      rows.map(row => [`${table}:${getRowKey(table, row)}`, { table, row }]),
    ),
  );
}

/** Resolves to a Map of `{ table, row }` for every row of the company. */
export async function fetchCompanyState(pool, companyId) {
  const tables = Object.keys(TABLES);
  const results = await fetchCompanyRows(
    pool,
    companyId,
    tables.map(table => ({ table })),
  );
  return indexRows(
    Object.fromEntries(tables.map((table, index) => [table, results[index]])),
  );
}

/** Asserts that `client` has pulled exactly the rows that `user` may sync. */
export async function assertClientInSync(pool, { company }, user, client) {
  const expectedEntries = Array.from(
    await fetchCompanyState(pool, company.id),
  ).filter(([, { table, row }]) => isRowSynced(table, row, user));
  assert.deepEqual(indexRows(client.rows.toTables()), new Map(expectedEntries));
}

/** Holds the lock that `sql` takes, on its own connection, until `release`. */
export async function holdLock(databaseUrl, sql, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query(sql, values);

  function waitForBlockedWriter() {
    return waitUntil(async () => {
      const { rows } = await client.query(
        `SELECT pid FROM pg_locks
         WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`,
      );
      return rows[0]?.pid;
    });
  }
  return { client, waitForBlockedWriter, release: () => client.end() };
}

/** Takes a company's write lock, as a long import does. */
export function holdCompanyLock(databaseUrl, companyId) {
  return holdLock(
    databaseUrl,
    'SELECT FROM companies WHERE id = $1 FOR NO KEY UPDATE',
    [companyId],
  );
}
