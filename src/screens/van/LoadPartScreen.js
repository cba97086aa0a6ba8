import { Screen } from '../../components/index.js';
import { useRow } from '../../store/index.js';
import { useFormDraft } from '../shared/useFormDraft.js';
import { LoadForm } from './load/LoadForm.js';
import { createPartLine } from './parts/partLines.js';

export function LoadPartScreen({ navigation, route }) {
  const { vanId, itemId, packSize = 1 } = route.params;
  const van = useRow('vans', vanId);
  const draft = useFormDraft(`van-load-part/${vanId}/${itemId}`, {
    lines: [createPartLine(itemId, packSize)],
  });

  return (
    <Screen
      title={van ? `Load into ${van.reg}` : 'Load'}
      onBack={navigation.goBack}
      scroll={false}
    >
      <LoadForm
        vanId={vanId}
        draft={draft}
        header={draft.restoredNotice}
        onSaved={draft.leaveScreen}
      />
      {draft.leaveDialog}
    </Screen>
  );
}
