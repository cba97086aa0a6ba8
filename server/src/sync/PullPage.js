import { RowStore } from '@brimful/rules';
import { STORED_TABLES } from '../db/schema.js';
import { toPulledReceipt } from './receipts.js';

// A row has size 1, plus 1 per element of its JSON arrays. A full page is
// about 1 MB before compression.
const MAX_PAGE_SIZE = 5000;
const JSON_TABLE_FETCH_LIMIT = 250;

function listJsonFields(table) {
  const { fields } = STORED_TABLES[table];
  return Object.keys(fields).filter(field => fields[field] === 'json');
}

/** The rows of one response. A later entry for a key replaces an earlier one. */
export class PullPage {
  upserts = new RowStore();
  deletes = new RowStore();
  receipts = [];
  size = 0;

  isFull() {
    return this.size >= MAX_PAGE_SIZE;
  }

  /** Returns how many rows of `table` the next query should read. */
  getFetchLimit(table) {
    return listJsonFields(table).length > 0
      ? JSON_TABLE_FETCH_LIMIT
      : MAX_PAGE_SIZE - this.size;
  }

  /** Adds rows until the page is full, and returns how many it added. */
  addRows(table, versionedRows) {
    const jsonFields = listJsonFields(table);
    let addedCount = 0;
    for (const versionedRow of versionedRows) {
      if (this.isFull()) {
        break;
      }
      // JSON omits an undefined property.
      this.addRow(table, { ...versionedRow, version: undefined });
      addedCount += 1;
      this.size += jsonFields.reduce(
        (size, field) => size + (versionedRow[field].length ?? 0),
        1,
      );
    }
    return addedCount;
  }

  addRow(table, row) {
    if (table === 'receipts') {
      this.receipts.push(toPulledReceipt(row));
    } else if (table === 'tombstones') {
      this.upserts.remove(row.tableName, row.rowKey);
      this.deletes.put(row.tableName, row.rowKey);
    } else {
      this.deletes.remove(table, row);
      this.upserts.put(table, row);
    }
  }

  toBody() {
    return {
      upserts: this.upserts.toTables(),
      deletes: this.deletes.toTables(),
      receipts: this.receipts,
    };
  }
}
