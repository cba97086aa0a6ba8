import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CONNECTION_TIMEOUT_MS } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/**
 * Applies pending migrations and resolves to their names. Concurrent callers
 * wait on an advisory lock, so each migration runs once.
 */
export async function migrateDatabase(databaseUrl) {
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
