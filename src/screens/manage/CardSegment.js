import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens.js';

/** One row of a card that is too long to render whole, in a List without separators. */
export function CardSegment({ isFirst, isLast, tinted = false, children }) {
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        tinted && styles.tinted,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  tinted: { backgroundColor: colors.surfaceTint },
});
