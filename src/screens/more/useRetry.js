import { showToast } from '../../components/index.js';
import { useQueueActions, useSyncStatus } from '../../store/index.js';

/** Returns `retrySending(changeId?)`. Offline, where nothing is attempted, it says so. */
export function useRetry() {
  const { retryNow } = useQueueActions();
  const isOffline = useSyncStatus(status => status.isOffline);
  return function retrySending(changeId) {
    retryNow(changeId);
    if (isOffline) {
      showToast('Still no signal', {
        tone: 'neutral',
        detail: 'Your changes will be sent as soon as it returns.',
      });
    }
  };
}
