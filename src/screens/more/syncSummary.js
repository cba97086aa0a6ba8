import {
  AlertIcon,
  OfflineIcon,
  SyncedIcon,
  UnsentIcon,
} from '../../theme/icons.js';
import { formatCount } from '../../utils/formatText.js';

/** Returns `{ label, icon, tone, count }` for the most pressing part of a SyncStatus. */
export function summarizeSync({
  queueCount,
  failedCount,
  refusedCount,
  isOffline,
  error,
}) {
  const count = queueCount + refusedCount;
  if (refusedCount > 0) {
    return {
      count,
      label: `${formatCount(refusedCount, 'change')} not saved`,
      icon: AlertIcon,
      tone: 'danger',
    };
  }
  if (failedCount > 0) {
    return {
      count,
      label: `${formatCount(failedCount, 'change')} failed to send`,
      icon: AlertIcon,
      tone: 'danger',
    };
  }
  if (queueCount > 0) {
    return {
      count,
      label: `${formatCount(queueCount, 'change')} to send`,
      icon: isOffline ? OfflineIcon : UnsentIcon,
      tone: 'warning',
    };
  }
  if (isOffline || error) {
    return {
      count,
      label: isOffline ? 'No signal' : 'Can’t reach the office',
      icon: OfflineIcon,
      tone: 'neutral',
    };
  }
  return {
    count,
    label: 'All changes sent',
    icon: SyncedIcon,
    tone: 'success',
  };
}
