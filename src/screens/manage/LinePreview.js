import { View } from 'react-native';
import { formatQuantity } from '@brimful/rules';
import { Text } from '../../components/index.js';

/** Shows `describeLine(line)` for the first `maxCount` of `lines`, and counts the rest. */
export function LinePreview({ lines, describeLine, maxCount = 3 }) {
  // "and 1 more" would take the same room as the line that it hides.
  const shownCount = lines.length > maxCount + 1 ? maxCount : lines.length;
  return (
    <View>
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
