import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CONNECTION_TIMEOUT_MS, createPool } from './pool.js';
import { recoverFromRestore } from './restores.js';
import { runTransaction } from './transaction.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Concurrent callers wait on an advisory lock, so each migration runs once. */
async function applyPendingMigrations(databaseUrl) {
  const migrations = await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map(migration => migration.name);
}

/**
 * Makes a new, older or restored database ready for use.
 * @returns {Promise<{migrationNames: string[], isRestored: boolean}>}
 */
export async function migrateDatabase(databaseUrl) {
  const migrationNames = await applyPendingMigrations(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    const isRestored = await runTransaction(
      pool,
      'BEGIN ISOLATION LEVEL READ COMMITTED',
      recoverFromRestore,
    );
    return { migrationNames, isRestored };
  } finally {
    await pool.end();
  }
}
