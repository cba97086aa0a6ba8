import { refuseInvalid, refuseNotFound } from '@brimful/rules';
import { migrateDatabase } from '../db/migrate.js';
import { createPool } from '../db/pool.js';
import { SELECT_LISTS } from '../db/schema.js';

async function requireConnection(pool) {
  try {
    await pool.query('SELECT');
  } catch (error) {
    refuseInvalid(
      'DATABASE_URL',
      `Could not connect to the PostgreSQL database that DATABASE_URL names: ${error.message || error.code}.`,
    );
  }
}

/** Runs `work(pool)` on the migrated database that DATABASE_URL names. */
export async function runWithDatabase(work) {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    refuseInvalid(
      'DATABASE_URL',
      "Set DATABASE_URL to the address of Brimful's PostgreSQL database.",
    );
  }
  const pool = createPool(databaseUrl);
  try {
    await requireConnection(pool);
    await migrateDatabase(databaseUrl);
    await work(pool);
  } finally {
    await pool.end();
  }
}

/** Runs `work(pool, company)` for the company called `name`, in any letter case. */
export function runWithCompany(name, work) {
  return runWithDatabase(async pool => {
    const { rows } = await pool.query(
      `SELECT ${SELECT_LISTS.companies} FROM companies WHERE lower(name) = lower($1)`,
      [name.trim()],
    );
    const company =
      rows[0] ??
      refuseNotFound(
        `There is no company called "${name}". "company list" shows their names.`,
      );
    await work(pool, company);
  });
}
