import { refuseConflict, refuseInvalid } from '@brimful/rules';
import { z } from 'zod';
import { runCompanyWrite } from '../db/companyWrite.js';

/*
 * A cursor is a movement id. A company's ids commit in ascending order, because
 * they are assigned under its lock, so no movement appears behind a cursor.
 */

/** True of the movements that no import made. */
export const IS_OWN_MOVEMENT_SQL = `movements.reason NOT IN ('import', 'import_balance')`;

/** True of the movements that the desk must post. A count that agreed is not one. */
export const IS_POSTABLE_SQL = `${IS_OWN_MOVEMENT_SQL} AND movements.delta <> 0`;

/** Selects the id of the last postable movement of company `$1`, or 0. */
export const LATEST_CURSOR_SQL = `
  SELECT coalesce(max(id), 0) AS cursor FROM movements
  WHERE company_id = $1 AND ${IS_POSTABLE_SQL}`;

const CURSOR_MESSAGE = 'The cursor must be a Movement ID, or 0.';

export const cursorSchema = z
  .union(
    [z.int(), z.string().regex(/^\d{1,15}$/, CURSOR_MESSAGE)],
    CURSOR_MESSAGE,
  )
  .transform(Number)
  .refine(cursor => cursor >= 0, CURSOR_MESSAGE);

/** Resolves to null if the company has never said how far it has posted. */
export async function fetchPostedCursor(database, companyId) {
  const { rows } = await database.query(
    'SELECT posted_movement_id AS cursor FROM companies WHERE id = $1',
    [companyId],
  );
  return rows[0].cursor;
}

export async function fetchLatestCursor(database, companyId) {
  const { rows } = await database.query(LATEST_CURSOR_SQL, [companyId]);
  return rows[0].cursor;
}

async function requireExportedCursor(client, companyId, cursor) {
  const { rowCount } = await client.query(
    `SELECT FROM movements
     WHERE company_id = $1 AND id = $2 AND ${IS_POSTABLE_SQL}`,
    [companyId, cursor],
  );
  if (cursor !== 0 && rowCount === 0) {
    refuseInvalid(
      'cursor',
      `${cursor} is not a Movement ID from this company's movements export.`,
    );
  }
}

/**
 * Records that the desk's figures include every movement up to `cursor`.
 * @returns {Promise<{cursor: number, unpostedCount: number}>}
 */
export function recordPostedCursor(pool, companyId, { cursor, rewind }) {
  return runCompanyWrite(pool, companyId, async ({ client }) => {
    await requireExportedCursor(client, companyId, cursor);
    const postedCursor = (await fetchPostedCursor(client, companyId)) ?? 0;
    // A delayed retry must not make posted movements count a second time.
    if (cursor < postedCursor && !rewind) {
      refuseConflict(
        'cursor_behind',
        `The desk has already posted up to ${postedCursor}. If it has really lost those postings, add --rewind.`,
        'cursor',
      );
    }
    const { rows } = await client.query(
      `UPDATE companies SET posted_movement_id = $2 WHERE id = $1
       RETURNING posted_movement_id AS cursor, (
         SELECT count(*) FROM movements
         WHERE company_id = $1 AND id > $2 AND ${IS_POSTABLE_SQL}
       ) AS "unpostedCount"`,
      [companyId, cursor],
    );
    return rows[0];
  });
}
