import { TABLES } from '@brimful/rules';
import { createStore } from 'zustand/vanilla';
import { LocalValues } from './LocalValues.js';
import { Replay } from './Replay.js';
import { ServerClock } from './ServerClock.js';
import { RowCache } from './cache/RowCache.js';
import { createMutex } from '../utils/concurrency.js';
import { ChangeQueue } from './queue/ChangeQueue.js';
import { isReplayed, isUnsent } from './queue/queuedChange.js';

/**
 * @typedef {object} SyncStatus
 * @property {'opening' | 'storageError' | 'loading' | 'ready'} phase Rows can be
 *   read and changes saved only when it is `ready`.
 * @property {?number} progress The fraction of a full reload that has arrived.
 * @property {?string} error Why opening or the last pull failed, as a sentence.
 * @property {boolean} isOffline
 * @property {boolean} isSending
 * @property {?string} lastPullAt
 * @property {number} queueCount Changes that the server has yet to answer.
 * @property {number} failedCount Those of them that are failed or unreadable.
 * @property {number} refusedCount
 */
const INITIAL_STATUS = {
  phase: 'opening',
  progress: null,
  error: null,
  isOffline: false,
  isSending: false,
  lastPullAt: null,
  queueCount: 0,
  failedCount: 0,
  refusedCount: 0,
};

/**
 * One user's state on the phone: the confirmed rows, the queue, and the view
 * that replays one on the other. Whatever changes the queue or the rows does so
 * inside `runExclusive`, and updates memory in one synchronous step.
 */
export class Workspace {
  runExclusive = createMutex();
  refusalListeners = new Set();
  /** Lets a repeated save be recognised after its change has been settled. */
  resultsByCallerId = new Map();
  store = createStore(() => ({
    status: INITIAL_STATUS,
    tableRevisions: {},
  }));

  /** The current view. This object outlives each Replay. */
  rows = {
    get: (table, keyOrFields) => this.view.rows.get(table, keyOrFields),
    select: query => this.view.rows.select(query),
  };

  constructor({ storage, clock, userId, onCacheDamage }) {
    const { runExclusive } = this;
    this.storage = storage;
    this.userId = userId;
    this.serverClock = new ServerClock({ clock, storage });
    this.queue = new ChangeQueue(storage);
    this.cache = new RowCache({ storage, onDamage: onCacheDamage });
    this.drafts = new LocalValues({ prefix: 'draft/', storage, runExclusive });
    this.preferences = new LocalValues({
      prefix: 'preference/',
      storage,
      runExclusive,
    });
    this.view = this.replayChanges([]);
  }

  async loadFromStorage() {
    await this.queue.loadFromStorage();
    await this.serverClock.loadFromStorage();
    await this.drafts.loadFromStorage();
    await this.preferences.loadFromStorage();
    await this.cache.loadFromStorage();
    if (!this.hasSessionRows()) {
      this.cache.markDamaged();
    }
    this.rebuildView();
    this.publishState({
      changedTables: Object.keys(TABLES),
      status: { ...this.getCacheStatus(), error: null },
    });
  }

  /** Every screen and every rule reads the company and the user. */
  hasSessionRows() {
    const { rows } = this.cache;
    return (
      rows.select({ table: 'companies' }).length > 0 &&
      rows.get('users', this.userId) !== undefined
    );
  }

  hasRows() {
    return this.cache.getCursor() !== null;
  }

  getCacheStatus() {
    return this.hasRows()
      ? { phase: 'ready', lastPullAt: this.serverClock.getLastPullTime() }
      : { phase: 'loading', lastPullAt: null };
  }

  replayChanges(queuedChanges) {
    return new Replay(
      this.cache.rows,
      this.userId,
      this.hasRows() ? queuedChanges : [],
    );
  }

  /** Replays the queue again, and returns the tables that this changed. */
  rebuildView() {
    const previousView = this.view;
    this.view = this.replayChanges(this.queue.listChanges(isReplayed));
    return this.view.reuseUnchangedRows(previousView);
  }

  isRowUnsent(table, keyOrFields) {
    const change = this.queue.getChange(
      this.view.getChangeId(table, keyOrFields),
    );
    return change !== undefined && isUnsent(change);
  }

  /** Tells subscribers about changed tables, status fields and the queue. */
  publishState({ changedTables = [], status } = {}) {
    const { pending, failed, refused, unreadable } = this.queue.countsByStatus;
    this.store.setState(state => {
      const tableRevisions = { ...state.tableRevisions };
      for (const table of changedTables) {
        tableRevisions[table] = (state.tableRevisions[table] ?? 0) + 1;
      }
      return {
        tableRevisions,
        status: {
          ...state.status,
          ...status,
          queueCount: pending + failed + unreadable,
          failedCount: failed + unreadable,
          refusedCount: refused,
        },
      };
    });
  }

  /** Tells refusal listeners about the refused members of `updatedChanges`. */
  announceRefusals(updatedChanges) {
    const refusals = updatedChanges.filter(
      ({ status }) => status === 'refused',
    );
    if (refusals.length > 0) {
      this.refusalListeners.forEach(listener => listener(refusals));
    }
  }
}
