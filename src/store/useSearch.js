import { useEffect } from 'react';
import { sortByName } from '../utils/search/sortByName.js';
import { getWorkspaceSearch } from './WorkspaceSearch.js';
import { useEngine } from './WorkspaceProvider.js';
import { useRows } from './useRows.js';

// Leaves the first screen time to paint.
const INDEXING_DELAY_MS = 500;

const isActive = item => item.active;

/** Makes useRows recompute when one of `tables` changes, without decoding a row. */
function trackTables(rows, tables) {
  tables.forEach(table => rows.get(table, null));
}

function selectItemResults(rows, search, text, ids, limit) {
  if (text.trim() === '') {
    return [];
  }
  trackTables(rows, ['items', 'itemBarcodes']);
  const options = ids
    ? { ids: new Set(ids), limit: limit ?? Infinity }
    : { filter: isActive, limit };
  return search.getItemIndex().search(text, options);
}

function selectToolResults(rows, search, text) {
  trackTables(rows, ['tools']);
  return search.getToolIndex().search(text, { limit: Infinity });
}

function selectItemList(rows, search, text, ids) {
  if (text.trim() !== '') {
    return selectItemResults(rows, search, text, ids);
  }
  if (ids) {
    return sortByName(
      Array.from(ids, id => rows.get('items', id)).filter(Boolean),
    );
  }
  trackTables(rows, ['items']);
  return search.listActiveItems();
}

function useWorkspaceSearch() {
  return getWorkspaceSearch(useEngine());
}

/** Keeps the item index ready while the caller is mounted. */
export function useSearchIndexing() {
  const search = useWorkspaceSearch();
  useEffect(() => search.startIndexing(INDEXING_DELAY_MS), [search]);
}

/**
 * Returns the items that match `text`, best first; none for blank text. Given
 * `ids` (a memoised Set or array), it returns every match among them, retired
 * or not. Otherwise it returns the best 100 active items.
 */
export function useItemSearch(text, { ids, limit } = {}) {
  return useRows(selectItemResults, useWorkspaceSearch(), text, ids, limit);
}

/** As useItemSearch, but blank text lists all of the items by name. */
export function useItemList(text, { ids } = {}) {
  return useRows(selectItemList, useWorkspaceSearch(), text, ids);
}

/** Returns every tool that matches `text`, best first; none for blank text. */
export function useToolSearch(text) {
  return useRows(selectToolResults, useWorkspaceSearch(), text);
}
