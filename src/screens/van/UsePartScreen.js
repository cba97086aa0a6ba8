import { Screen } from '../../components/index.js';
import { useRow } from '../../store/index.js';
import { useFormDraft } from '../shared/useFormDraft.js';
import { PartsUsedForm } from './parts/PartsUsedForm.js';
import { createPartLine } from './parts/partLines.js';

export function UsePartScreen({ navigation, route }) {
  const { vanId, itemId, packSize = 1 } = route.params;
  const van = useRow('vans', vanId);
  const draft = useFormDraft(`van-use-part/${vanId}/${itemId}`, {
    jobRef: '',
    lines: [createPartLine(itemId, packSize)],
  });

  return (
    <Screen
      title={van ? `Use part from ${van.reg}` : 'Use part'}
      onBack={navigation.goBack}
      scroll={false}
    >
      <PartsUsedForm
        vanId={vanId}
        draft={draft}
        header={draft.restoredNotice}
        onSaved={draft.leaveScreen}
      />
      {draft.leaveDialog}
    </Screen>
  );
}
