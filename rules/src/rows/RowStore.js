import { filterRows, getRowKey, toValueSet } from './queries.js';

function addToIndex(index, value, key, row) {
  if (!index.has(value)) {
    index.set(value, new Map());
  }
  index.get(value).set(key, row);
}

/** One table's rows by key. An index on a field is built on first use. */
class IndexedTable {
  rowsByKey = new Map();
  indexesByField = new Map();

  getIndex(field) {
    if (!this.indexesByField.has(field)) {
      const index = new Map();
      this.rowsByKey.forEach((row, key) =>
        addToIndex(index, row[field], key, row),
      );
      this.indexesByField.set(field, index);
    }
    return this.indexesByField.get(field);
  }

  put(key, row) {
    const previous = this.rowsByKey.get(key);
    this.rowsByKey.set(key, row);
    this.indexesByField.forEach((index, field) => {
      if (previous && previous[field] !== row[field]) {
        index.get(previous[field]).delete(key);
      }
      addToIndex(index, row[field], key, row);
    });
  }

  remove(key) {
    const row = this.rowsByKey.get(key);
    if (row) {
      this.rowsByKey.delete(key);
      this.indexesByField.forEach((index, field) =>
        index.get(row[field]).delete(key),
      );
    }
  }
}

/** Accepts a row key, or an object with the table's key fields. */
export function toRowKey(table, keyOrFields) {
  return keyOrFields && typeof keyOrFields === 'object'
    ? getRowKey(table, keyOrFields)
    : keyOrFields;
}

/** One company's rows in memory. Rows are immutable: `put` replaces them. */
export class RowStore {
  tablesByName = new Map();

  getTable(name) {
    if (!this.tablesByName.has(name)) {
      this.tablesByName.set(name, new IndexedTable());
    }
    return this.tablesByName.get(name);
  }

  get(table, keyOrFields) {
    return this.tablesByName
      .get(table)
      ?.rowsByKey.get(toRowKey(table, keyOrFields));
  }

  hasRows(table) {
    return this.tablesByName.get(table)?.rowsByKey.size > 0;
  }

  /** Returns a new array of the rows that match a Query, in no set order. */
  select(query) {
    const table = this.tablesByName.get(query.table);
    if (!table) {
      return [];
    }
    const [field] = Object.keys(query.where ?? {});
    if (!field) {
      return filterRows(Array.from(table.rowsByKey.values()), query);
    }
    const index = table.getIndex(field);
    const candidates = [];
    toValueSet(query.where[field]).forEach(value => {
      index.get(value)?.forEach(row => candidates.push(row));
    });
    return filterRows(candidates, query);
  }

  put(table, row) {
    this.getTable(table).put(getRowKey(table, row), row);
  }

  /** Adds each row whose key is absent. Existing rows keep their identity. */
  addMissingRows(table, rows) {
    const indexedTable = this.getTable(table);
    for (const row of rows) {
      const key = getRowKey(table, row);
      if (!indexedTable.rowsByKey.has(key)) {
        indexedTable.put(key, row);
      }
    }
  }

  remove(table, keyOrFields) {
    this.tablesByName.get(table)?.remove(toRowKey(table, keyOrFields));
  }

  /** Returns `{ [table]: rows }` for each table that has rows. */
  toTables() {
    const tables = {};
    this.tablesByName.forEach(({ rowsByKey }, name) => {
      if (rowsByKey.size > 0) {
        tables[name] = Array.from(rowsByKey.values());
      }
    });
    return tables;
  }
}

/**
 * Applies a diff to a RowStore or a RowOverlay. `upserts` and `deletes` are
 * each `{ [table]: rows }`; a deleted row needs only its key fields.
 */
export function applyDiff(target, { upserts = {}, deletes = {} }) {
  for (const [table, rows] of Object.entries(deletes)) {
    rows.forEach(row => target.remove(table, row));
  }
  for (const [table, rows] of Object.entries(upserts)) {
    rows.forEach(row => target.put(table, row));
  }
}
