import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useRows } from '../../store/index.js';

const selectNothing = () => undefined;

function useRowsWhile(shouldSelect, selector, args) {
  const [lastValue, setLastValue] = useState();
  const isActive = shouldSelect(lastValue);
  const value = useRows(isActive ? selector : selectNothing, ...args);
  if (isActive && value !== lastValue) {
    setLastValue(value);
  }
  return isActive ? value : lastValue;
}

/**
 * useRows for a `selector` that reads thousands of rows. It keeps its last value
 * while the screen is out of focus, so that saves on other screens do not run it.
 */
export function useRowsWhileFocused(selector, ...args) {
  const isFocused = useIsFocused();
  const shouldSelect = lastValue => isFocused || lastValue === undefined;
  return useRowsWhile(shouldSelect, selector, args);
}

/** As useRowsWhileFocused, but it returns undefined until the screen has painted. */
export function useDeferredRows(selector, ...args) {
  const isActive = useDeferredValue(useIsFocused(), false);
  return useRowsWhile(() => isActive, selector, args);
}
