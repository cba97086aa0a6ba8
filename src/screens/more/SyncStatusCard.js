import { Button, Card, ListRow } from '../../components/index.js';
import { useCompany, useSyncStatus } from '../../store/index.js';
import { SyncIcon } from '../../theme/icons.js';
import { formatDateTime } from '../../utils/formatTime.js';
import { summarizeSync } from './syncSummary.js';
import { useRetry } from './useRetry.js';

export function SyncStatusCard() {
  const status = useSyncStatus();
  const { timeZone } = useCompany();
  const retrySending = useRetry();
  const { label, icon, tone } = summarizeSync(status);
  const { queueCount, isOffline, isSending, lastPullAt } = status;
  const details = [
    isOffline && queueCount > 0 && 'Safe on this phone until signal returns.',
    lastPullAt && `Last updated: ${formatDateTime(lastPullAt, timeZone)}`,
  ];
  const retryButton = (
    <Button
      compact
      variant="outlined"
      icon={SyncIcon}
      label="Retry now"
      busy={isSending}
      onPress={() => retrySending()}
    />
  );
  return (
    <Card flush actions={queueCount > 0 && retryButton}>
      <ListRow
        icon={icon}
        tone={tone}
        title={label}
        subtitle={details.filter(Boolean).join('\n')}
      />
    </Card>
  );
}
