import { v4 as createRandomUuid } from 'uuid';
import { Workspace } from './Workspace.js';
import { createScheduler } from './createScheduler.js';
import {
  discardChange,
  dismissRefusal,
  isListed,
  listDependants,
} from './queue/removeChanges.js';
import { createChangeSaver } from './queue/saveChanges.js';
import { systemClock } from './systemClock.js';
import { StorageError, createUserStorage } from './userStorage.js';

/**
 * Keeps one user's rows and queue in step with a server. docs/sync.md describes
 * the behaviour. An engine that has stopped cannot be started again.
 *
 * @param {object} options
 * @param {import('../api/api.js').Api} options.api
 * @param {object} options.storage The device's storage adapter.
 * @param {object} options.network The device's network adapter.
 * @param {object} options.appState The device's app state adapter.
 * @param {string} options.serverUrl
 * @param {string} options.userId
 * @param {() => void} options.onSessionExpired Called once; no request follows.
 * @param {typeof systemClock} [options.clock]
 * @param {() => string} [options.createId]
 */
export function createSyncEngine({
  api,
  storage,
  network,
  appState,
  serverUrl,
  userId,
  onSessionExpired,
  clock = systemClock,
  createId = () => createRandomUuid(),
}) {
  const userStorage = createUserStorage({ storage, serverUrl, userId });
  const workspace = new Workspace({
    storage: userStorage,
    clock,
    userId,
    onCacheDamage: rebuildCache,
  });
  const scheduler = createScheduler({
    workspace,
    api,
    network,
    appState,
    clock,
    onSessionExpired,
  });
  const storeChanges = createChangeSaver({ workspace, createId });
  const { queue, drafts, preferences, runExclusive } = workspace;
  let isOpen = false;
  let isStopped = false;

  function rebuildCache() {
    // Damage is found during a read, which can be in the middle of a render.
    runExclusive(() =>
      workspace.publishState({ status: workspace.getCacheStatus() }),
    );
    scheduler.requestPull();
  }

  async function openWorkspace() {
    if (isOpen || isStopped) {
      return;
    }
    try {
      await workspace.loadFromStorage();
    } catch (error) {
      if (!(error instanceof StorageError)) {
        throw error;
      }
      workspace.publishState({
        status: { phase: 'storageError', error: error.detail },
      });
      return;
    }
    isOpen = true;
    if (!isStopped) {
      scheduler.startSyncing();
    }
  }

  async function stopEngine() {
    isStopped = true;
    scheduler.stopSyncing();
    await runExclusive(async () => {
      await drafts.writeUnsavedValues();
      await preferences.writeUnsavedValues();
      workspace.refusalListeners.clear();
      userStorage.close();
    });
  }

  return {
    userId,
    clock,
    appState,
    createId,
    drafts,
    preferences,
    /** A zustand store of `{ status, tableRevisions }`, also set when the queue changes. */
    store: workspace.store,
    /** The confirmed rows with the queue replayed on top. */
    rows: workspace.rows,

    /** Resolves once storage has been read, without waiting for the network. */
    start: () => runExclusive(openWorkspace),

    /** Resolves once the engine can no longer write to storage. */
    stop: stopEngine,

    /** Sends and pulls now. After a storage error, it reads storage again. */
    async refresh() {
      await runExclusive(openWorkspace);
      await scheduler.syncNow();
    },

    async saveChanges(requests, options) {
      const outcome = await storeChanges(requests, options);
      scheduler.requestSend();
      return outcome;
    },

    /** Lets a caller spread the cost of selecting a whole table over many frames. */
    decodeNextChunk: table => workspace.cache.rows.decodeNextChunk(table),
    hasRows: () => workspace.hasRows(),
    getStatus: () => workspace.store.getState().status,
    getNow: () => new Date(workspace.serverClock.getTime()).toISOString(),
    isRowUnsent: (table, keyOrFields) =>
      workspace.isRowUnsent(table, keyOrFields),
    fetchHistory: query => api.fetchHistory(query),

    listQueuedChanges: () => queue.listChanges(isListed),
    retryNow: scheduler.retryNow,
    listDependants: id => listDependants(workspace, id),
    discardChange: id => discardChange(workspace, id),

    listRefusals: () => queue.listChanges(({ status }) => status === 'refused'),
    dismissRefusal: id => dismissRefusal(workspace, id),

    /** Calls `listener` with each group of newly refused changes. */
    subscribeToRefusals(listener) {
      workspace.refusalListeners.add(listener);
      return () => {
        workspace.refusalListeners.delete(listener);
      };
    },
  };
}
