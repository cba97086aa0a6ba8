import { formatQuantity } from '@brimful/rules';
import { useState } from 'react';
import {
  QuantityField,
  SelectField,
  TextField,
} from '../../components/index.js';
import { DatePickerDialog } from '../../device/DatePickerDialog.js';
import { useRows, useToday } from '../../store/index.js';
import { selectQuantityInStores } from '../../store/selectors/requests.js';
import { CalendarIcon, SearchIcon } from '../../theme/icons.js';
import { formatRelativeDate } from '../../utils/formatTime.js';
import { ItemPicker } from '../shared/ItemPicker.js';

function ItemField({ item, error, onChange }) {
  const [isPicking, setIsPicking] = useState(false);
  const quantityInStores = useRows(selectQuantityInStores, item?.id);
  return (
    <>
      <SelectField
        label="Item"
        icon={SearchIcon}
        placeholder="Search the catalogue"
        value={item?.name}
        hint={
          item &&
          `${item.sku} · ${formatQuantity(quantityInStores, item.unit)} in stores`
        }
        error={error}
        onPress={() => setIsPicking(true)}
      />
      <ItemPicker
        visible={isPicking}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

function NeededByField({ value, error, onChange }) {
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  function handleSelect(date) {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <>
      <SelectField
        label="Needed by"
        icon={CalendarIcon}
        placeholder="No date"
        value={value && formatRelativeDate(value, today)}
        error={error}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange(null)}
      />
      {isPicking && (
        <DatePickerDialog
          title="Needed by"
          value={value ?? today}
          minimumDate={today}
          onSelect={handleSelect}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** `values` is `{ itemId, quantityText, neededBy, note }`; `onChange` receives part of it. */
export function RequestFields({ item, values, fieldErrors, onChange }) {
  return (
    <>
      <ItemField
        item={item}
        error={fieldErrors.itemId}
        onChange={itemId => onChange({ itemId })}
      />
      <QuantityField
        label="Quantity"
        unit={item?.unit}
        value={values.quantityText}
        error={fieldErrors.qty}
        onChangeText={quantityText => onChange({ quantityText })}
      />
      <NeededByField
        value={values.neededBy}
        error={fieldErrors.neededBy}
        onChange={neededBy => onChange({ neededBy })}
      />
      <TextField
        multiline
        label="Note"
        placeholder="Anything the office should know (optional)"
        value={values.note}
        error={fieldErrors.note}
        onChangeText={note => onChange({ note })}
      />
    </>
  );
}
