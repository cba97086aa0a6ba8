import { getCorrectedValues, parseTypedQuantity } from '@brimful/rules';
import { useState } from 'react';
import {
  CardHeader,
  Dialog,
  QuantityField,
  showToast,
} from '../../../components/index.js';
import { useRow, useRows, useSave } from '../../../store/index.js';
import { JobRefField } from '../parts/JobRefField.js';
import { describeEvent } from './describeEvent.js';

export function CorrectDialog({ event, onClose }) {
  const { qty, jobRef } = getCorrectedValues(event);
  const unit = useRow('items', event.itemId)?.unit ?? '';
  const { itemName, action, correction } = useRows(describeEvent, event);
  const [form, setForm] = useState({ quantityText: String(qty), jobRef });
  const { save, createId, isSaving, fieldErrors, problem, clearErrors } =
    useSave();
  const hasJobRef = event.kind === 'use';
  const hasFieldError = fieldErrors.qty || fieldErrors.jobRef;

  function updateForm(fields) {
    clearErrors();
    setForm(current => ({ ...current, ...fields }));
  }

  async function handleConfirm() {
    const { isSaved } = await save('correctVanEvent', {
      id: createId(),
      eventId: event.id,
      qty: parseTypedQuantity(form.quantityText, unit).quantity,
      jobRef: hasJobRef ? form.jobRef : undefined,
    });
    if (isSaved) {
      onClose();
      showToast('Entry corrected', { detail: itemName });
    }
  }

  return (
    <Dialog
      title="Correct this entry"
      error={hasFieldError ? null : problem?.detail}
      confirm={{ label: 'Save', busy: isSaving, onPress: handleConfirm }}
      onClose={onClose}
    >
      <CardHeader title={itemName} subtitle={correction ?? action} />
      <QuantityField
        label="Quantity"
        hint="Enter 0 if it never happened."
        unit={unit}
        value={form.quantityText}
        error={fieldErrors.qty}
        onChangeText={quantityText => updateForm({ quantityText })}
      />
      {hasJobRef && (
        <JobRefField
          vanId={event.vanId}
          value={form.jobRef}
          error={fieldErrors.jobRef}
          onChangeText={text => updateForm({ jobRef: text })}
        />
      )}
    </Dialog>
  );
}
