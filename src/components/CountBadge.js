import { StyleSheet, View } from 'react-native';
import {
  colors,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from '../theme/tokens.js';
import { Text } from './Text.js';

const MAX_SHOWN_COUNT = 999;

/** An amber count. Renders nothing for 0. */
export function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        color={colors.navy}
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.badge,
    minHeight: sizes.badge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
  },
});
