import { useCallback, useMemo, useState } from 'react';
import { Footer, StepperRowHeader } from '../../../components/index.js';
import { useRows } from '../../../store/index.js';
import { selectItemIdsInBox } from '../../../store/selectors/vans.js';
import { UsePartIcon } from '../../../theme/icons.js';
import { JobRefField } from './JobRefField.js';
import { PartList } from './PartList.js';
import { PartPicker } from './PartPicker.js';
import { useSaveParts } from './useSaveParts.js';

export const EMPTY_PARTS_USED = { jobRef: '', lines: [] };

const EMPTY_STATE = {
  icon: UsePartIcon,
  title: 'No parts yet',
  message: 'Add each part that went on this job.',
};

/**
 * Records any number of parts on one job. `form` is `{ jobRef, lines }`, and
 * `setForm` takes a function of it. A form held in a draft also passes
 * `draftKey` and `draftError`.
 */
export function PartsUsedForm({
  vanId,
  form,
  setForm,
  draftKey,
  draftError,
  header,
  onSaved,
}) {
  const { jobRef, lines } = form;
  const itemIdsInBox = useRows(selectItemIdsInBox, vanId);
  const pickableIds = useMemo(() => new Set(itemIdsInBox), [itemIdsInBox]);
  const [isPicking, setIsPicking] = useState(false);
  const {
    saveParts,
    isSaving,
    clearErrors,
    jobRefError,
    scrollToRow,
    formError,
    listProps,
  } = useSaveParts(lines);

  const updateLines = useCallback(
    getNextLines => {
      clearErrors();
      setForm(current => ({ ...current, lines: getNextLines(current.lines) }));
    },
    [clearErrors, setForm],
  );

  function handleChangeJobRef(text) {
    clearErrors();
    setForm(current => ({ ...current, jobRef: text }));
  }

  async function handleSave() {
    const isSaved = await saveParts({
      fields: { kind: 'use', vanId, jobRef },
      savedMessage: `Used on job ${jobRef.trim()}`,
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
        lines={lines}
        updateLines={updateLines}
        empty={EMPTY_STATE}
        header={
          <>
            {header}
            <JobRefField
              vanId={vanId}
              value={jobRef}
              error={jobRefError}
              onChangeText={handleChangeJobRef}
            />
            {lines.length > 0 && (
              <StepperRowHeader
                itemLabel="Part"
                quantityLabel="Quantity used"
              />
            )}
          </>
        }
      />
      <Footer
        error={formError ?? draftError}
        secondary={{ label: 'Add part', onPress: () => setIsPicking(true) }}
        primary={{
          label: 'Save',
          disabled: lines.length === 0,
          busy: isSaving,
          onPress: handleSave,
        }}
      />
      {isPicking && (
        <PartPicker
          title="Add a part from the box"
          vanId={vanId}
          ids={pickableIds}
          updateLines={updateLines}
          onAdded={() => scrollToRow(0)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
