import { useEffect, useState } from 'react';
import { sortByName } from '../utils/search/sortByName.js';
import { getWorkspaceSearch } from './WorkspaceSearch.js';
import { useEngine } from './WorkspaceProvider.js';
import { useRows } from './useRows.js';

// Leaves the first screen time to paint.
const INDEXING_DELAY_MS = 500;
const PAGE_LENGTH = 100;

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

function selectItemsByIds(rows, ids) {
  return Array.from(ids, id => rows.get('items', id)).filter(Boolean);
}

function selectSubsetResults(rows, search, text, ids) {
  if (text.trim() === '') {
    return [];
  }
  trackTables(rows, ['itemBarcodes']);
  return search
    .getSubsetIndex(selectItemsByIds(rows, ids))
    .search(text, { limit: Infinity });
}

function selectItemList(rows, search, text, ids, limit) {
  if (text.trim() !== '') {
    return ids
      ? selectSubsetResults(rows, search, text, ids)
      : selectItemResults(rows, search, text);
  }
  trackTables(rows, ['items']);
  return ids
    ? sortByName(selectItemsByIds(rows, ids))
    : search.listActiveItems(limit);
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

/**
 * As useItemSearch with `ids`, for a few hundred items such as a van's. It
 * indexes only those, so it never waits for the whole catalogue to be indexed.
 */
export function useItemSubsetSearch(text, ids) {
  return useRows(selectSubsetResults, useWorkspaceSearch(), text, ids);
}

/**
 * Returns `{ items, loadMore }`: the matches for `text` in the catalogue or
 * among `ids`, or for blank text the items by name. Call `loadMore` at the end
 * of the list.
 */
export function useItemList(text, { ids } = {}) {
  const [limit, setLimit] = useState(PAGE_LENGTH);
  const items = useRows(selectItemList, useWorkspaceSearch(), text, ids, limit);
  return { items, loadMore: () => setLimit(items.length + PAGE_LENGTH) };
}

/** Returns every tool that matches `text`, best first; none for blank text. */
export function useToolSearch(text) {
  return useRows(selectToolResults, useWorkspaceSearch(), text);
}
