import { View } from 'react-native';
import { ChoiceRow } from './ChoiceRow.js';
import { Dialog } from './Dialog.js';

/**
 * Picks one of `options`, a short list of `{ value, label, detail?, disabled? }`.
 * A tap calls `onClose()` and then `onSelect(value)`. Other props go to Dialog.
 */
export function OptionDialog({
  title,
  options,
  value,
  onSelect,
  onClose,
  emptyMessage = 'There is nothing to choose from.',
  message,
  ...dialogProps
}) {
  function handleSelect(option) {
    onClose();
    onSelect(option.value);
  }

  return (
    <Dialog
      flush
      title={title}
      message={options.length === 0 ? emptyMessage : message}
      cancelLabel="Cancel"
      onClose={onClose}
      {...dialogProps}
    >
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <ChoiceRow
            key={option.value}
            role="radio"
            title={option.label}
            subtitle={option.detail}
            checked={option.value === value}
            disabled={option.disabled}
            onPress={() => handleSelect(option)}
          />
        ))}
      </View>
    </Dialog>
  );
}
