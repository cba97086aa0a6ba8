import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

// A field cannot take the focus until the scanner or picker has been dismissed.
const FOCUS_DELAY_MS = 200;

/** Moves the focus among the search field and the rows' quantity fields. */
export function useSheetFocus() {
  const searchInputRef = useRef(null);
  const [inputsByItemId] = useState(() => new Map());
  const [request, setRequest] = useState(null);

  const registerInput = useCallback(
    (itemId, input) => {
      if (input) {
        inputsByItemId.set(itemId, input);
      } else {
        inputsByItemId.delete(itemId);
      }
    },
    [inputsByItemId],
  );
  const focusInput = useCallback(
    itemId => {
      const input = inputsByItemId.get(itemId);
      if (input) {
        input.focus();
      } else {
        // Its row is not mounted, and its digits must not join the previous count.
        Keyboard.dismiss();
      }
    },
    [inputsByItemId],
  );

  useEffect(() => {
    if (request) {
      const timerId = setTimeout(focusInput, FOCUS_DELAY_MS, request.itemId);
      return () => clearTimeout(timerId);
    }
  }, [focusInput, request]);

  // A keyboard-wedge scanner types its next code into whichever field has the focus.
  const returnsToSearch = request?.scanSource === 'keyboard';
  const prepareNextScan = useCallback(() => {
    if (returnsToSearch) {
      searchInputRef.current.focus();
    } else {
      Keyboard.dismiss();
    }
  }, [returnsToSearch]);

  return {
    searchInputRef,
    registerInput,
    focusInput,
    prepareNextScan,
    scheduleFocus: (itemId, scanSource) => setRequest({ itemId, scanSource }),
  };
}
