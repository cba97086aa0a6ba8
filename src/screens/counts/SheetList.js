import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, Notice, StepperRowHeader } from '../../components/index.js';
import { spacing } from '../../theme/tokens.js';
import { CountRow } from './CountRow.js';
import { getSheetEmptyState } from './sheetEmptyStates.js';

// In screen heights. Rows are costly, so a long sheet mounts about as many as a short one.
const WINDOW_SIZE = 5;
const INITIAL_ROW_COUNT = 6;

/** `sheet` is from useSheetItems and `focus` from useSheetFocus. A search hides `header`. */
export function SheetList({ take, sheet, focus, header }) {
  const { items, view } = sheet;
  const { pinnedItem } = view;
  const { pinnedInputRef, restoreSearchFocus } = focus;
  const listRef = useRef(null);
  const headerHeightRef = useRef(0);

  useEffect(() => {
    const offset = view.pinnedItem ? spacing.md + headerHeightRef.current : 0;
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [view]);

  function handleHeaderLayout(event) {
    headerHeightRef.current = event.nativeEvent.layout.height;
  }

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
          {!sheet.isSearching && (
            <View style={styles.header} onLayout={handleHeaderLayout}>
              {header}
            </View>
          )}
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

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
