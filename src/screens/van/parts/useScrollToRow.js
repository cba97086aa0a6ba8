import { useEffect, useRef, useState } from 'react';

// Leaves a new row or error message time to be laid out.
const LAYOUT_DELAY_MS = 100;

/** Returns `[listProps, scrollToRow(index)]`. Spread `listProps` on a List. */
export function useScrollToRow(rowCount) {
  const ref = useRef(null);
  const [targetIndex, setTargetIndex] = useState(null);

  useEffect(() => {
    if (targetIndex === null) {
      return;
    }
    const timer = setTimeout(() => {
      setTargetIndex(null);
      if (targetIndex < rowCount) {
        ref.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5 });
      }
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [targetIndex, rowCount]);

  // A row that has never been laid out has no offset, so it is estimated.
  function handleScrollToIndexFailed({ index, averageItemLength }) {
    ref.current.scrollToOffset({ offset: index * averageItemLength });
  }

  return [
    { ref, onScrollToIndexFailed: handleScrollToIndexFailed },
    setTargetIndex,
  ];
}
