import { RowOverlay, applyDiff, runChange, toRowKey } from '@brimful/rules';
import { toChange } from './queue/queuedChange.js';

function getRowId(table, keyOrFields) {
  return `${table}/${toRowKey(table, keyOrFields)}`;
}

/** Changes applied on top of base rows, which are not modified. */
export class Replay {
  changeIdsByRowId = new Map();
  resultsByChangeId = new Map();
  lastChangeTime = null;

  constructor(baseRows, userId, queuedChanges = []) {
    this.rows = new RowOverlay(baseRows);
    this.userId = userId;
    queuedChanges.map(toChange).forEach(change => this.replayChange(change));
  }

  /** Returns the rule's Outcome without applying it. */
  runChange(change) {
    const [company] = this.rows.select({ table: 'companies' });
    const user = this.rows.get('users', this.userId);
    // With the change's own time as `now`, every replay gives the same rows.
    return runChange(this.rows, change, { user, company, now: change.at });
  }

  applyOutcome(change, { result, diff }) {
    applyDiff(this.rows, diff);
    this.resultsByChangeId.set(change.id, result);
    this.lastChangeTime = change.at;
    for (const [table, rows] of Object.entries(diff.upserts)) {
      rows.forEach(row =>
        this.changeIdsByRowId.set(getRowId(table, row), change.id),
      );
    }
  }

  /**
   * A change that the rows no longer accept is left out of them but stays
   * queued. Only the server can refuse it, and it may already have applied it.
   */
  replayChange(change) {
    this.lastChangeTime = change.at;
    try {
      const outcome = this.runChange(change);
      if (!outcome.problem) {
        this.applyOutcome(change, outcome);
      }
    } catch (error) {
      console.error(`Replaying ${change.command} ${change.id} threw`, error);
    }
  }

  isApplied(changeId) {
    return this.resultsByChangeId.has(changeId);
  }

  /** Returns the id of the last change that wrote the row, if any did. */
  getChangeId(table, keyOrFields) {
    return this.changeIdsByRowId.get(getRowId(table, keyOrFields));
  }

  /**
   * Reuses each row object of `previous` that is unchanged here, so that
   * memoised components do not redraw. Returns the tables that differ.
   */
  reuseUnchangedRows(previous) {
    const changedTables = new Set();
    for (const layer of ['upserts', 'deletes']) {
      const currentRows = this.rows[layer];
      const previousRows = previous.rows[layer];
      for (const [table, rows] of Object.entries(currentRows.toTables())) {
        for (const row of rows) {
          const previousRow = previousRows.get(table, row);
          if (
            previousRow &&
            JSON.stringify(previousRow) === JSON.stringify(row)
          ) {
            currentRows.put(table, previousRow);
          } else {
            changedTables.add(table);
          }
        }
      }
      for (const [table, rows] of Object.entries(previousRows.toTables())) {
        if (rows.some(row => !currentRows.get(table, row))) {
          changedTables.add(table);
        }
      }
    }
    return Array.from(changedTables);
  }
}
