import { useState } from 'react';
import { parseTypedQuantity } from '@brimful/rules';
import {
  Button,
  CardHeader,
  Dialog,
  QuantityField,
  showToast,
} from '../../../components/index.js';
import { useRows, useSave } from '../../../store/index.js';
import { selectBoxLine } from '../../../store/selectors/vans.js';

export function FullLevelDialog({ van, item, onClose }) {
  const line = useRows(selectBoxLine, van.id, item.id);
  const [quantityText, setQuantityText] = useState(String(line.fullQty ?? 1));
  const { save, isSaving, fieldErrors, problem, clearErrors } = useSave();
  const isListed = line.fullQty !== null;

  async function saveFullLevel(fullQty) {
    const { isSaved } = await save('setVanListItem', {
      vanId: van.id,
      itemId: item.id,
      fullQty,
    });
    if (isSaved) {
      onClose();
      showToast(fullQty > 0 ? 'Full level saved' : 'Taken off the van list', {
        detail: item.name,
      });
    }
  }

  function handleChangeText(text) {
    setQuantityText(text);
    clearErrors();
  }

  function handleSave() {
    const { quantity, error } = parseTypedQuantity(quantityText, item.unit);
    if (!error) {
      saveFullLevel(quantity);
    }
  }

  return (
    <Dialog
      title={isListed ? 'Change the full level' : 'Set the full level'}
      error={!fieldErrors.fullQty && problem?.detail}
      confirm={{ label: 'Save', busy: isSaving, onPress: handleSave }}
      onClose={onClose}
    >
      <CardHeader title={item.name} subtitle={item.sku} />
      <QuantityField
        label="Full level"
        hint="Below this, it goes on the reorder list."
        value={quantityText}
        unit={item.unit}
        error={fieldErrors.fullQty}
        onChangeText={handleChangeText}
        onSubmit={handleSave}
      />
      {isListed && (
        <Button
          compact
          variant="destructiveOutlined"
          label="Take off the van list"
          onPress={() => saveFullLevel(0)}
        />
      )}
    </Dialog>
  );
}
