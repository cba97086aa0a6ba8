import { useMemo } from 'react';
import { useRows } from '../../../store/index.js';
import { selectItemIdsInBox } from '../../../store/selectors/vans.js';
import { UsePartIcon } from '../../../theme/icons.js';
import { JobRefField } from './JobRefField.js';
import { PartsForm } from './PartsForm.js';

const LABELS = {
  item: 'Part',
  quantity: 'Quantity used',
  add: 'Add part',
  pickerTitle: 'Add a part from the box',
  save: 'Save',
};
const EMPTY_STATE = {
  icon: UsePartIcon,
  title: 'No parts yet',
  message: 'Add each part that went on this job.',
};

/**
 * Records any number of parts on one job. `draft.values` is `{ jobRef, lines }`.
 * See PartsForm.
 */
export function PartsUsedForm({ vanId, draft, header, onSaved }) {
  const { jobRef } = draft.values;
  const itemIdsInBox = useRows(selectItemIdsInBox, vanId);
  const pickableIds = useMemo(() => new Set(itemIdsInBox), [itemIdsInBox]);

  function renderHeader({ fieldErrors, clearErrors }) {
    return (
      <>
        {header}
        <JobRefField
          vanId={vanId}
          value={jobRef}
          error={fieldErrors.jobRef}
          onChangeText={text => {
            clearErrors();
            draft.setValues(current => ({ ...current, jobRef: text }));
          }}
        />
      </>
    );
  }

  return (
    <PartsForm
      vanId={vanId}
      draft={draft}
      eventFields={{ kind: 'use', jobRef }}
      labels={{ ...LABELS, saved: `Used on job ${jobRef.trim()}` }}
      renderHeader={renderHeader}
      pickableIds={pickableIds}
      empty={EMPTY_STATE}
      onSaved={onSaved}
    />
  );
}
