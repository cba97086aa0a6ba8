import {
  getRetentionStart,
  isManager,
  listReadableTables,
} from '@brimful/rules';
import pg from 'pg';
import { STORED_TABLES, toSqlName } from '../db/schema.js';

/**
 * Tombstones come first, because a row that exists is newer than any tombstone
 * of its key.
 */
export function listPulledTables(role) {
  return ['tombstones', ...listReadableTables(role), 'receipts'];
}

export function getPullOrder(table) {
  return ['version', ...STORED_TABLES[table].key];
}

/** Returns the `where` that limits a readable table to what `user` may see. */
export function getVisibilityFilter(table, user) {
  if (table === 'tombstones') {
    return { tableName: listReadableTables(user.role) };
  }
  if (table === 'receipts') {
    return { userId: user.id };
  }
  const { ownerField } = STORED_TABLES[table];
  return ownerField && !isManager(user) ? { [ownerField]: user.id } : {};
}

/** These are literals so that they match the predicates of the pull indexes. */
function listIndexPredicates(table) {
  const { serverOnly } = STORED_TABLES[table];
  const predicates = ['version > 0'];
  if (serverOnly) {
    const values = serverOnly.values.map(pg.escapeLiteral);
    predicates.push(`${toSqlName(serverOnly.field)} NOT IN (${values})`);
  }
  return predicates;
}

/**
 * Returns the ServerQuery for the rows written after `fromVersion`, up to and
 * including `toVersion`. From version 0, it omits rows past their retention.
 */
export function queryChangedRows(table, { user, fromVersion, toVersion, now }) {
  const { retention } = STORED_TABLES[table];
  return {
    table,
    where: getVisibilityFilter(table, user),
    since:
      fromVersion === 0 && retention
        ? getRetentionStart(table, now)
        : undefined,
    buildConditions: parameters => [
      ...listIndexPredicates(table),
      `version > ${parameters.add(fromVersion, 'bigint')}`,
      `version <= ${parameters.add(toVersion, 'bigint')}`,
    ],
  };
}
