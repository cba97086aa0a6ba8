import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '@brimful/rules';
import { Text } from '../../components/index.js';
import { spacing } from '../../theme/tokens.js';

const PREVIEW_LINE_COUNT = 3;

/** Shows `describeLine(line)` for the first few `lines`, and counts the rest. */
export function LinePreview({ lines, describeLine }) {
  // "and 1 more" would take the same room as the line that it hides.
  const shownCount =
    lines.length > PREVIEW_LINE_COUNT + 1 ? PREVIEW_LINE_COUNT : lines.length;
  return (
    <View style={styles.lines}>
      {lines.slice(0, shownCount).map((line, index) => (
        <Text key={index} variant="detail">
          {describeLine(line)}
        </Text>
      ))}
      {lines.length > shownCount && (
        <Text variant="detail" muted>
          and {formatQuantity(lines.length - shownCount)} more
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
});
