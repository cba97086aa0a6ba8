import { createItemSearch } from '../utils/search/itemSearch.js';
import { sortByName } from '../utils/search/sortByName.js';
import { createToolSearch } from '../utils/search/toolSearch.js';

const searchesByEngine = new WeakMap();

/** One workspace's search indexes. Each is brought up to date when it is read. */
class WorkspaceSearch {
  itemIndex = createItemSearch();
  toolIndex = createToolSearch();
  indexedRevisions = {};
  sortedItems = null;

  constructor(engine) {
    this.engine = engine;
  }

  getItemIndex() {
    this.readIfChanged('items', items => {
      this.itemIndex.setRecords(items);
      this.sortedItems = null;
    });
    this.readIfChanged('itemBarcodes', links =>
      this.itemIndex.setLinkedBarcodes(links),
    );
    return this.itemIndex;
  }

  getToolIndex() {
    this.readIfChanged('tools', tools => this.toolIndex.setRecords(tools));
    return this.toolIndex;
  }

  /** Returns every active item, ordered by name. */
  listActiveItems() {
    const { records } = this.getItemIndex();
    this.sortedItems ??= sortByName(records.filter(item => item?.active));
    return this.sortedItems;
  }

  /** Builds and maintains the item index in the background. Returns a function that stops it. */
  startIndexing(delayMs) {
    const { clock, store, decodeNextChunk } = this.engine;
    let cancelTimer;
    const runSlice = () => {
      if (decodeNextChunk('items')) {
        cancelTimer = clock.setTimer(runSlice, 0);
      } else {
        this.getItemIndex();
      }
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
      this.toolIndex.dispose();
    };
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
