import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/tokens.js';
import { Button } from './Button.js';
import { CountBadge } from './CountBadge.js';
import { Text } from './Text.js';

/** `action` is Button props, shown as a plain button on the right. */
export function SectionHeading({ title, count, action }) {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        color={colors.navy}
        style={styles.title}
      >
        {title}
      </Text>
      <CountBadge count={count} />
      {action && (
        <Button compact variant="plain" style={styles.action} {...action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  title: { flexShrink: 1 },
  action: { marginLeft: 'auto' },
});
