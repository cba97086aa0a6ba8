import { listCoveredItemIds } from '@brimful/rules';
import { useMemo, useState } from 'react';
import { useItemSearch, useRowReader, useRows } from '../../store/index.js';
import {
  selectAddedItemIds,
  selectItemIdsByFilter,
  selectSortedItems,
} from '../../store/selectors/counts.js';

const NO_IDS = new Set();

// `itemIds` is fixed until the view changes, so that counting a row never moves
// it or removes it.
const DEFAULT_VIEW = {
  searchText: '',
  filter: 'all',
  itemIds: NO_IDS,
  pinnedItem: null,
  scannedPackSize: 1,
};

/** Chooses the items that the sheet lists: by search, by filter, or with one pinned first. */
export function useSheetItems(take) {
  const rows = useRowReader();
  const [view, setView] = useState(DEFAULT_VIEW);
  const { searchText, filter, itemIds, pinnedItem } = view;
  const isSearching = searchText.trim() !== '';

  const coveredIdList = useRows(listCoveredItemIds, take);
  const coveredIds = useMemo(() => new Set(coveredIdList), [coveredIdList]);
  const addedIds = useRows(selectAddedItemIds, take, coveredIds);
  const sheetIds = useMemo(
    () => new Set([...coveredIds, ...addedIds]),
    [coveredIds, addedIds],
  );
  const sheetItems = useRows(selectSortedItems, sheetIds);

  const sheetMatches = useItemSearch(searchText, { ids: itemIds });
  const isSearchingCatalogue =
    isSearching &&
    take.status === 'open' &&
    (take.kind === 'spot' || sheetMatches.length === 0);
  const catalogueMatches = useItemSearch(
    isSearchingCatalogue ? searchText : '',
  );

  const items = useMemo(() => {
    if (isSearching) {
      return Array.from(new Set([...catalogueMatches, ...sheetMatches]));
    }
    const filteredItems =
      filter === 'all'
        ? sheetItems
        : sheetItems.filter(({ id }) => itemIds.has(id));
    return pinnedItem
      ? [pinnedItem, ...filteredItems.filter(({ id }) => id !== pinnedItem.id)]
      : filteredItems;
  }, [
    catalogueMatches,
    filter,
    isSearching,
    itemIds,
    pinnedItem,
    sheetItems,
    sheetMatches,
  ]);

  /** The filter outlasts a search or a pinned item. A search covers the whole sheet. */
  function showView(fields) {
    const nextView = { ...DEFAULT_VIEW, filter, ...fields };
    const isFiltered =
      nextView.filter !== 'all' && nextView.searchText.trim() === '';
    const nextItemIds = isFiltered
      ? new Set(selectItemIdsByFilter(rows, take, coveredIds)[nextView.filter])
      : sheetIds;
    setView({ ...nextView, itemIds: nextItemIds });
  }

  return {
    items,
    coveredIds,
    searchText,
    filter,
    isSearching,
    isSearchingCatalogue,
    view,
    setSearchText: text => showView({ searchText: text }),
    setFilter: name => showView({ filter: name }),
    pinItem: (item, scannedPackSize = 1) =>
      showView({ pinnedItem: item, scannedPackSize }),
  };
}
