import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { Icon } from './Icon.js';

/** A raised navy button. `label` is read by screen readers. */
export function RoundButton({ icon, label, onPress }) {
  return (
    <GuardedPressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon
        icon={icon}
        color={colors.textOnDark}
        size={sizes.iconLarge}
        strokeWidth={1.75}
      />
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
    boxShadow: shadows.card,
  },
  pressed: { backgroundColor: colors.navyLight },
});
