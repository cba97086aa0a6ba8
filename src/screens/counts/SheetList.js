import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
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
  const { pinnedItem, scannedPackSize } = view;
  const { registerInput, focusInput, prepareNextScan } = focus;
  const listRef = useRef(null);
  const headerHeightRef = useRef(0);

  useEffect(() => {
    const offset = view.pinnedItem ? spacing.md + headerHeightRef.current : 0;
    listRef.current.scrollToOffset({ offset, animated: false });
  }, [view]);

  function handleHeaderLayout(event) {
    headerHeightRef.current = event.nativeEvent.layout.height;
  }

  // Read through a ref, so that pinning one row does not redraw the others.
  const itemsRef = useRef(items);
  useEffect(() => {
    itemsRef.current = items;
  }, [items]);
  const focusNextRow = useCallback(
    item => {
      const index = itemsRef.current.indexOf(item) + 1;
      focusInput(itemsRef.current[index].id);
      listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
    },
    [focusInput],
  );

  const lastItem = items.at(-1);
  const renderRow = useCallback(
    ({ item }) => {
      const isPinned = item === pinnedItem;
      const hasNextRow = !isPinned && item !== lastItem;
      return (
        <CountRow
          take={take}
          item={item}
          highlighted={isPinned}
          scannedPackSize={isPinned ? scannedPackSize : 1}
          registerInput={registerInput}
          onNext={hasNextRow ? focusNextRow : undefined}
          onDone={isPinned ? prepareNextScan : Keyboard.dismiss}
        />
      );
    },
    [
      take,
      lastItem,
      pinnedItem,
      scannedPackSize,
      registerInput,
      focusNextRow,
      prepareNextScan,
    ],
  );

  const hasItems = items.length > 0;
  const showsUnlistedItems =
    hasItems && sheet.isSearchingCatalogue && take.kind === 'full';
  return (
    <List
      hasInputs
      ref={listRef}
      data={items}
      renderItem={renderRow}
      windowSize={WINDOW_SIZE}
      initialNumToRender={INITIAL_ROW_COUNT}
      onScrollToIndexFailed={Keyboard.dismiss}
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
