import { describeItemQuantity } from '@brimful/rules';
import { Dialog, Text, showToast } from '../../../components/index.js';
import { useSave } from '../../../store/index.js';
import { formatCount } from '../../../utils/formatText.js';
import { LinePreview } from '../LinePreview.js';

const PREVIEW_LINE_COUNT = 5;

function describeLine({ item, quantity, van }) {
  return `${describeItemQuantity(item, quantity)} for ${van.reg}`;
}

function toChange({ entry, quantity }) {
  return {
    command: 'markReorderOrdered',
    args: { id: entry.id, status: 'ordered', qtyOrdered: quantity },
  };
}

export function MarkOrderedDialog({ lines, onSaved, onClose }) {
  const { saveAll, isSaving, problem } = useSave();
  const lineCountText = formatCount(lines.length, 'line');

  async function handleConfirm() {
    const { isSaved } = await saveAll(lines.map(toChange));
    if (isSaved) {
      onSaved();
      onClose();
      showToast(`${lineCountText} marked as ordered`);
    }
  }

  return (
    <Dialog
      title={`Mark ${lineCountText} as ordered?`}
      error={problem && `Nothing was marked. ${problem.detail}`}
      confirm={{
        label: 'Mark ordered',
        busy: isSaving,
        onPress: handleConfirm,
      }}
      onClose={onClose}
    >
      <LinePreview
        lines={lines}
        describeLine={describeLine}
        maxCount={PREVIEW_LINE_COUNT}
      />
      <Text>
        Each stays under On order until it is loaded. This can’t be undone.
      </Text>
    </Dialog>
  );
}
