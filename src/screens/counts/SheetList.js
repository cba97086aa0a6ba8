import { useCallback, useEffect, useRef } from 'react';
import { List, Notice, StepperRowHeader } from '../../components/index.js';
import { CountRow } from './CountRow.js';
import { getSheetEmptyState } from './sheetEmptyStates.js';

// In screen heights. Rows are costly, so a long sheet mounts about as many as a short one.
const WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 6;

/** `sheet` is from useSheetItems and `focus` from useSheetFocus. A search hides `header`. */
export function SheetList({ take, sheet, focus, header }) {
  const { items, pinnedItem } = sheet;
  const { pinnedInputRef, restoreSearchFocus } = focus;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [sheet.view]);

  const renderRow = useCallback(
    ({ item }) =>
      item === pinnedItem ? (
        <CountRow
          highlighted
          take={take}
          item={item}
          inputRef={pinnedInputRef}
          onSubmit={restoreSearchFocus}
        />
      ) : (
        <CountRow take={take} item={item} />
      ),
    [take, pinnedItem, pinnedInputRef, restoreSearchFocus],
  );

  const hasItems = items.length > 0;
  const showsUnlistedItems =
    hasItems && sheet.isSearchingCatalogue && take.kind === 'full';
  return (
    <List
      ref={listRef}
      data={items}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      initialNumToRender={INITIAL_ROW_COUNT}
      empty={getSheetEmptyState(take, sheet)}
      header={
        <>
          {!sheet.isSearching && header}
          {showsUnlistedItems && (
            <Notice
              title="Not on this sheet"
              message="Found some here? Enter a count to add the item."
            />
          )}
          {hasItems && <StepperRowHeader quantityLabel="Counted" />}
        </>
      }
    />
  );
}
