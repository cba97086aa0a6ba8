import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { TABLES, getRowKey, isRowSynced } from '@brimful/rules';
import pg from 'pg';
import { fetchCompanyRows } from '../../src/db/fetchRows.js';

const POLL_INTERVAL_MS = 10;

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

/** Takes a company's write lock on its own connection, as a long import does. */
export async function holdCompanyLock(databaseUrl, companyId) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM companies WHERE id = $1 FOR NO KEY UPDATE', [
    companyId,
  ]);

  async function waitForBlockedWriter() {
    while (true) {
      const { rows } = await client.query(
        `SELECT pid FROM pg_locks
         WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`,
      );
      if (rows.length > 0) {
        return rows[0].pid;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  return { client, waitForBlockedWriter, release: () => client.end() };
}
