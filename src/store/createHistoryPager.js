import { getFeedTime } from '@brimful/rules';
import { createStore } from 'zustand/vanilla';

/** A zustand store of the pages that the server has sent for one feed query. */
export function createHistoryPager(fetchHistory, query) {
  return createStore((set, get) => ({
    rows: [],
    after: undefined,
    hasMore: true,
    isLoading: false,
    error: null,

    /**
     * Loads one page or, given `oldestShownTime`, pages until a row is older
     * than that: the first pages repeat rows that the phone already holds.
     */
    async loadPages(oldestShownTime) {
      if (get().isLoading || !get().hasMore) {
        return;
      }
      set({ isLoading: true, error: null });
      try {
        let lastRow;
        do {
          const { rows, next } = await fetchHistory({
            ...query,
            after: get().after,
          });
          lastRow = rows[rows.length - 1];
          set({
            rows: get().rows.concat(rows),
            after: next,
            hasMore: next !== null,
          });
        } while (
          get().hasMore &&
          oldestShownTime &&
          getFeedTime(query.feed, lastRow) >= oldestShownTime
        );
      } catch (error) {
        set({ error: error.detail ?? 'Older entries could not be loaded.' });
      }
      set({ isLoading: false });
    },
  }));
}
