import { useState } from 'react';
import { Dialog, Notice, Text } from '../../components/index.js';
import { useQueueActions } from '../../store/index.js';
import { formatCount } from '../../utils/formatText.js';

export function DiscardChangeDialog({ change, onClose }) {
  const { listDependants, discardChange } = useQueueActions();
  const [error, setError] = useState(null);
  const dependants = listDependants(change.id);

  async function handleDiscard() {
    const { problem } = await discardChange(change.id);
    if (problem) {
      setError(problem.detail);
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      title="Discard this change?"
      error={error}
      cancelLabel="Keep it"
      confirm={{
        label: 'Discard',
        variant: 'destructive',
        onPress: handleDiscard,
      }}
      onClose={onClose}
    >
      <Text variant="bodyStrong">{change.description}</Text>
      <Text>
        It may already have been saved. If so it will show again, so check
        before you enter it a second time.
      </Text>
      {dependants.length > 0 && (
        <Notice
          tone="warning"
          title={`This also discards ${formatCount(dependants.length, 'later change')}`}
          message={dependants
            .map(dependant => dependant.description)
            .join('\n')}
        />
      )}
    </Dialog>
  );
}
