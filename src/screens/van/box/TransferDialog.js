import { describeItemQuantity, parseTypedQuantity } from '@brimful/rules';
import { useState } from 'react';
import {
  CardHeader,
  Dialog,
  QuantityField,
  SelectField,
  showToast,
} from '../../../components/index.js';
import { useSave } from '../../../store/index.js';
import { describeBoxQuantity } from '../formatBoxQuantity.js';

const TRANSFER_KINDS = {
  return: {
    title: 'Return to stores',
    destinationField: 'toLocationId',
    destinationLabel: 'Return to',
    confirmLabel: 'Return',
    savedLabel: 'Returned to',
  },
  give: {
    title: 'Give to another van',
    destinationField: 'toVanId',
    destinationLabel: 'Give to',
    confirmLabel: 'Give',
    savedLabel: 'Given to',
  },
};

/**
 * Moves part of a box line to `destination`, which is `{ id, name }` once
 * chosen. `renderPicker(closePicker)` returns the modal that chooses it.
 */
export function TransferDialog({
  kind,
  vanId,
  line,
  destination,
  renderPicker,
  onClose,
}) {
  const {
    title,
    destinationField,
    destinationLabel,
    confirmLabel,
    savedLabel,
  } = TRANSFER_KINDS[kind];
  const { item } = line;
  const [quantityText, setQuantityText] = useState('1');
  const [isPicking, setIsPicking] = useState(false);
  const { save, createId, isSaving, fieldErrors, problem, clearErrors } =
    useSave();
  const hasFieldError = fieldErrors.qty || fieldErrors[destinationField];

  function handleChangeQuantity(text) {
    clearErrors();
    setQuantityText(text);
  }

  function handleOpenPicker() {
    clearErrors();
    setIsPicking(true);
  }

  async function handleConfirm() {
    const { isSaved, result } = await save('recordVanEvent', {
      id: createId(),
      kind,
      vanId,
      itemId: item.id,
      qty: parseTypedQuantity(quantityText, item.unit).quantity,
      [destinationField]: destination?.id,
    });
    if (isSaved) {
      onClose();
      showToast(`${savedLabel} ${destination.name}`, {
        detail: describeItemQuantity(item, result.qty),
      });
    }
  }

  return (
    <Dialog
      title={title}
      error={hasFieldError ? null : problem?.detail}
      confirm={{ label: confirmLabel, busy: isSaving, onPress: handleConfirm }}
      onClose={onClose}
      overlay={isPicking && renderPicker(() => setIsPicking(false))}
    >
      <CardHeader title={item.name} subtitle={describeBoxQuantity(line)} />
      <QuantityField
        label="Quantity"
        unit={item.unit}
        value={quantityText}
        error={fieldErrors.qty}
        onChangeText={handleChangeQuantity}
      />
      <SelectField
        label={destinationLabel}
        value={destination?.name}
        error={fieldErrors[destinationField]}
        onPress={handleOpenPicker}
      />
    </Dialog>
  );
}
