import { TABLES } from './tables.js';

/**
 * @typedef {object} Query
 * @property {string} table A name in TABLES.
 * @property {object} [where] Field to value, or to an array of allowed values.
 *   In memory the first field is indexed, so put the most selective first.
 * @property {string} [since] Keeps rows whose retention field is null or at
 *   least this time.
 */

/** Returns the string that identifies `row`, which needs only its key fields. */
export function getRowKey(table, row) {
  const { key } = TABLES[table];
  let rowKey = row[key[0]];
  // Every read calls this, and map with join is slow without a JIT compiler.
  for (let index = 1; index < key.length; index += 1) {
    rowKey = `${rowKey}:${row[key[index]]}`;
  }
  return rowKey;
}

export function toValueSet(valueOrValues) {
  return new Set(
    Array.isArray(valueOrValues) ? valueOrValues : [valueOrValues],
  );
}

/** Returns the members of `rows` that match `query`. */
export function filterRows(rows, { table, where = {}, since }) {
  let matches = rows;
  for (const [field, valueOrValues] of Object.entries(where)) {
    const values = toValueSet(valueOrValues);
    matches = matches.filter(row => values.has(row[field]));
  }
  if (since) {
    const { field } = TABLES[table].retention;
    matches = matches.filter(row => row[field] === null || row[field] >= since);
  }
  return matches;
}

/** Builds a query for the rows with these ids, skipping null and undefined. */
export function queryByIds(table, ...ids) {
  return { table, where: { id: ids.flat().filter(Boolean) } };
}
