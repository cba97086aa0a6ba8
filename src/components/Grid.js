import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { useLayoutSize } from './useLayoutSize.js';

/** Equal columns, with fewer of them when a cell would be under `minCellWidth`. */
export function Grid({ children, columns = 2, minCellWidth = 84, style }) {
  const { fontScale } = useWindowDimensions();
  const [{ width }, handleLayout] = useLayoutSize();
  const fittingColumns = Math.floor(
    width / (minCellWidth * fontScale + spacing.md),
  );
  const columnCount =
    width === 0 ? columns : Math.max(1, Math.min(columns, fittingColumns));
  const cellStyle = [
    styles.cell,
    { width: `${Math.floor(10000 / columnCount) / 100}%` },
  ];
  return (
    <View style={style}>
      <View style={styles.grid} onLayout={handleLayout}>
        {Children.map(
          children,
          child => child && <View style={cellStyle}>{child}</View>,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.md / 2,
  },
  cell: { flexGrow: 1, paddingHorizontal: spacing.md / 2 },
});
