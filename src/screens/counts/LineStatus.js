import { StyleSheet, View } from 'react-native';
import { Tag, Text, UnsentMark } from '../../components/index.js';
import { useIsUnsent } from '../../store/index.js';
import { spacing } from '../../theme/tokens.js';
import { useCountAuthor } from './useCountAuthor.js';

const OUTCOME_LABELS = {
  zeroed: 'Not counted, saved as 0',
  counted_elsewhere: 'Counted in another stock take',
  desk_stands: 'The desk’s later figure stands',
};

export function LineStatus({ line }) {
  const author = useCountAuthor(line);
  const isUnsent = useIsUnsent('countLines', line);
  const outcomeLabel = OUTCOME_LABELS[line.outcome];
  return (
    <View style={styles.status}>
      {line.counts.length === 1 && (
        <Text variant="caption" muted style={styles.author}>
          {author}
        </Text>
      )}
      {outcomeLabel && <Tag tone="warning" label={outcomeLabel} />}
      {isUnsent && <UnsentMark />}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  author: { flexShrink: 1 },
});
