import { shallow } from 'zustand/vanilla/shallow';

function isArrayOrPlainObject(value) {
  return Array.isArray(value) || value?.constructor === Object;
}

/**
 * Returns a zustand selector for the value of `selector(rows)`. It runs
 * `selector` again only after a table that it read has changed, and keeps the
 * previous value if the new one is shallowly equal.
 */
export function createRowSelection(rows, selector) {
  let tablesRead = new Set();
  let seenRevisions = null;
  let value;

  const trackedRows = {
    get(table, keyOrFields) {
      tablesRead.add(table);
      return rows.get(table, keyOrFields);
    },
    select(query) {
      tablesRead.add(query.table);
      return rows.select(query);
    },
  };

  return function selectValue({ tableRevisions }) {
    const isCurrent =
      seenRevisions !== null &&
      Array.from(tablesRead).every(
        table => tableRevisions[table] === seenRevisions[table],
      );
    if (!isCurrent) {
      // If `selector` throws, the next call has to run it again.
      seenRevisions = null;
      tablesRead = new Set();
      const nextValue = selector(trackedRows);
      seenRevisions = tableRevisions;
      if (!isArrayOrPlainObject(nextValue) || !shallow(value, nextValue)) {
        value = nextValue;
      }
    }
    return value;
  };
}
