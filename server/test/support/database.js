import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createPool } from '../../src/db/pool.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/brimful_dev';

/** Returns the URL of another database on the server that DATABASE_URL names. */
function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runMaintenanceSql(sql) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `PostgreSQL did not accept a connection at ${client.host}:${client.port}. Start it, or set DATABASE_URL to its address.`,
      { cause },
    );
  }
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates a throwaway database with no tables. */
export async function createEmptyDatabase() {
  const name = `brimful_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceSql(`CREATE DATABASE ${name}`);
  return {
    databaseUrl: getDatabaseUrl(name),
    drop: () => runMaintenanceSql(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Migrates a throwaway database and adds a `pool`, which `drop` also ends. */
export async function openTestDatabase({ databaseUrl, drop }) {
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  return {
    databaseUrl,
    pool,
    async drop() {
      await pool.end();
      await drop();
    },
  };
}

export async function createTestDatabase() {
  return openTestDatabase(await createEmptyDatabase());
}
