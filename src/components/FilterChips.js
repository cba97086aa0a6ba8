import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { formatQuantity } from '@brimful/rules';
import { colors, radii, sizes, spacing } from '../theme/tokens.js';
import { Text } from './Text.js';

/** One choice from `options`, a list of `{ value, label, count? }`. Scrolls sideways. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
          <Chip
            key={option.value}
            option={option}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

function Chip({ option, selected, onPress }) {
  const color = selected ? colors.textOnDark : colors.navy;
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            pressed && styles.pressed,
            selected && styles.selected,
          ]}
        >
          <Text variant="label" color={color}>
            {option.label}
          </Text>
          {option.count !== undefined && (
            <Text variant="detail" color={color}>
              {formatQuantity(option.count)}
            </Text>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Extends through the parent's padding, so that chips scroll to its edge.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  group: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
});
