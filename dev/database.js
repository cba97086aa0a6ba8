import pg from 'pg';
import { StartupError } from './StartupError.js';

export const DEFAULT_DATABASE_URL =
  'postgres://postgres@127.0.0.1:5432/brimful_dev';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE = '3D000';

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl) {
  if (!URL.canParse(databaseUrl) || !databaseUrl.startsWith('postgres')) {
    throw new StartupError(
      `DATABASE_URL must be an address like ${DEFAULT_DATABASE_URL}.`,
    );
  }
  const { host, port, database } = new pg.Client(databaseUrl);
  try {
    if (!(await hasDatabase(databaseUrl))) {
      await createDatabase(databaseUrl, database);
    }
  } catch (error) {
    throw new StartupError(
      `Cannot open PostgreSQL at ${host}:${port} (${error.message || error.code}): start it, or set DATABASE_URL to its address and login.`,
    );
  }
}

async function hasDatabase(databaseUrl) {
  try {
    await runSql(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error.code === UNKNOWN_DATABASE) {
      return false;
    }
    throw error;
  }
}

async function createDatabase(databaseUrl, name) {
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = '/postgres';
  await runSql(
    maintenanceUrl.href,
    `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
  );
}

async function runSql(connectionString, sql) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}
