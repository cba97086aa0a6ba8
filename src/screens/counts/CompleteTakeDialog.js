import { listUncountedItemIds } from '@brimful/rules';
import { Dialog, Notice, showToast } from '../../components/index.js';
import { useRows, useSave } from '../../store/index.js';
import {
  selectRecountItemIds,
  selectSortedItems,
} from '../../store/selectors/counts.js';
import { formatCount } from '../../utils/formatText.js';
import { TAKE_KIND_LABELS, getTakeNoun } from './countLabels.js';

const MAX_NAMED_ITEM_COUNT = 3;
const KIND_MESSAGES = {
  full: 'The counts set the stock levels, and can’t be changed afterwards.',
  spot: 'Only the items counted get a new level. The counts can’t be changed afterwards.',
};

function listItemNames(items) {
  const names = items.slice(0, MAX_NAMED_ITEM_COUNT).map(item => item.name);
  const otherCount = items.length - names.length;
  return otherCount > 0 ? [...names, formatCount(otherCount, 'other')] : names;
}

function UncountedNotice({ itemIds }) {
  const items = useRows(selectSortedItems, itemIds);
  const consequence =
    items.length === 1 ? 'Its level becomes 0:' : 'Their levels become 0:';
  return (
    <Notice
      tone="warning"
      title={`${formatCount(items.length, 'item')} not counted`}
      message={[consequence, ...listItemNames(items)].join('\n• ')}
    />
  );
}

export function CompleteTakeDialog({ take, onClose }) {
  const uncountedIds = useRows(listUncountedItemIds, take);
  const recountIds = useRows(selectRecountItemIds, take);
  const { save, isSaving, problem } = useSave();
  const hasUncountedItems = uncountedIds.length > 0;

  async function completeTake() {
    const { isSaved } = await save('completeStockTake', {
      id: take.id,
      confirmedUncounted: uncountedIds,
    });
    if (isSaved) {
      onClose();
      showToast(`${TAKE_KIND_LABELS[take.kind]} completed`);
    }
  }

  return (
    <Dialog
      title={`Complete this ${getTakeNoun(take)}?`}
      message={KIND_MESSAGES[take.kind]}
      error={problem?.detail}
      confirm={{
        label: 'Complete',
        variant: hasUncountedItems ? 'destructive' : 'primary',
        busy: isSaving,
        onPress: completeTake,
      }}
      onClose={onClose}
    >
      {hasUncountedItems && <UncountedNotice itemIds={uncountedIds} />}
      {recountIds.length > 0 && (
        <Notice
          title={`${formatCount(recountIds.length, 'item')} not recounted`}
          message="Where the desk system changed a level after the count, the desk’s figure stands."
        />
      )}
    </Dialog>
  );
}
