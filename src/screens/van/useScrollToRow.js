import { useCallback, useEffect, useRef, useState } from 'react';

// Leaves a new row or error message time to be laid out.
const LAYOUT_DELAY_MS = 100;
const MAX_ATTEMPT_COUNT = 20;

/** Returns `[listProps, scrollToRow(index)]`. Spread `listProps` on a List. */
export function useScrollToRow(rowCount) {
  const ref = useRef(null);
  const [target, setTarget] = useState(null);
  const scrollToRow = useCallback(
    index => setTarget({ index, attemptCount: 1 }),
    [],
  );

  useEffect(() => {
    if (!target) {
      return;
    }
    const timer = setTimeout(() => {
      setTarget(null);
      if (target.index < rowCount) {
        ref.current?.scrollToIndex({ index: target.index, viewPosition: 0.5 });
      }
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [target, rowCount]);

  // An unmeasured row has no offset. Scrolling towards it measures more rows.
  function handleScrollToIndexFailed({ index, averageItemLength }) {
    ref.current.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    if (target.attemptCount < MAX_ATTEMPT_COUNT) {
      setTarget({ index, attemptCount: target.attemptCount + 1 });
    }
  }

  return [
    { ref, onScrollToIndexFailed: handleScrollToIndexFailed },
    scrollToRow,
  ];
}
