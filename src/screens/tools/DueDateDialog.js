import { DatePickerDialog } from '../../device/DatePickerDialog.js';
import { DUE_DATE_LABEL } from './toolLabels.js';
import { useSaveDueDate } from './useSaveDueDate.js';

export function DueDateDialog({ tool, onClose }) {
  const saveDueDate = useSaveDueDate(tool);

  function handleSelect(dueDate) {
    onClose();
    saveDueDate(dueDate);
  }

  return (
    <DatePickerDialog
      title={DUE_DATE_LABEL}
      value={tool.dueDate}
      onSelect={handleSelect}
      onDismiss={onClose}
    />
  );
}
