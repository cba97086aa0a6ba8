import { useState } from 'react';
import { SegmentedSwitch } from '../../../components/index.js';
import { useDraft } from '../../../store/index.js';
import { EMPTY_PARTS_USED, PartsUsedForm } from '../parts/PartsUsedForm.js';
import { LoadForm } from './LoadForm.js';
import { LoadSummaryCard } from './LoadSummaryCard.js';

const NO_LINES = [];

function appendLineCount(label, lines) {
  return lines.length > 0 ? `${label} (${lines.length})` : label;
}

export function LoadSection({ van }) {
  const loadDraftKey = `van-load/${van.id}`;
  const usedDraftKey = `van-parts-used/${van.id}`;
  const [lines, setLines, { error }] = useDraft(loadDraftKey, NO_LINES);
  const [partsUsed, setPartsUsed] = useDraft(usedDraftKey, EMPTY_PARTS_USED);
  const [kind, setKind] = useState('load');

  const kindSwitch = van.loadingEnabled && (
    <SegmentedSwitch
      label="What to record"
      options={[
        { value: 'load', label: appendLineCount('Loading', lines) },
        { value: 'use', label: appendLineCount('Parts used', partsUsed.lines) },
      ]}
      value={kind}
      onChange={setKind}
    />
  );

  if (van.loadingEnabled && kind === 'use') {
    return (
      <PartsUsedForm
        vanId={van.id}
        form={partsUsed}
        setForm={setPartsUsed}
        draftKey={usedDraftKey}
        draftError={error}
        header={kindSwitch}
      />
    );
  }
  return (
    <LoadForm
      vanId={van.id}
      lines={lines}
      setLines={setLines}
      draftKey={loadDraftKey}
      draftError={error}
      header={
        <>
          {kindSwitch}
          <LoadSummaryCard vanId={van.id} lines={lines} setLines={setLines} />
        </>
      }
    />
  );
}
