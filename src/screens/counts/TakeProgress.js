import { formatQuantity } from '@brimful/rules';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '../../components/index.js';
import { spacing } from '../../theme/tokens.js';
import { formatCount } from '../../utils/formatText.js';

export function describeProgress(take, { countedCount, totalCount }) {
  return take.kind === 'spot'
    ? `${formatCount(countedCount, 'item')} counted`
    : `${formatQuantity(countedCount)} of ${formatQuantity(totalCount)} counted`;
}

export function TakeProgress({ take, progress }) {
  return (
    <View style={styles.progress}>
      <Text variant="label">{describeProgress(take, progress)}</Text>
      {take.kind === 'full' && (
        <ProgressBar
          label="Items counted"
          value={progress.countedCount}
          max={progress.totalCount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
});
