import { Pressable, StyleSheet, View } from 'react-native';
import {
  colors,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../theme/tokens.js';
import { Text } from './Text.js';

/** One choice from two or three `options`, each `{ value, label }`. */
export function SegmentedSwitch({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? colors.textOnDark : colors.navy}
              maxFontSizeMultiplier={maxFontScales.bar}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.header,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.header,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.navy },
  label: { textAlign: 'center' },
});
