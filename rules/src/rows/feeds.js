import { compareTimes } from '../time.js';
import { getRowKey } from './queries.js';
import { TABLES } from './tables.js';
import { HISTORY_FEEDS } from './visibility.js';

/** Returns the time by which a feed in HISTORY_FEEDS orders `row`. */
export function getFeedTime(feed, row) {
  return row[TABLES[HISTORY_FEEDS[feed].table].retention.field];
}

/** Sorts `feedRows` in place, newest first, and returns them. */
export function sortFeedRows(feed, feedRows) {
  const { table } = HISTORY_FEEDS[feed];
  return feedRows.sort(
    (a, b) =>
      compareTimes(getFeedTime(feed, b), getFeedTime(feed, a)) ||
      (b.sequence ?? 0) - (a.sequence ?? 0) ||
      (getRowKey(table, a) < getRowKey(table, b) ? 1 : -1),
  );
}

/** Returns the part of a feed that `rows` holds, newest first. */
export function selectFeedRows(rows, { feed, id, search, filterId }) {
  const { table, parentField, searchField, filterField } = HISTORY_FEEDS[feed];
  const term = searchField && search?.trim().toLowerCase();
  const feedRows = rows
    .select({ table, where: parentField ? { [parentField]: id } : {} })
    .filter(row => !filterId || row[filterField] === filterId)
    .filter(row => !term || row[searchField].toLowerCase().includes(term));
  return sortFeedRows(feed, feedRows);
}
