import { createItemSearch } from '../utils/search/itemSearch.js';
import { createNameSorter } from '../utils/search/sortByName.js';
import { createToolSearch } from '../utils/search/toolSearch.js';

const SLICE_DURATION_MS = 8;

const searchesByEngine = new WeakMap();

/** One workspace's search indexes. Each is brought up to date when it is read. */
class WorkspaceSearch {
  itemIndex = createItemSearch();
  subsetIndex = createItemSearch();
  toolIndex = createToolSearch();
  indexedRevisions = {};
  listFirstActiveItems = null;

  constructor(engine) {
    this.engine = engine;
  }

  getItemIndex() {
    this.readIfChanged('items', items => {
      this.itemIndex.setRecords(items);
      this.listFirstActiveItems = createNameSorter(
        items.filter(item => item.active),
      );
    });
    this.readLinkedBarcodes();
    return this.itemIndex;
  }

  /** Returns an index of `items` alone. The next call replaces its records. */
  getSubsetIndex(items) {
    this.subsetIndex.setRecords(items);
    this.readLinkedBarcodes();
    return this.subsetIndex;
  }

  getToolIndex() {
    this.readIfChanged('tools', tools => this.toolIndex.setRecords(tools));
    return this.toolIndex;
  }

  /** Returns the first `limit` active items, ordered by name. */
  listActiveItems(limit) {
    this.getItemIndex();
    return this.listFirstActiveItems(limit);
  }

  /** Builds and maintains the item index in the background. Returns a function that stops it. */
  startIndexing(delayMs) {
    const { clock, store, decodeNextChunk } = this.engine;
    let cancelTimer;
    const runSlice = () => {
      const deadlineMs = clock.getMonotonicTime() + SLICE_DURATION_MS;
      while (decodeNextChunk('items')) {
        if (clock.getMonotonicTime() >= deadlineMs) {
          cancelTimer = clock.setTimer(runSlice, 0);
          return;
        }
      }
      this.getItemIndex();
    };
    cancelTimer = clock.setTimer(runSlice, delayMs);
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.tableRevisions.items !== previousState.tableRevisions.items) {
        cancelTimer();
        cancelTimer = clock.setTimer(runSlice, 0);
      }
    });
    return () => {
      unsubscribe();
      cancelTimer();
      this.itemIndex.dispose();
      this.subsetIndex.dispose();
      this.toolIndex.dispose();
    };
  }

  readLinkedBarcodes() {
    this.readIfChanged('itemBarcodes', links => {
      this.itemIndex.setLinkedBarcodes(links);
      this.subsetIndex.setLinkedBarcodes(links);
    });
  }

  readIfChanged(table, onRows) {
    const revision = this.engine.store.getState().tableRevisions[table];
    if (revision !== this.indexedRevisions[table]) {
      onRows(this.engine.rows.select({ table }));
      this.indexedRevisions[table] = revision;
    }
  }
}

export function getWorkspaceSearch(engine) {
  if (!searchesByEngine.has(engine)) {
    searchesByEngine.set(engine, new WorkspaceSearch(engine));
  }
  return searchesByEngine.get(engine);
}
