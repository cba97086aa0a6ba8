import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { Icon } from './Icon.js';

/** `label` is read by screen readers. Set `onDark` over navy, slate or the camera. */
export function IconButton({
  icon,
  label,
  onPress,
  onDark = false,
  disabled = false,
  style,
}) {
  const enabledColor = onDark ? colors.textOnDark : colors.navy;
  const pressedStyle = onDark ? styles.pressedOnDark : styles.pressed;
  return (
    <GuardedPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.button, style, pressed && pressedStyle]}
    >
      <Icon icon={icon} color={disabled ? colors.textDisabled : enabledColor} />
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pressed: { backgroundColor: colors.pressed },
  pressedOnDark: { backgroundColor: colors.pressedOnDark },
});
