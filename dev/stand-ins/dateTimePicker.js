import { lightFormat, set } from 'date-fns';
import { View } from 'react-native';

/** The library returns a local instant that keeps the time of day of `value`. */
function reportDay(day, { value, onValueChange }) {
  const [year, month, date] = day.split('-').map(Number);
  const selection = set(value, { year, month: month - 1, date });
  onValueChange({ nativeEvent: { timestamp: selection.getTime() } }, selection);
}

/**
 * Imitates @react-native-community/datetimepicker 9. Android's dialog is a phone
 * prompt, answered with a YYYY-MM-DD day or with null to dismiss it. iOS's view
 * is `Calendar`, which calls `onSelectDay` with such a day.
 */
export function createDateTimePickerStandIn(phone, { Calendar = View }) {
  async function open(props) {
    const { value, minimumDate } = props;
    const day = await phone.showPrompt({
      title: 'Select date',
      value,
      minimumDate,
    });
    if (day) {
      reportDay(day, props);
    } else {
      props.onDismiss?.();
    }
  }

  async function dismiss() {
    if (phone.getPrompt()) {
      phone.answerPrompt(null);
    }
  }

  function DateTimePicker(props) {
    function handleSelectDay(day) {
      // iOS reports only a change, so tapping the selected day does nothing.
      if (day !== lightFormat(props.value, 'yyyy-MM-dd')) {
        reportDay(day, props);
      }
    }

    return (
      <Calendar
        testID="calendar"
        value={props.value}
        minimumDate={props.minimumDate}
        onSelectDay={handleSelectDay}
      />
    );
  }

  return { default: DateTimePicker, DateTimePickerAndroid: { open, dismiss } };
}
