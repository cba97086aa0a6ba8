import { canDiscardTake } from '@brimful/rules';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  CardHeader,
  IconButton,
  UnsentMark,
} from '../../components/index.js';
import { useCurrentUser, useIsUnsent, useRows } from '../../store/index.js';
import { selectTakeProgress } from '../../store/selectors/counts.js';
import { DeleteIcon } from '../../theme/icons.js';
import { spacing } from '../../theme/tokens.js';
import { CompletedTakeDetails } from './TakeCard.js';
import { TakeProgress } from './TakeProgress.js';
import { TakeStatusTag } from './TakeStatusTag.js';
import { describeTakeKind, getTakeNoun } from './countLabels.js';

function LiveProgress({ take }) {
  const progress = useRows(selectTakeProgress, take);
  return <TakeProgress take={take} progress={progress} />;
}

export function SheetSummary({ take, onDiscard }) {
  const user = useCurrentUser();
  const isUnsent = useIsUnsent('stockTakes', take.id);
  const isOpen = take.status === 'open';
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.details}>
          <CardHeader
            title={describeTakeKind(take)}
            accessory={<TakeStatusTag take={take} />}
          />
          {isOpen ? (
            <LiveProgress take={take} />
          ) : (
            <CompletedTakeDetails take={take} />
          )}
          {!isOpen && isUnsent && <UnsentMark />}
        </View>
        {canDiscardTake(user, take) && (
          <IconButton
            icon={DeleteIcon}
            label={`Discard this ${getTakeNoun(take)}`}
            style={styles.discard}
            onPress={onDiscard}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1, gap: spacing.sm },
  discard: { marginRight: -spacing.sm },
});
