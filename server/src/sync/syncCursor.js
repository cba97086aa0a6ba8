import { ROLES } from '@brimful/rules';
import { z } from 'zod';
import { queryPrepared } from '../db/statements.js';
import { createPositionSchema, decodeCursor } from '../http/cursors.js';
import { getPullOrder, listPulledTables } from './pullQueries.js';

/**
 * @typedef {object} SyncCursor
 * @property {string} userId
 * @property {string} role
 * @property {number} version Without `scan`, the phone has every row up to it.
 * @property {string} token The random token stored with `version`.
 * @property {object} [scan] An unfinished scan of the versions after
 *   `fromVersion` up to `version`: it is in `table`, past the position `after`,
 *   with `laterTables` to come.
 */

const FETCH_HEAD_SQL = `
  SELECT head.version, head.token,
    greatest(clock_timestamp(), last_write_at) AS "serverTime",
    EXISTS (
      SELECT FROM company_versions
      WHERE company_id = $1 AND version = $2 AND token = $3
    ) AS "isCursorKnown"
  FROM companies
  CROSS JOIN LATERAL (
    SELECT version, token FROM company_versions
    WHERE company_id = $1 ORDER BY version DESC LIMIT 1
  ) head
  WHERE id = $1`;

// A cursor is client input, so it may name only the tables of its role.
function createCursorSchema(role) {
  const tables = listPulledTables(role);
  const scanSchemas = tables.map(table =>
    z.object({
      fromVersion: z.int().min(0),
      table: z.literal(table),
      after: createPositionSchema(table, getPullOrder(table)).optional(),
      laterTables: z.array(z.enum(tables)).max(tables.length),
    }),
  );
  return z.object({
    userId: z.guid(),
    role: z.literal(role),
    version: z.int(),
    token: z.guid(),
    scan: z.discriminatedUnion('table', scanSchemas).optional(),
  });
}

const CURSOR_SCHEMAS = Object.fromEntries(
  ROLES.map(role => [role, createCursorSchema(role)]),
);

/** Returns a SyncCursor, or undefined unless `text` is one of this user and role. */
export function decodeSyncCursor(text, user) {
  const cursor = decodeCursor(text ?? '', CURSOR_SCHEMAS[user.role]);
  return cursor?.userId === user.id ? cursor : undefined;
}

/**
 * Resolves to the company's latest `version` and `token`, the `serverTime`, and
 * `isCursorKnown`: whether `cursor` is from this database's history.
 */
export async function fetchHead(database, companyId, cursor) {
  const { rows } = await queryPrepared(database, FETCH_HEAD_SQL, [
    companyId,
    cursor?.version,
    cursor?.token,
  ]);
  return rows[0];
}
