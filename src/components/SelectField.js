import { StyleSheet, View } from 'react-native';
import { ChevronDownIcon, CloseIcon } from '../theme/icons.js';
import { colors, spacing } from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { Field, fieldBoxStyles } from './Field.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';

/** A field that shows the text `value` and opens a picker through `onPress`. */
export function SelectField({
  label,
  value,
  placeholder = 'Choose',
  icon = ChevronDownIcon,
  hint,
  error,
  onPress,
  onClear,
}) {
  const text = value || placeholder;
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <GuardedPressable
          role="button"
          aria-label={`${label}: ${text}`}
          onPress={onPress}
          style={({ pressed }) => [
            fieldBoxStyles.box,
            styles.button,
            error && fieldBoxStyles.invalid,
            pressed && styles.pressed,
          ]}
        >
          <Text muted={!value} style={styles.value}>
            {text}
          </Text>
          <Icon icon={icon} />
        </GuardedPressable>
        {onClear && value ? (
          <IconButton
            icon={CloseIcon}
            label={`Clear ${label}`}
            onPress={onClear}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  value: { flex: 1 },
  pressed: { backgroundColor: colors.pressed },
});
