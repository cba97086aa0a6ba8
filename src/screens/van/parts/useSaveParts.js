import { describeItemQuantity, parseTypedQuantity } from '@brimful/rules';
import { useState } from 'react';
import { showToast } from '../../../components/index.js';
import { useRowReader, useSave } from '../../../store/index.js';
import { formatCount } from '../../../utils/formatText.js';
import { useScrollToRow } from './useScrollToRow.js';

/**
 * Saves PartLines as van events: all of them or none. Spread `scrollProps` on
 * their List, which then scrolls to a refused line.
 *
 * `saveParts({ fields, savedMessage, draftKey })` resolves to whether
 * they were saved. `fields` holds the arguments that the events share.
 */
export function useSaveParts(partLines) {
  const rows = useRowReader();
  const { saveAll, createId, isSaving, fieldErrors, problem, clearErrors } =
    useSave();
  const [refusedItemId, setRefusedItemId] = useState(null);
  const [scrollProps, scrollToRow] = useScrollToRow(partLines.length);

  function toRequest({ itemId, text }, fields) {
    const unit = rows.get('items', itemId)?.unit ?? '';
    const qty = parseTypedQuantity(text, unit).quantity;
    return {
      command: 'recordVanEvent',
      args: { ...fields, id: createId(), itemId, qty },
    };
  }

  function describeEvents(events) {
    const [{ itemId, qty }] = events;
    return events.length === 1
      ? describeItemQuantity(rows.get('items', itemId), qty)
      : formatCount(events.length, 'item');
  }

  async function saveParts({ fields, savedMessage, draftKey }) {
    const outcome = await saveAll(
      partLines.map(line => toRequest(line, fields)),
      { clearDraft: draftKey },
    );
    if (outcome.isSaved) {
      showToast(savedMessage, { detail: describeEvents(outcome.results) });
    } else if (outcome.problem?.field === 'jobRef') {
      scrollProps.ref.current?.scrollToOffset({ offset: 0 });
    } else if (outcome.problem) {
      setRefusedItemId(partLines[outcome.index].itemId);
      scrollToRow(outcome.index);
    }
    return outcome.isSaved;
  }

  function getFormError() {
    if (fieldErrors.jobRef) {
      return null;
    }
    if (fieldErrors.qty) {
      // In a long list, the refused line may be out of view.
      const item = rows.get('items', refusedItemId);
      return item && partLines.length > 1
        ? `Check the quantity of ${item.name}.`
        : null;
    }
    return problem?.detail;
  }

  return {
    saveParts,
    isSaving,
    fieldErrors,
    formError: getFormError(),
    refusedItemId,
    clearErrors,
    scrollProps,
    scrollToRow,
  };
}
