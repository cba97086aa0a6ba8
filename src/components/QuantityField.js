import { StyleSheet, View } from 'react-native';
import { parseTypedQuantity } from '@brimful/rules';
import { spacing } from '../theme/tokens.js';
import { Field } from './Field.js';
import { QuantityStepper } from './QuantityStepper.js';
import { Text } from './Text.js';

/** A QuantityStepper for a form. It shows parsing errors, or else `error`. */
export function QuantityField({
  label,
  hint,
  error,
  value,
  unit = '',
  ...stepperProps
}) {
  const message = parseTypedQuantity(value, unit).error ?? error;
  return (
    <Field label={label} hint={hint} error={message}>
      <View style={styles.row}>
        <QuantityStepper
          label={label}
          value={value}
          unit={unit}
          invalid={Boolean(message)}
          {...stepperProps}
        />
        <Text muted>{unit}</Text>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
