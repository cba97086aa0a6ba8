import { useState } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  CardHeader,
  Tag,
  Text,
} from '../../components/index.js';
import { useCompany, useQueueActions } from '../../store/index.js';
import { formatDateTime } from '../../utils/formatTime.js';
import { DiscardChangeDialog } from './DiscardChangeDialog.js';
import { useRetry } from './useRetry.js';

const STATUS_TAGS = {
  pending: { label: 'Waiting', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
  unreadable: { label: 'Damaged', tone: 'danger' },
  refused: { label: 'Not saved', tone: 'danger' },
};

function ChangeActions({ change }) {
  const { dismissRefusal } = useQueueActions();
  const retrySending = useRetry();
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (change.status === 'refused') {
    return (
      <Button
        compact
        variant="outlined"
        label="Dismiss"
        onPress={() => dismissRefusal(change.id)}
      />
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          compact
          variant="destructiveOutlined"
          label="Discard"
          onPress={() => setIsDiscarding(true)}
        />
        {change.status === 'failed' && (
          <Button
            compact
            label="Retry"
            onPress={() => retrySending(change.id)}
          />
        )}
      </ButtonRow>
      {isDiscarding && (
        <DiscardChangeDialog
          change={change}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}

/** A change that is waiting, failed, unreadable or refused. */
export function ChangeCard({ change }) {
  const { timeZone } = useCompany();
  const { description, createdAt, status, lastError } = change;
  const isPending = status === 'pending';
  return (
    <Card actions={!isPending && <ChangeActions change={change} />}>
      <CardHeader
        title={description}
        subtitle={createdAt && formatDateTime(createdAt, timeZone)}
        accessory={<Tag {...STATUS_TAGS[status]} />}
      />
      {lastError && (
        <Text tone={isPending ? 'neutral' : 'danger'}>{lastError}</Text>
      )}
    </Card>
  );
}
