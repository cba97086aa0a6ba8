import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones } from '../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Tag({ label, tone = 'neutral', icon }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: background }]}>
        {icon && <Icon icon={icon} color={foreground} size={sizes.iconSmall} />}
        <Text variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
