import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../theme/tokens.js';

/** Draws `icon`, a component from theme/icons.js, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  color = colors.navy,
  size = sizes.icon,
  strokeWidth,
}) {
  return (
    <View aria-hidden style={styles.icon}>
      <Glyph color={color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
});
