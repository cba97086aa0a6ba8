import { parseTypedQuantity } from '@brimful/rules';
import { useState } from 'react';
import {
  Dialog,
  FullScreenModal,
  LabelledValues,
  QuantityField,
  SearchField,
  SelectField,
  Toolbar,
  showToast,
} from '../../components/index.js';
import { useSave } from '../../store/index.js';
import { ITEM_SEARCH_LABEL, ItemOptionList } from './ItemOptionList.js';

/** Has no scanner: another scan here could start a second link inside this one. */
function LinkTargetPicker({ onSelect, onClose }) {
  const [text, setText] = useState('');
  return (
    <FullScreenModal title="Choose the item" onClose={onClose}>
      <Toolbar>
        <SearchField
          autoFocus
          label={ITEM_SEARCH_LABEL}
          value={text}
          onChangeText={setText}
        />
      </Toolbar>
      <ItemOptionList text={text} onSelect={onSelect} />
    </FullScreenModal>
  );
}

/** Links `code` to an item, then calls `onLink({ item, packSize })`. */
export function LinkBarcodeDialog({
  code,
  initialItem = null,
  onLink,
  onClose,
}) {
  const { save, isSaving, fieldErrors, problem, clearErrors } = useSave();
  const [item, setItem] = useState(initialItem);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [packSizeText, setPackSizeText] = useState('1');
  const unit = item?.unit ?? '';

  function handleSelect(selectedItem) {
    setItem(selectedItem);
    setIsPickerOpen(false);
    clearErrors();
  }

  function handlePackSizeChange(text) {
    setPackSizeText(text);
    clearErrors();
  }

  async function handleLink() {
    const packSize = parseTypedQuantity(packSizeText, unit).quantity;
    const { isSaved } = await save('linkBarcode', {
      barcode: code,
      itemId: item?.id,
      packSize,
    });
    if (isSaved) {
      showToast('Barcode linked', { detail: item.name });
      onLink({ item, packSize });
    }
  }

  const hasFieldError = fieldErrors.itemId || fieldErrors.packSize;
  return (
    <Dialog
      title="Link barcode"
      error={hasFieldError ? null : problem?.detail}
      confirm={{ label: 'Link', onPress: handleLink, busy: isSaving }}
      onClose={onClose}
      overlay={
        isPickerOpen && (
          <LinkTargetPicker
            onSelect={handleSelect}
            onClose={() => setIsPickerOpen(false)}
          />
        )
      }
    >
      <LabelledValues
        columns={1}
        pairs={[{ label: 'Barcode, read twice', value: code }]}
      />
      <SelectField
        label="Item"
        value={item?.name}
        error={fieldErrors.itemId}
        onPress={() => setIsPickerOpen(true)}
      />
      <QuantityField
        label="Pack size"
        hint="For a box of 10, enter 10."
        value={packSizeText}
        unit={unit}
        error={fieldErrors.packSize}
        onChangeText={handlePackSizeChange}
      />
    </Dialog>
  );
}
