import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEngine } from './WorkspaceProvider.js';

/**
 * Returns the SyncStatus (see src/sync/Workspace.js), or the part of it that
 * `selector` picks, which renders less often.
 */
export function useSyncStatus(selector = status => status) {
  return useStore(
    useEngine().store,
    useShallow(state => selector(state.status)),
  );
}

/** For pull to refresh, and for "Try again" when loading has failed. */
export function useRefresh() {
  const engine = useEngine();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await engine.refresh().finally(() => setIsRefreshing(false));
  }, [engine]);
  return { isRefreshing, refresh };
}
