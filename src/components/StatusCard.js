import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@brimful/rules';
import { spacing, typography } from '../theme/tokens.js';
import { Card } from './Card.js';
import { IconDisc } from './IconDisc.js';
import { Text } from './Text.js';
import { useLayoutSize } from './useLayoutSize.js';

// Depends on width, not on the text, so that neighbouring cards match.
const MIN_WIDTH_FOR_INLINE_VALUE = 124;

/** `value` is a count, shown large, or a short status such as "Not done". */
export function StatusCard({ icon, tone, label, value, detail, onPress }) {
  const [{ width }, handleLayout] = useLayoutSize();
  const isNarrow = width > 0 && width < MIN_WIDTH_FOR_INLINE_VALUE;
  const isCount = typeof value === 'number';
  const valueText = isCount ? formatQuantity(value) : value;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View
        onLayout={handleLayout}
        style={[styles.figure, isNarrow && styles.narrowFigure]}
      >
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
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  narrowFigure: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-start',
  },
  value: { maxWidth: '100%', lineHeight: typography.display.lineHeight },
});
