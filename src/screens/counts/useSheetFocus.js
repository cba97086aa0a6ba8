import { useCallback, useEffect, useRef, useState } from 'react';

// A field cannot take the focus until the scanner or picker has been dismissed.
const FOCUS_DELAY_MS = 200;

/** Moves the focus between the search field and the pinned row's quantity field. */
export function useSheetFocus() {
  const searchInputRef = useRef(null);
  const pinnedInputRef = useRef(null);
  const returnsToSearchRef = useRef(false);
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (requestCount > 0) {
      const timerId = setTimeout(
        () => pinnedInputRef.current?.focus(),
        FOCUS_DELAY_MS,
      );
      return () => clearTimeout(timerId);
    }
  }, [requestCount]);

  function focusPinnedInput(scanSource) {
    returnsToSearchRef.current = scanSource === 'keyboard';
    setRequestCount(count => count + 1);
  }

  // A keyboard-wedge scanner types its next code into whichever field has the focus.
  const restoreSearchFocus = useCallback(() => {
    if (returnsToSearchRef.current) {
      searchInputRef.current.focus();
    }
  }, []);

  return {
    searchInputRef,
    pinnedInputRef,
    focusPinnedInput,
    restoreSearchFocus,
  };
}
