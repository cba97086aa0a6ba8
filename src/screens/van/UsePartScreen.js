import { useState } from 'react';
import { Screen } from '../../components/index.js';
import { useRow } from '../../store/index.js';
import { useLeaveGuard } from '../shared/useLeaveGuard.js';
import { PartsUsedForm } from './parts/PartsUsedForm.js';
import { createPartLine } from './parts/partLines.js';

export function UsePartScreen({ navigation, route }) {
  const { vanId, itemId, packSize = 1 } = route.params;
  const van = useRow('vans', vanId);
  const [initialForm] = useState({
    jobRef: '',
    lines: itemId ? [createPartLine(itemId, packSize)] : [],
  });
  const [form, setForm] = useState(initialForm);
  const { dialog, leaveScreen } = useLeaveGuard(
    form.jobRef !== '' || form.lines !== initialForm.lines,
  );

  return (
    <Screen
      title={van ? `Use part from ${van.reg}` : 'Use part'}
      onBack={navigation.goBack}
      scroll={false}
    >
      <PartsUsedForm
        vanId={vanId}
        form={form}
        setForm={setForm}
        onSaved={leaveScreen}
      />
      {dialog}
    </Screen>
  );
}
