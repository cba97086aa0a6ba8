import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@brimful/rules';
import { spacing } from '../theme/tokens.js';
import { Card } from './Card.js';
import { IconDisc } from './IconDisc.js';
import { Text } from './Text.js';

/** `value` is a count, shown large, or a short status such as "Not done". */
export function StatusCard({ icon, tone, label, value, detail, onPress }) {
  const isCount = typeof value === 'number';
  const valueText = isCount ? formatQuantity(value) : value;
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={[label, valueText, detail].filter(Boolean).join(', ')}
      style={styles.card}
    >
      <View style={styles.figure}>
        <IconDisc icon={icon} tone={tone} />
        <Text variant={isCount ? 'display' : 'heading'} style={styles.value}>
          {valueText}
        </Text>
      </View>
      <View>
        <Text variant="label">{label}</Text>
        {detail ? (
          <Text variant="caption" muted>
            {detail}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  value: { maxWidth: '100%' },
});
