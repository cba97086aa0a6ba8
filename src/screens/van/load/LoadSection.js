import { useState } from 'react';
import { SegmentedSwitch } from '../../../components/index.js';
import { useDraft } from '../../../store/index.js';
import { PartsUsedForm } from '../parts/PartsUsedForm.js';
import { LoadForm } from './LoadForm.js';
import { LoadSummaryCard } from './LoadSummaryCard.js';

const EMPTY_LOAD = { lines: [] };
const EMPTY_PARTS_USED = { jobRef: '', lines: [] };

/** Returns the `draft` that PartsForm takes. */
function usePartsDraft(key, defaultValues) {
  const [values, setValues, { error }] = useDraft(key, defaultValues);
  return { key, values, setValues, error };
}

function appendLineCount(label, { lines }) {
  return lines.length > 0 ? `${label} (${lines.length})` : label;
}

export function LoadSection({ van }) {
  const loadDraft = usePartsDraft(`van-load/${van.id}`, EMPTY_LOAD);
  const usedDraft = usePartsDraft(`van-parts-used/${van.id}`, EMPTY_PARTS_USED);
  const [kind, setKind] = useState('load');

  const kindSwitch = van.loadingEnabled && (
    <SegmentedSwitch
      label="What to record"
      options={[
        { value: 'load', label: appendLineCount('Loading', loadDraft.values) },
        {
          value: 'use',
          label: appendLineCount('Parts used', usedDraft.values),
        },
      ]}
      value={kind}
      onChange={setKind}
    />
  );

  if (van.loadingEnabled && kind === 'use') {
    return (
      <PartsUsedForm vanId={van.id} draft={usedDraft} header={kindSwitch} />
    );
  }
  return (
    <LoadForm
      vanId={van.id}
      draft={loadDraft}
      header={
        <>
          {kindSwitch}
          <LoadSummaryCard
            vanId={van.id}
            lines={loadDraft.values.lines}
            onChange={lines => loadDraft.setValues({ lines })}
          />
        </>
      }
    />
  );
}
