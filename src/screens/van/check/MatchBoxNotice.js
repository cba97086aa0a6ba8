import { useState } from 'react';
import { Dialog, ListRow, Notice } from '../../../components/index.js';
import { useRows, useSave } from '../../../store/index.js';
import { selectUnmatchedLines } from '../../../store/selectors/vanChecks.js';
import { formatCount } from '../../../utils/formatText.js';
import { formatItemQuantity } from '../formatBoxQuantity.js';

function MatchBoxDialog({ checkId, lines, onClose }) {
  const { save, isSaving, problem } = useSave();

  async function handleConfirm() {
    const { isSaved } = await save('matchBoxToCheck', { id: checkId });
    if (isSaved) {
      onClose();
    }
  }

  return (
    <Dialog
      flush
      title="Correct box to match?"
      message="Anything used or loaded since the check still counts."
      error={problem?.detail}
      confirm={{ label: 'Correct box', busy: isSaving, onPress: handleConfirm }}
      onClose={onClose}
    >
      {lines.map(({ item, inBox, present }) => (
        <ListRow
          key={item.id}
          title={item.name}
          subtitle={`Box said ${formatItemQuantity(item, inBox)}, check found ${formatItemQuantity(item, present)}`}
        />
      ))}
    </Dialog>
  );
}

/** Offers "Correct box to match" when `check` differs from the box. */
export function MatchBoxNotice({ check }) {
  const lines = useRows(selectUnmatchedLines, check);
  const [isConfirming, setIsConfirming] = useState(false);

  if (check.matchedAt) {
    return (
      <Notice
        tone="success"
        message="The box was corrected to match this check."
      />
    );
  }
  if (lines.length === 0) {
    return null;
  }
  return (
    <>
      <Notice
        title={`${formatCount(lines.length, 'item differs', 'items differ')} from the box`}
        message="Correct the box so that the right parts are reordered and loaded."
        action={{
          label: 'Correct box to match',
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <MatchBoxDialog
          checkId={check.id}
          lines={lines}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
