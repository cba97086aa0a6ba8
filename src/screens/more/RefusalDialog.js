import { useCallback, useState } from 'react';
import { Dialog, Notice, Text, hideToast } from '../../components/index.js';
import { useRefusalListener } from '../../store/index.js';

const MAX_SHOWN_COUNT = 3;

/** Tells the user at once, on any screen, that the server refused a change. */
export function RefusalDialog() {
  const [refusals, setRefusals] = useState([]);
  useRefusalListener(
    useCallback(newRefusals => {
      // The toast may still be announcing the refused change as saved.
      hideToast();
      setRefusals(shown => [...shown, ...newRefusals]);
    }, []),
  );
  const hiddenCount = refusals.length - MAX_SHOWN_COUNT;
  return (
    <Dialog
      visible={refusals.length > 0}
      title="Not saved"
      cancelLabel="OK"
      onClose={() => setRefusals([])}
    >
      {refusals
        .slice(0, MAX_SHOWN_COUNT)
        .map(({ id, problem, description }) => (
          <Notice
            key={id}
            tone="danger"
            title={problem.detail}
            message={description}
          />
        ))}
      {hiddenCount > 0 && (
        <Text variant="bodyStrong">{`And ${hiddenCount} more.`}</Text>
      )}
      <Text muted>
        {refusals.length === 1 ? 'This has' : 'These have'} been undone on your
        phone. The details stay in More until you dismiss them.
      </Text>
    </Dialog>
  );
}
