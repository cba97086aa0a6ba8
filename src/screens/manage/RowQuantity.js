import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@brimful/rules';
import { Text } from '../../components/index.js';

/** A quantity over its unit, for the trailing edge of a row. */
export function RowQuantity({ quantity, unit }) {
  return (
    <View style={styles.quantity}>
      <Text variant="heading">{formatQuantity(quantity)}</Text>
      <Text variant="caption" muted style={styles.unit}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { maxWidth: '35%', alignItems: 'flex-end' },
  unit: { textAlign: 'right' },
});
