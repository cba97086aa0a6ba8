import { MAX_RECEIPT_ID_COUNT } from '../api/api.js';
import { Download } from './cache/Download.js';
import {
  UNATTEMPTED_FIELDS,
  isReplayed,
  markRefused,
} from './queue/queuedChange.js';
import { splitBySize } from './splitBySize.js';

/**
 * Returns `pullUntilCaughtUp()`, which must not be called concurrently. It
 * rejects with an ApiError or a StorageError, and the next call resumes.
 */
export function createPuller({ workspace, api }) {
  const { cache, queue, serverClock, storage } = workspace;
  // Undefined until storage has been read; null between pulls.
  let download;

  const listChangeIds = predicate =>
    queue.listChanges(predicate).map(({ id }) => id);

  /** A delta is of no use without the rows that it applies to. */
  const isDownloadUsable = () =>
    download?.state.isReload || workspace.hasRows();

  /**
   * Resolves to the last page's clock reading, and the changes that were
   * acknowledged before it was requested, whose receipts are therefore due.
   */
  async function downloadPages() {
    while (true) {
      if (!isDownloadUsable()) {
        download = null;
      }
      const acknowledgedIds = listChangeIds(
        ({ status }) => status === 'acknowledged',
      );
      const sentAtMs = serverClock.clock.getWallTime();
      const page = await api.pullChanges(
        download?.state.cursor ?? cache.getCursor(),
      );
      const reading = serverClock.measureOffset(page.serverTime, sentAtMs);
      if (page.reset || !download) {
        download = Download.fromFirstPage(storage, page);
      }
      download.addPage(page);
      if (!page.hasMore) {
        return { acknowledgedIds, reading, now: page.serverTime };
      }
      await download.saveProgress();
      workspace.publishState({ status: { progress: download.getProgress() } });
    }
  }

  /**
   * Resolves to a Map of the receipts that the downloaded rows include. A full
   * reload omits old receipts, so it has to ask about everything still queued.
   */
  async function collectReceipts(acknowledgedIds) {
    const { cursor, isReload, receipts } = download.state;
    const receiptsById = new Map(
      receipts.map(receipt => [receipt.id, receipt]),
    );
    const missingIds = (
      isReload ? listChangeIds(isReplayed) : acknowledgedIds
    ).filter(id => !receiptsById.has(id));
    for (const ids of splitBySize(missingIds, MAX_RECEIPT_ID_COUNT)) {
      const response = await api.fetchReceipts({ cursor, ids });
      response.receipts.forEach(receipt =>
        receiptsById.set(receipt.id, receipt),
      );
    }
    return receiptsById;
  }

  function listUpdatedChanges(receiptsById, acknowledgedIds) {
    const dueIds = new Set(acknowledgedIds);
    return queue.listChanges(isReplayed).flatMap(change => {
      const receipt = receiptsById.get(change.id);
      if (receipt?.problem) {
        return [markRefused(change, receipt.problem)];
      }
      if (receipt) {
        return [{ ...change, status: 'settled' }];
      }
      // The server has lost an acknowledged change: its database was restored.
      return dueIds.has(change.id)
        ? [{ ...change, ...UNATTEMPTED_FIELDS }]
        : [];
    });
  }

  /**
   * Rows, cursor and settled changes are one write. Were they two, a crash
   * between them would replay a change on rows that include it, or on neither.
   */
  async function commitUpdate(update, { updatedChanges = [], reading }) {
    await storage.setMany([
      ...update.entries,
      ...queue.toStorageEntries(updatedChanges),
      serverClock.toStorageEntry(reading),
      Download.toFinishedEntry(),
    ]);
    update.apply();
    queue.putChanges(updatedChanges);
    serverClock.applyReading(reading);
    const isViewStale =
      update.changedTables.length > 0 || updatedChanges.length > 0;
    const replayedTables = isViewStale ? workspace.rebuildView() : [];
    workspace.publishState({
      changedTables: [...update.changedTables, ...replayedTables],
      status: { ...workspace.getCacheStatus(), progress: null, error: null },
    });
    workspace.announceRefusals(updatedChanges);
    await queue.removeSettledKeys(updatedChanges);
  }

  return async function pullUntilCaughtUp() {
    if (download === undefined) {
      download = await Download.load(storage);
    }
    const { acknowledgedIds, reading, now } = await downloadPages();
    const receiptsById = await collectReceipts(acknowledgedIds);
    const finishedDownload = download;
    const { edits, state } = download;
    const { cursor } = state;
    // The slow part of a reload is outside the mutex, so it delays no save.
    const reload = state.isReload
      ? await cache.prepareReload({ edits, cursor, now })
      : null;

    await workspace.runExclusive(async () => {
      if (isDownloadUsable()) {
        await commitUpdate(reload ?? cache.prepareDelta({ edits, cursor }), {
          updatedChanges: listUpdatedChanges(receiptsById, acknowledgedIds),
          reading,
        });
      }
      download = null;
      const pruning = cache.preparePruning(now);
      if (pruning) {
        await commitUpdate(pruning, { reading });
      }
    });
    await finishedDownload.removeLog();
    await cache.collectGarbage();
  };
}
