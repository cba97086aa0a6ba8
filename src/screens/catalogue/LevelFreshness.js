import { Text } from '../../components/index.js';
import { useCompany, useGetNow, useSyncStatus } from '../../store/index.js';
import { formatDateTime } from '../../utils/formatTime.js';

/** When the server last confirmed the levels on screen. It replaces a List's offline line. */
export function LevelFreshness() {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const lastPullAt = useSyncStatus(status => status.lastPullAt);
  const isOffline = useSyncStatus(status => status.isOffline);
  if (!lastPullAt) {
    return null;
  }
  const message = `Last updated: ${formatDateTime(lastPullAt, timeZone, getNow())}`;
  return (
    <Text variant="caption" muted tone={isOffline ? 'warning' : undefined}>
      {isOffline ? `No signal. ${message}` : message}
    </Text>
  );
}
