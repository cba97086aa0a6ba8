import { useNavigation } from '@react-navigation/native';
import { Dialog, showToast } from '../../components/index.js';
import { useRows, useSave } from '../../store/index.js';
import { selectTakeProgress } from '../../store/selectors/counts.js';
import { formatCount } from '../../utils/formatText.js';
import { TAKE_KIND_LABELS, getTakeNoun } from './countLabels.js';

export function DiscardTakeDialog({ take, onClose }) {
  const navigation = useNavigation();
  const { countedCount } = useRows(selectTakeProgress, take);
  const { save, isSaving, problem } = useSave();

  async function discardTake() {
    const { isSaved } = await save('discardStockTake', { id: take.id });
    if (isSaved) {
      navigation.goBack();
      showToast(`${TAKE_KIND_LABELS[take.kind]} discarded`);
    }
  }

  const loss =
    countedCount === 0
      ? 'Nothing has been counted.'
      : `Its ${formatCount(countedCount, 'count')} will be deleted for everyone.`;
  return (
    <Dialog
      title={`Discard this ${getTakeNoun(take)}?`}
      message={`${loss} Stock levels stay as they are.`}
      error={problem?.detail}
      cancelLabel="Keep it"
      confirm={{
        label: 'Discard',
        variant: 'destructive',
        busy: isSaving,
        onPress: discardTake,
      }}
      onClose={onClose}
    />
  );
}
