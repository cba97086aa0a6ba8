import {
  HISTORY_FEEDS,
  getFeedTime,
  getRowKey,
  selectFeedRows,
  sortFeedRows,
} from '@brimful/rules';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useEngine } from './WorkspaceProvider.js';
import { createHistoryPager } from './createHistoryPager.js';
import { useRows } from './useRows.js';
import { useSyncStatus } from './useSyncStatus.js';

const SEARCH_DEBOUNCE_MS = 300;

function selectLocalRows(rows, feed, id, search, filterId) {
  return selectFeedRows(rows, { feed, id, search, filterId });
}

/** The phone's copy of a row wins, as it includes unsent changes. */
function mergeRows(feed, serverRows, localRows) {
  const { table } = HISTORY_FEEDS[feed];
  const rowsByKey = new Map(
    serverRows.concat(localRows).map(row => [getRowKey(table, row), row]),
  );
  return sortFeedRows(feed, Array.from(rowsByKey.values()));
}

/**
 * A feed in HISTORY_FEEDS, newest first: the phone's rows at once, merged with
 * the server's as they arrive. Call `loadMore` at the end of the list, and to
 * try again after an `error`. While `isOffline`, older rows are unavailable.
 */
export function useHistoryFeed({ feed, id, search = '', filterId }) {
  const engine = useEngine();
  const isOffline = useSyncStatus(status => status.isOffline);
  const localRows = useRows(selectLocalRows, feed, id, search, filterId);
  const pager = useMemo(
    () =>
      createHistoryPager(engine.fetchHistory, { feed, id, search, filterId }),
    [engine, feed, id, search, filterId],
  );
  const {
    rows: serverRows,
    hasMore,
    isLoading,
    error,
    loadPages,
  } = useStore(pager);
  const rows = useMemo(
    () => mergeRows(feed, serverRows, localRows),
    [feed, serverRows, localRows],
  );

  const needsFirstPage = !isOffline && serverRows.length === 0;
  useEffect(() => {
    if (needsFirstPage && search) {
      return engine.clock.setTimer(() => loadPages(), SEARCH_DEBOUNCE_MS);
    }
    if (needsFirstPage) {
      loadPages();
    }
  }, [engine, loadPages, needsFirstPage, search]);

  const oldestShownTime =
    rows.length > 0 ? getFeedTime(feed, rows[rows.length - 1]) : null;
  const loadMore = useCallback(async () => {
    if (!isOffline) {
      await loadPages(oldestShownTime);
    }
  }, [isOffline, loadPages, oldestShownTime]);

  return {
    rows,
    hasMore,
    isLoading: isLoading || (needsFirstPage && hasMore && !error),
    isOffline,
    error,
    loadMore,
  };
}
