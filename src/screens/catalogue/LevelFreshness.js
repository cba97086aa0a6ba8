import { Text } from '../../components/index.js';
import { useCompany, useGetNow, useSyncStatus } from '../../store/index.js';
import { formatDateTime } from '../../utils/formatTime.js';

/** Says when the levels on screen were last confirmed by the server. */
export function LevelFreshness() {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const lastPullAt = useSyncStatus(status => status.lastPullAt);
  const isOffline = useSyncStatus(status => status.isOffline);
  if (!lastPullAt) {
    return null;
  }
  return (
    <Text variant="caption" muted tone={isOffline ? 'warning' : undefined}>
      {`Levels last synced: ${formatDateTime(lastPullAt, timeZone, getNow())}`}
    </Text>
  );
}
