import { Notice } from '../../components/index.js';
import { useFailedItemIds, useRows } from '../../store/index.js';
import { selectSortedItems } from '../../store/selectors/counts.js';
import { formatCount } from '../../utils/formatText.js';
import { getTakeNoun } from './countLabels.js';

/** Lists the typed counts that could not be saved, whose rows may be out of view. */
export function UnsavedCountsNotice({ take, editor, onShowItem }) {
  const items = useRows(selectSortedItems, useFailedItemIds(editor));
  if (items.length === 0) {
    return null;
  }
  const title = `${formatCount(items.length, 'count')} not saved`;
  const entries = items
    .map(item => `${item.name}: ${editor.getEdit(item.id).text || 'blank'}`)
    .join('\n');

  return take.status === 'open' ? (
    <Notice
      tone="danger"
      title={title}
      message={entries}
      action={{ label: 'Show', onPress: () => onShowItem(items[0]) }}
    />
  ) : (
    <Notice
      tone="danger"
      title={title}
      message={`The ${getTakeNoun(take)} was completed first. You had entered:\n${entries}`}
      action={{
        label: 'Dismiss',
        onPress: () => items.forEach(item => editor.discardEdit(item.id)),
      }}
    />
  );
}
