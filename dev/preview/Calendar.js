import { lightFormat } from 'date-fns';

const formatDay = date => lightFormat(date, 'yyyy-MM-dd');

/** The browser's date field, in place of iOS's inline calendar. */
export function Calendar({ value, minimumDate, onSelectDay }) {
  function handleChange({ target }) {
    if (target.validity.valid) {
      onSelectDay(target.value);
    }
  }

  return (
    <input
      className="calendar"
      type="date"
      aria-label="Calendar"
      required
      defaultValue={formatDay(value)}
      min={minimumDate && formatDay(minimumDate)}
      max="9999-12-31"
      onChange={handleChange}
    />
  );
}
