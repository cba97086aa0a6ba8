import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../theme/tokens.js';
import { GuardedPressable } from './DoubleTapGuard.js';
import { Text } from './Text.js';

const PICTURE_SIZE = 72;

/** A Home shortcut. `picture` is a component from assets/tiles/index.js. */
export function Tile({ picture: Picture, label, onPress }) {
  return (
    <GuardedPressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      <View aria-hidden>
        <Picture width={PICTURE_SIZE} height={PICTURE_SIZE} />
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </GuardedPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { textAlign: 'center' },
});
