import { useCallback, useRef } from 'react';

/** Returns `[listProps, scrollToRow(index)]`. Spread `listProps` on a List. */
export function useScrollToRow() {
  const ref = useRef(null);
  const scrollToRow = useCallback(
    index => ref.current?.scrollToIndex({ index, viewPosition: 0.5 }),
    [],
  );

  // A row that has never been laid out has no offset, so it is estimated.
  function handleScrollToIndexFailed({ index, averageItemLength }) {
    ref.current.scrollToOffset({ offset: index * averageItemLength });
  }

  return [
    { ref, onScrollToIndexFailed: handleScrollToIndexFailed },
    scrollToRow,
  ];
}
