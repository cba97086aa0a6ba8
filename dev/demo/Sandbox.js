import {
  HISTORY_FEEDS,
  Refusal,
  TABLES,
  applyDiff,
  filterRows,
  getRetentionStart,
  getRowKey,
  isRowSynced,
  requireRole,
  requireRow,
  runChange,
  selectFeedRows,
} from '@brimful/rules';
import { ApiError } from '../../src/api/ApiError.js';

const HISTORY_PAGE_SIZE = 50;
const KEY_REUSED_PROBLEM = {
  status: 422,
  code: 'idempotency_key_reused',
  detail: 'This change has already been sent with different details.',
};

function groupRowsByTable(entries) {
  const tables = {};
  for (const { table, row } of entries) {
    tables[table] ??= [];
    tables[table].push(row);
  }
  return tables;
}

function toTombstone({ table, row }) {
  const keyEntries = TABLES[table].key.map(field => [field, row[field]]);
  return { table, row: Object.fromEntries(keyEntries) };
}

function toReceipt({ outcome: { id, problem } }) {
  return problem ? { id, problem } : { id };
}

/** One company's server in memory: the API interface over the real rules. */
export class Sandbox {
  /** The latest version of each row, tombstone and receipt, oldest first. */
  logEntriesByKey = new Map();
  lastSequence = 0;

  /**
   * @param {object} options
   * @param {import('@brimful/rules').RowStore} options.rows Modified in place.
   * @param {() => string} options.getNow
   * @param {number} [options.pageSize] The most rows in one page of a pull.
   * @param {number} [options.epoch] A cursor from another epoch forces a reload.
   */
  constructor({ rows, getNow, pageSize = Infinity, epoch = 0 }) {
    Object.assign(this, { rows, getNow, pageSize, epoch });
    this.writeDiff({ upserts: rows.toTables() });
  }

  /** @returns {import('../../src/api/api.js').Api} */
  createApi(userId) {
    return {
      fetchProfile: async () => {
        const { user, company } = this.getSession(userId);
        return { ...user, company };
      },
      sendChanges: async changes =>
        changes.map(change =>
          this.applyChange(this.getSession(userId), change),
        ),
      pullChanges: async cursor =>
        this.readPage(this.getSession(userId), cursor),
      fetchReceipts: async query =>
        this.readReceipts(this.getSession(userId), query),
      fetchHistory: async query =>
        this.readHistory(this.getSession(userId), query),
    };
  }

  getSession(userId) {
    const user = this.rows.get('users', userId);
    if (!user?.active) {
      throw new ApiError('unauthorized');
    }
    const [company] = this.rows.select({ table: 'companies' });
    return { user, company, now: this.getNow() };
  }

  appendToLog(key, fields) {
    this.lastSequence += 1;
    this.logEntriesByKey.delete(key);
    this.logEntriesByKey.set(key, { ...fields, sequence: this.lastSequence });
  }

  writeDiff(diff) {
    applyDiff(this.rows, diff);
    for (const kind of ['deletes', 'upserts']) {
      for (const [table, rows] of Object.entries(diff[kind] ?? {})) {
        rows.forEach(row =>
          this.appendToLog(`${table}/${getRowKey(table, row)}`, {
            kind,
            table,
            row,
          }),
        );
      }
    }
  }

  getReceiptEntry(user, changeId) {
    return this.logEntriesByKey.get(`${user.id}/${changeId}`);
  }

  applyChange(session, change) {
    const { user } = session;
    const { id } = change;
    const body = JSON.stringify([change.command, change.args, change.at]);
    const entry = this.getReceiptEntry(user, id);
    if (entry) {
      return entry.body === body
        ? entry.outcome
        : { id, problem: KEY_REUSED_PROBLEM };
    }
    const {
      result,
      diff = {},
      problem,
    } = runChange(this.rows, change, session);
    const outcome = problem ? { id, problem } : { id, result };
    this.writeDiff(diff);
    this.appendToLog(`${user.id}/${id}`, {
      kind: 'receipts',
      userId: user.id,
      body,
      outcome,
    });
    return outcome;
  }

  /** Returns null for a cursor that this sandbox cannot continue from. */
  parseCursor(user, cursor) {
    const [epoch, role, sequence, reloadSequence] = cursor?.split('.') ?? [];
    return epoch === String(this.epoch) && role === user.role
      ? { sequence: Number(sequence), reloadSequence: Number(reloadSequence) }
      : null;
  }

  /** Of what was logged up to `reloadSequence`, only retained rows are sent. */
  listVisibleEntries({ user, now }, { sequence, reloadSequence }) {
    const isRetained = ({ kind, table, row }) =>
      kind === 'upserts' &&
      filterRows([row], { table, since: getRetentionStart(table, now) })
        .length > 0;
    return Array.from(this.logEntriesByKey.values()).filter(
      entry =>
        entry.sequence > sequence &&
        (entry.kind === 'receipts'
          ? entry.userId === user.id
          : isRowSynced(entry.table, entry.row, user)) &&
        (entry.sequence > reloadSequence || isRetained(entry)),
    );
  }

  readPage(session, cursor) {
    const { user, now } = session;
    const knownPosition = this.parseCursor(user, cursor);
    const position = knownPosition ?? {
      sequence: 0,
      reloadSequence: this.lastSequence,
    };
    const entries = this.listVisibleEntries(session, position);
    const pageEntries = entries.slice(0, this.pageSize);
    const listOfKind = kind => pageEntries.filter(entry => entry.kind === kind);
    const hasMore = entries.length > pageEntries.length;
    const sequence = hasMore
      ? pageEntries[pageEntries.length - 1].sequence
      : this.lastSequence;
    return {
      reset: !knownPosition,
      upserts: groupRowsByTable(listOfKind('upserts')),
      deletes: groupRowsByTable(listOfKind('deletes').map(toTombstone)),
      receipts: listOfKind('receipts').map(toReceipt),
      cursor: [this.epoch, user.role, sequence, position.reloadSequence].join(
        '.',
      ),
      hasMore,
      ...(!knownPosition && { totalRowCount: entries.length }),
      serverTime: now,
    };
  }

  readReceipts({ user }, { cursor, ids }) {
    const position = this.parseCursor(user, cursor);
    if (!position) {
      throw new ApiError('rejected');
    }
    const entries = ids
      .map(id => this.getReceiptEntry(user, id))
      .filter(entry => entry && entry.sequence <= position.sequence);
    return { receipts: entries.map(toReceipt) };
  }

  readHistory({ user }, query) {
    const { table, parentTable } = HISTORY_FEEDS[query.feed];
    try {
      requireRole(user, TABLES[table].roles);
      if (parentTable) {
        requireRow(this.rows, parentTable, query.id);
      }
    } catch (error) {
      throw error instanceof Refusal
        ? new ApiError('rejected', { detail: error.message })
        : error;
    }
    const feedRows = selectFeedRows(this.rows, query);
    const startIndex =
      feedRows.findIndex(row => getRowKey(table, row) === query.after) + 1;
    const endIndex = startIndex + HISTORY_PAGE_SIZE;
    return {
      rows: feedRows.slice(startIndex, endIndex),
      next:
        endIndex < feedRows.length
          ? getRowKey(table, feedRows[endIndex - 1])
          : null,
    };
  }
}
