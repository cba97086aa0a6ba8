import { Dialog, ListRow, showToast } from '../../../components/index.js';
import { useSave } from '../../../store/index.js';
import { formatCount } from '../../../utils/formatText.js';
import { RowQuantity } from '../RowQuantity.js';

// A dialog's body is not virtualised.
const MAX_SHOWN_LINE_COUNT = 50;

function toChange({ entry, quantity }) {
  return {
    command: 'markReorderOrdered',
    args: { id: entry.id, status: 'ordered', qtyOrdered: quantity },
  };
}

export function MarkOrderedDialog({ lines, onSaved, onClose }) {
  const { saveAll, isSaving, problem } = useSave();
  const lineCountText = formatCount(lines.length, 'line');
  const hiddenLineCount = lines.length - MAX_SHOWN_LINE_COUNT;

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
      flush
      title={`Mark ${lineCountText} as ordered?`}
      message="Each moves to On order until it is loaded. This can’t be undone."
      error={problem && `Nothing was marked. ${problem.detail}`}
      confirm={{
        label: 'Mark ordered',
        busy: isSaving,
        onPress: handleConfirm,
      }}
      onClose={onClose}
    >
      {lines
        .slice(0, MAX_SHOWN_LINE_COUNT)
        .map(({ entry, item, van, quantity }) => (
          <ListRow
            key={entry.id}
            title={item.name}
            subtitle={van.reg}
            trailing={<RowQuantity quantity={quantity} unit={item.unit} />}
          />
        ))}
      {hiddenLineCount > 0 && (
        <ListRow title={`and ${formatCount(hiddenLineCount, 'more line')}`} />
      )}
    </Dialog>
  );
}
