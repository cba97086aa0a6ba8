import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useRows } from '../../store/index.js';

const selectNothing = () => undefined;

/**
 * useRows for a `selector` that reads thousands of rows. It returns undefined
 * until the screen has painted, and keeps its last value while the screen is
 * out of focus, so that saves on other screens do not run it.
 */
export function useDeferredRows(selector, ...args) {
  const isActive = useDeferredValue(useIsFocused(), false);
  const value = useRows(isActive ? selector : selectNothing, ...args);
  const [lastValue, setLastValue] = useState(value);
  if (isActive && value !== lastValue) {
    setLastValue(value);
  }
  return lastValue;
}
