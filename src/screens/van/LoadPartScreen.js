import { useState } from 'react';
import { Screen } from '../../components/index.js';
import { useRow } from '../../store/index.js';
import { useLeaveGuard } from '../shared/useLeaveGuard.js';
import { LoadForm } from './load/LoadForm.js';
import { createPartLine } from './parts/partLines.js';

export function LoadPartScreen({ navigation, route }) {
  const { vanId, itemId, packSize = 1 } = route.params;
  const van = useRow('vans', vanId);
  const [initialLines] = useState([createPartLine(itemId, packSize)]);
  const [lines, setLines] = useState(initialLines);
  const { dialog, leaveScreen } = useLeaveGuard(lines !== initialLines);

  return (
    <Screen
      title={van ? `Load into ${van.reg}` : 'Load'}
      onBack={navigation.goBack}
      scroll={false}
    >
      <LoadForm
        vanId={vanId}
        lines={lines}
        setLines={setLines}
        onSaved={leaveScreen}
      />
      {dialog}
    </Screen>
  );
}
