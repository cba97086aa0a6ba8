import { useCallback, useState } from 'react';
import { Footer, List, StepperRowHeader } from '../../../components/index.js';
import { PartPicker } from './PartPicker.js';
import { PartRow } from './PartRow.js';
import { useSaveParts } from './useSaveParts.js';

function getItemId(line) {
  return line.itemId;
}

/**
 * Edits the PartLines in `draft.values.lines`, and saves each as a van event.
 *
 * @param {object} props.draft `{ key, values, setValues, error }`.
 * @param {object} props.eventFields The events' other arguments, such as `kind`.
 * @param {object} props.labels `{ item, quantity, add, pickerTitle, save, saved }`.
 * @param {Function} props.renderHeader Receives `{ fieldErrors, clearErrors }`.
 * @param {object} [props.source] The shop or yard of a load.
 * @param {Set<string>} [props.pickableIds] Defaults to the whole catalogue.
 */
export function PartsForm({
  vanId,
  draft,
  eventFields,
  labels,
  renderHeader,
  source,
  pickableIds,
  empty,
  onSaved,
}) {
  const { values, setValues } = draft;
  const { lines } = values;
  const [isPicking, setIsPicking] = useState(false);
  const {
    saveParts,
    isSaving,
    fieldErrors,
    formError,
    refusedItemId,
    clearErrors,
    scrollProps,
    scrollToRow,
  } = useSaveParts(lines);

  const updateLines = useCallback(
    getNextLines => {
      clearErrors();
      setValues(current => ({
        ...current,
        lines: getNextLines(current.lines),
      }));
    },
    [clearErrors, setValues],
  );

  async function handleSave() {
    const isSaved = await saveParts({
      fields: { vanId, ...eventFields },
      savedMessage: labels.saved,
      draftKey: draft.key,
    });
    if (isSaved) {
      onSaved?.();
    }
  }

  function renderLine({ item: { itemId, text } }) {
    return (
      <PartRow
        vanId={vanId}
        source={source}
        itemId={itemId}
        text={text}
        error={itemId === refusedItemId ? fieldErrors.qty : null}
        updateLines={updateLines}
      />
    );
  }

  return (
    <>
      <List
        {...scrollProps}
        hasInputs
        data={lines}
        keyExtractor={getItemId}
        renderItem={renderLine}
        empty={empty}
        header={
          <>
            {renderHeader({ fieldErrors, clearErrors })}
            {lines.length > 0 && (
              <StepperRowHeader
                itemLabel={labels.item}
                quantityLabel={labels.quantity}
              />
            )}
          </>
        }
      />
      <Footer
        error={formError ?? draft.error}
        secondary={{ label: labels.add, onPress: () => setIsPicking(true) }}
        primary={{
          label: labels.save,
          disabled: lines.length === 0,
          busy: isSaving,
          onPress: handleSave,
        }}
      />
      {isPicking && (
        <PartPicker
          title={labels.pickerTitle}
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
