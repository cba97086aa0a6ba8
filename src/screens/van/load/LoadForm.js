import { useCallback, useState } from 'react';
import { Footer, StepperRowHeader } from '../../../components/index.js';
import { usePreference, useRows } from '../../../store/index.js';
import { selectShopsAndYards } from '../../../store/selectors/vans.js';
import { PartList } from '../parts/PartList.js';
import { PartPicker } from '../parts/PartPicker.js';
import { useSaveParts } from '../parts/useSaveParts.js';
import { LoadSourceField } from './LoadSourceField.js';

/**
 * Loads `lines`, which are PartLines, into a van. `setLines` takes a function of
 * them. Lines held in a draft also pass `draftKey` and `draftError`.
 */
export function LoadForm({
  vanId,
  lines,
  setLines,
  draftKey,
  draftError,
  header,
  onSaved,
}) {
  const locations = useRows(selectShopsAndYards);
  const [sourceId, setSourceId] = usePreference('van-load-source');
  const source = locations.find(location => location.id === sourceId);
  const [isPicking, setIsPicking] = useState(false);
  const {
    saveParts,
    isSaving,
    clearErrors,
    scrollToRow,
    formError,
    listProps,
  } = useSaveParts(lines);

  const updateLines = useCallback(
    getNextLines => {
      clearErrors();
      setLines(getNextLines);
    },
    [clearErrors, setLines],
  );

  async function handleSave() {
    const isSaved = await saveParts({
      fields: { kind: 'load', vanId, fromLocationId: source?.id },
      savedMessage: 'Load saved',
      draftKey,
    });
    if (isSaved) {
      onSaved?.();
    }
  }

  return (
    <>
      <PartList
        {...listProps}
        vanId={vanId}
        source={source}
        lines={lines}
        updateLines={updateLines}
        header={
          <>
            {header}
            <LoadSourceField
              locations={locations}
              source={source}
              onChange={setSourceId}
            />
            {lines.length > 0 && (
              <StepperRowHeader quantityLabel="Quantity loaded" />
            )}
          </>
        }
      />
      <Footer
        error={formError ?? draftError}
        secondary={{ label: 'Add item', onPress: () => setIsPicking(true) }}
        primary={{
          label: 'Save load',
          disabled: lines.length === 0,
          busy: isSaving,
          onPress: handleSave,
        }}
      />
      {isPicking && (
        <PartPicker
          title="Add an item to the load"
          vanId={vanId}
          updateLines={updateLines}
          onAdded={() => scrollToRow(0)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
