import { Pressable, StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../theme/tokens.js';
import { Icon } from './Icon.js';

/** The bottom padding that lets content scroll clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + 2 * spacing.lg;

/** A round navy button over the bottom right corner of its parent. */
export function FloatingButton({ icon, label, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon icon={icon} color={colors.textOnDark} size={sizes.iconLarge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
    boxShadow: shadows.raised,
  },
  pressed: { backgroundColor: colors.navyLight },
});
