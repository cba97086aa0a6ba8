import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/index.js';
import { spacing } from '../../theme/tokens.js';

/** The result of useItemActions as pills, narrow enough for three in a row. The last is the main one. */
export function ItemActionButtons({ actions, onNavigate }) {
  return (
    <View style={styles.row}>
      {actions.map(({ label, route, params }, index) => (
        <Button
          key={route}
          label={label}
          variant={index === actions.length - 1 ? 'primary' : 'outlined'}
          onPress={() => onNavigate(route, params)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
