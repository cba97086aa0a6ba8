import { listCoveredItemIds } from '@brimful/rules';
import { useMemo, useState } from 'react';
import { useItemSearch, useRows } from '../../store/index.js';
import {
  selectAddedItemIds,
  selectSortedItems,
} from '../../store/selectors/counts.js';

const NO_IDS = new Set();

// `itemIds` is fixed when a search or filter is chosen, so that counting a row
// never moves it or removes it.
const DEFAULT_VIEW = {
  searchText: '',
  filter: 'all',
  itemIds: NO_IDS,
  pinnedItem: null,
};

/** Chooses the items that the sheet lists: by search, by filter, or with one pinned first. */
export function useSheetItems(take) {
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
    if (pinnedItem) {
      return [
        pinnedItem,
        ...sheetItems.filter(({ id }) => id !== pinnedItem.id),
      ];
    }
    return filter === 'all'
      ? sheetItems
      : sheetItems.filter(({ id }) => itemIds.has(id));
  }, [
    catalogueMatches,
    filter,
    isSearching,
    itemIds,
    pinnedItem,
    sheetItems,
    sheetMatches,
  ]);

  const showView = fields => setView({ ...DEFAULT_VIEW, ...fields });
  return {
    items,
    coveredIds,
    searchText,
    filter,
    isSearching,
    isSearchingCatalogue,
    view,
    setSearchText: text => showView({ searchText: text, itemIds: sheetIds }),
    setFilter: (name, ids) => showView({ filter: name, itemIds: new Set(ids) }),
    pinItem: item => showView({ pinnedItem: item }),
  };
}
