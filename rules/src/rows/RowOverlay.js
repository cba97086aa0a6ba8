import { RowStore, toRowKey } from './RowStore.js';

/**
 * Writes layered over a base that is never modified. It has RowStore's `get`,
 * `select`, `put` and `remove`, so overlays can be stacked.
 */
export class RowOverlay {
  upserts = new RowStore();
  deletes = new RowStore();

  constructor(base) {
    this.base = base;
  }

  get(table, keyOrFields) {
    const key = toRowKey(table, keyOrFields);
    if (this.deletes.get(table, key)) {
      return undefined;
    }
    return this.upserts.get(table, key) ?? this.base.get(table, key);
  }

  select(query) {
    const { table } = query;
    const baseRows = this.base.select(query);
    if (!this.upserts.hasRows(table) && !this.deletes.hasRows(table)) {
      return baseRows;
    }
    return baseRows
      .filter(
        row => !this.upserts.get(table, row) && !this.deletes.get(table, row),
      )
      .concat(this.upserts.select(query));
  }

  put(table, row) {
    this.deletes.remove(table, row);
    this.upserts.put(table, row);
  }

  remove(table, keyOrFields) {
    this.upserts.remove(table, keyOrFields);
    const baseRow = this.base.get(table, keyOrFields);
    if (baseRow) {
      this.deletes.put(table, baseRow);
    }
  }

  toDiff() {
    return {
      upserts: this.upserts.toTables(),
      deletes: this.deletes.toTables(),
    };
  }
}
