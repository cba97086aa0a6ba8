import { TABLES } from '@brimful/rules';
import {
  encodeKey,
  encodeRow,
  getEncodedKey,
  getPartitionId,
} from './rowCodec.js';

/**
 * Returns a diff as `{ table, partitionId, line }` edits. The line of a deleted
 * row is its encoded key alone.
 */
export function encodeDiff({ upserts = {}, deletes = {} }) {
  const encodeTables = (tables, encodeLine) =>
    Object.entries(tables)
      // A newer server can send tables that this release does not have.
      .filter(([table]) => table in TABLES)
      .flatMap(([table, rows]) =>
        rows.map(row => ({
          table,
          partitionId: getPartitionId(table, row),
          line: encodeLine(table, row),
        })),
      );
  return encodeTables(deletes, encodeKey).concat(
    encodeTables(upserts, encodeRow),
  );
}

/** The latest edit of each row, grouped by partition. */
export class RowEdits {
  partitionsByName = new Map();

  addEdits(edits) {
    for (const { table, partitionId, line } of edits) {
      const name = `${table}/${partitionId}`;
      if (!this.partitionsByName.has(name)) {
        this.partitionsByName.set(name, {
          table,
          partitionId,
          lines: new Map(),
        });
      }
      const encodedKey = getEncodedKey(line);
      this.partitionsByName
        .get(name)
        .lines.set(encodedKey, line === encodedKey ? null : line);
    }
  }

  /** Returns `{ table, partitionId, lines }`, with `lines` as editPartition takes them. */
  listPartitions() {
    return Array.from(this.partitionsByName.values());
  }
}
