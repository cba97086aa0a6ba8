/*
 * A desk system remembers the movement ids that it has posted, so a database
 * restored from a backup must neither issue those ids again nor trust its own
 * copy of the desk's cursor.
 */

const MIN_SKIPPED_ID_COUNT = 10_000_000;

// pg_restore changes the table's oid or the cluster, and point-in-time recovery
// changes the timeline.
const RECORD_INSTANCE_SQL = `
  INSERT INTO database_instances (fingerprint)
  SELECT concat_ws(':', system_identifier, timeline_id, 'movements'::regclass::oid)
  FROM pg_control_system(), pg_control_checkpoint()
  ON CONFLICT DO NOTHING
  RETURNING fingerprint, EXISTS (SELECT FROM database_instances) AS "isRestored"`;

// One more id is skipped per millisecond since the backup's last write, so that
// restoring the same backup again skips the ids of the earlier restore too.
const SKIP_MOVEMENT_IDS_SQL = `
  UPDATE database_instances
  SET skipped_movement_ids = int8range(
    first_id, setval('movements_id_seq', first_id + $2 + backup_age_ms), '[]')
  FROM nextval('movements_id_seq') AS first_id, (
    SELECT greatest(0, extract(epoch FROM now() - max(last_write_at)) * 1000)::bigint
    FROM companies
  ) AS backup (backup_age_ms)
  WHERE fingerprint = $1`;

const INVALIDATE_POSTED_CURSORS_SQL = `
  UPDATE companies SET is_posted_cursor_stale = true
  WHERE posted_movement_id IS NOT NULL`;

/**
 * Resolves to true, once, if the data was last opened in another database.
 * `client` must be in a transaction.
 */
export async function recoverFromRestore(client) {
  const { rows } = await client.query(RECORD_INSTANCE_SQL);
  const [newInstance] = rows;
  if (!newInstance?.isRestored) {
    return false;
  }
  await client.query(SKIP_MOVEMENT_IDS_SQL, [
    newInstance.fingerprint,
    MIN_SKIPPED_ID_COUNT,
  ]);
  await client.query(INVALIDATE_POSTED_CURSORS_SQL);
  return true;
}

/** Whether `movementId` may have belonged to a movement that a restore removed. */
export async function isSkippedMovementId(database, movementId) {
  const { rowCount } = await database.query(
    'SELECT FROM database_instances WHERE skipped_movement_ids @> $1::bigint',
    [movementId],
  );
  return rowCount > 0;
}
