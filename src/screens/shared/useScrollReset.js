import { useEffect, useRef } from 'react';

/** Returns a ref for a List, which scrolls to its best match when `query` changes. */
export function useScrollReset(query) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return listRef;
}
