-- Up Migration

-- One row for each database that has held this data: the original, then each
-- restore. A restore skips the movement ids that its source may have issued
-- after the backup.
CREATE TABLE database_instances (
  fingerprint text PRIMARY KEY,
  skipped_movement_ids int8range
);

-- True from a restore until the desk says again how far it has posted.
ALTER TABLE companies ADD is_posted_cursor_stale boolean NOT NULL DEFAULT false;
