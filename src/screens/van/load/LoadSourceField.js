import { useState } from 'react';
import { OptionDialog, SelectField } from '../../../components/index.js';

const ELSEWHERE = {
  value: 'elsewhere',
  label: 'Elsewhere',
  detail: 'No shop or yard level goes down.',
};

/** `source` is one of `locations`, or undefined for anywhere else. */
export function LoadSourceField({ locations, source, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const options = locations.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SelectField
        label="Loading from"
        value={source?.name ?? ELSEWHERE.label}
        hint={source ? null : ELSEWHERE.detail}
        onPress={() => setIsPicking(true)}
      />
      <OptionDialog
        visible={isPicking}
        title="Loading from"
        options={[...options, ELSEWHERE]}
        value={source?.id ?? ELSEWHERE.value}
        onSelect={value => onChange(value === ELSEWHERE.value ? null : value)}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
