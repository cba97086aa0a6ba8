import { formatQuantity, getCountTotal } from '@brimful/rules';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from '../../components/index.js';
import { useSave } from '../../store/index.js';
import { spacing } from '../../theme/tokens.js';
import { LineChoices } from './LineChoices.js';
import { useCountAuthor } from './useCountAuthor.js';

function CountFigure({ count }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="detail" style={styles.author}>
        {useCountAuthor(count)}
      </Text>
      <Text variant="bodyStrong">{formatQuantity(count.counted)}</Text>
    </View>
  );
}

/** Settles a line that has several counts, as their sum or as any one of them. */
export function ConflictChoices({ line }) {
  const { save, createId, problem } = useSave();
  const { stockTakeId, itemId, counts } = line;
  const total = getCountTotal(line);
  // Counts are oldest first, so of equal figures the latest is offered.
  const countsByFigure = new Map(counts.map(count => [count.counted, count]));

  function createChoice(label, counted, count) {
    return {
      label: `${label} ${formatQuantity(counted)}`,
      onPress() {
        Keyboard.dismiss();
        save('saveCount', {
          id: createId(),
          stockTakeId,
          itemId,
          counted,
          replaces: line.counts.map(({ id }) => id),
          countedAt: count.countedAt,
        });
      },
    };
  }

  return (
    <LineChoices
      question={
        total === null
          ? 'Changed on two phones at once. Choose one, then correct it if you need to.'
          : 'Counted twice. Use one figure, or add them if they were in different places.'
      }
      error={problem?.detail}
      choices={[
        ...Array.from(countsByFigure, ([figure, count]) =>
          createChoice('Use', figure, count),
        ),
        ...(total === null
          ? []
          : [createChoice('Add to make', total, counts.at(-1))]),
      ]}
    >
      {counts.map(count => (
        <CountFigure key={count.id} count={count} />
      ))}
    </LineChoices>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  author: { flex: 1 },
});
