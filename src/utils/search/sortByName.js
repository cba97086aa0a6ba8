import { groupBy } from '../groupBy.js';

const NUMBER_WIDTH = 6;

function toSortKey(name) {
  return name
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
}

/**
 * Returns `records` ordered by name, with "8mm" before "15mm". It compares
 * precomputed keys, because Intl.Collator is too slow for a whole catalogue.
 */
export function sortByName(records) {
  return records
    .map(record => ({ record, key: toSortKey(record.name) }))
    .sort((a, b) => (a.key > b.key) - (a.key < b.key))
    .map(({ record }) => record);
}

/** Numbers sort by value, so all digits count as one initial. */
function getInitial({ name }) {
  const initial = name.charAt(0).toLowerCase();
  return initial >= '0' && initial <= '9' ? '0' : initial;
}

/**
 * Returns `listFirst(count)`, the start of `sortByName(records)`. It sorts the
 * names with one initial at a time, and only as far as `count` reaches.
 */
export function createNameSorter(records) {
  const recordsByInitial = groupBy(records, getInitial);
  const unsortedInitials = Array.from(recordsByInitial.keys()).sort();
  let sortedRecords = [];
  return function listFirst(count) {
    while (sortedRecords.length < count && unsortedInitials.length > 0) {
      const group = recordsByInitial.get(unsortedInitials.shift());
      sortedRecords = sortedRecords.concat(sortByName(group));
    }
    return sortedRecords.slice(0, count);
  };
}
