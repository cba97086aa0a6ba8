import { refuseConflict, refuseInvalid } from '@brimful/rules';
import { z } from 'zod';
import { runCompanyWrite } from '../db/companyWrite.js';
import { isSkippedMovementId } from '../db/restores.js';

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

async function fetchPostingState(database, companyId) {
  const { rows } = await database.query(
    `SELECT posted_movement_id AS cursor, is_posted_cursor_stale AS "isStale"
     FROM companies WHERE id = $1`,
    [companyId],
  );
  return rows[0];
}

/**
 * Resolves to null if the company has never said how far it has posted.
 * @throws {Refusal} If it has not said so again since a restore.
 */
export async function fetchPostedCursor(database, companyId) {
  const { cursor, isStale } = await fetchPostingState(database, companyId);
  if (isStale) {
    refuseConflict(
      'database_restored',
      `Brimful's database has been restored or moved, and the desk may have posted past ${cursor} since. Give the last Movement ID that it has posted with "posted", then try again.`,
    );
  }
  return cursor;
}

async function requireExportedCursor(client, companyId, cursor) {
  const { rowCount } = await client.query(
    `SELECT FROM movements
     WHERE company_id = $1 AND id = $2 AND ${IS_POSTABLE_SQL}`,
    [companyId, cursor],
  );
  const isKnown =
    cursor === 0 || rowCount > 0 || (await isSkippedMovementId(client, cursor));
  if (!isKnown) {
    refuseInvalid(
      'cursor',
      `${cursor} is not a Movement ID from this company's movements export.`,
    );
  }
}

/**
 * Resolves to the cursor that follows an export of the movements after `after`.
 * @throws {Refusal} If `after` is an id yet to be issued, which would hide movements.
 */
export async function fetchNextCursor(client, companyId, after) {
  const { rows } = await client.query(LATEST_CURSOR_SQL, [companyId]);
  const latestCursor = rows[0].cursor;
  if (after <= latestCursor) {
    return latestCursor;
  }
  await requireExportedCursor(client, companyId, after);
  return after;
}

/**
 * Records that the desk's figures include every movement up to `cursor`.
 * @returns {Promise<{cursor: number, unpostedCount: number}>}
 */
export function recordPostedCursor(pool, companyId, { cursor, rewind }) {
  return runCompanyWrite(pool, companyId, async ({ client }) => {
    await requireExportedCursor(client, companyId, cursor);
    const postedCursor =
      (await fetchPostingState(client, companyId)).cursor ?? 0;
    // A delayed retry must not make posted movements count a second time.
    if (cursor < postedCursor && !rewind) {
      refuseConflict(
        'cursor_behind',
        `The desk has already posted up to ${postedCursor}. If it has really lost those postings, add --rewind.`,
        'cursor',
      );
    }
    const { rows } = await client.query(
      `UPDATE companies SET posted_movement_id = $2, is_posted_cursor_stale = false
       WHERE id = $1
       RETURNING posted_movement_id AS cursor, (
         SELECT count(*) FROM movements
         WHERE company_id = $1 AND id > $2 AND ${IS_POSTABLE_SQL}
       ) AS "unpostedCount"`,
      [companyId, cursor],
    );
    return rows[0];
  });
}
