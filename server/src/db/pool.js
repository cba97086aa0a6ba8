import pg from 'pg';

const MAX_CONNECTION_COUNT = 10;
export const CONNECTION_TIMEOUT_MS = 10_000;

/** Makes query results use the value types of the rules' rows. */
function createTypeParsers() {
  const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
  const parseTime = pg.types.getTypeParser(TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, text => text);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(TIMESTAMPTZ, text => parseTime(text).toISOString());
  return types;
}

// An `error` event with no listener ends the process. The pool discards the
// failed connection, and any query on it rejects with the error.
function ignoreConnectionError() {}

export function createPool(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'brimful',
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // Statements that do not need each other's results share a round trip.
    pipeline: true,
    options: '-c jit=off -c datestyle=ISO',
    types: createTypeParsers(),
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}
