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
