import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Dialog } from '../components/Dialog.js';
import { colors, spacing } from '../theme/tokens.js';
import { useDevice } from './DeviceContext.js';

// The picker works in local instants. A conversion through UTC could shift the day.
const formatDay = date => lightFormat(date, 'yyyy-MM-dd');

function getPickerProps(value, minimumDate) {
  const day = value || formatDay(new Date());
  const initialDay = minimumDate && day < minimumDate ? minimumDate : day;
  return {
    mode: 'date',
    // A selection keeps this time of day, and no clock change skips noon.
    value: parseISO(`${initialDay}T12:00`),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  };
}

/** The library's component would reopen the dialog whenever a callback changed. */
function AndroidDialog({ pickerProps, onSelect, onDismiss }) {
  const { DateTimePickerAndroid } = useDevice().datePicker;
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);
  const [initialProps] = useState(pickerProps);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialProps,
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      // This rejects when the activity has gone, and the dialog with it.
      DateTimePickerAndroid.dismiss('date').catch(() => {});
    };
  }, [DateTimePickerAndroid, initialProps]);

  return null;
}

/** iOS reports no tap on the day already selected, so a button confirms the choice. */
function IosDialog({ title, pickerProps, onSelect, onDismiss }) {
  const DateTimePicker = useDevice().datePicker.default;
  const [selection, setSelection] = useState(pickerProps.value);

  return (
    <Dialog
      flush
      title={title}
      confirm={{ label: 'Set date', onPress: () => onSelect(selection) }}
      onClose={onDismiss}
    >
      <DateTimePicker
        {...pickerProps}
        value={selection}
        onValueChange={(_event, date) => setSelection(date)}
        display="inline"
        themeVariant="light"
        accentColor={colors.navy}
        style={styles.calendar}
      />
    </Dialog>
  );
}

const PlatformDialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;

/**
 * Open while mounted; unmount it in `onSelect(day)` and `onDismiss`. `day` and the
 * optional `value` and `minimumDate` are YYYY-MM-DD.
 */
export function DatePickerDialog({
  title,
  value,
  minimumDate,
  onSelect,
  onDismiss,
}) {
  return (
    <PlatformDialog
      title={title}
      pickerProps={getPickerProps(value, minimumDate)}
      onSelect={date => onSelect(formatDay(date))}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', marginTop: spacing.xs },
});
