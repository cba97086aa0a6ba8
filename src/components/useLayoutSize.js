import { useCallback, useState } from 'react';

/** Returns a view's size, zero until measured, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback(event => {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }, []);
  return [size, handleLayout];
}
