import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens.js';

const MIN_BUTTON_WIDTH = 108;

/** Puts buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: MIN_BUTTON_WIDTH, maxWidth: '100%' },
});
