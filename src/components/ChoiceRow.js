import { StyleSheet } from 'react-native';
import { colors } from '../theme/tokens.js';
import { CheckMark } from './CheckMark.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { RowContent } from './ListRow.js';

/** Takes RowContent's props. `role` is "checkbox" or "radio". */
export function ChoiceRow({
  role = 'checkbox',
  checked,
  onPress,
  disabled = false,
  accessibilityLabel,
  ...contentProps
}) {
  return (
    <GuardedPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <RowContent
        leading={<CheckMark checked={checked} round={role === 'radio'} />}
        {...contentProps}
      />
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.5 },
});
