import { formatQuantity } from '@brimful/rules';
import { memo, useMemo } from 'react';
import {
  Card,
  CardHeader,
  LabelledValues,
  Tag,
  UnsentMark,
} from '../../components/index.js';
import {
  useCompany,
  useGetNow,
  useIsUnsent,
  useRow,
  useRowReader,
} from '../../store/index.js';
import { selectTakeProgress } from '../../store/selectors/counts.js';
import { WarningIcon } from '../../theme/icons.js';
import { formatDateTime } from '../../utils/formatTime.js';
import { useRowsWhileFocused } from '../shared/useRowsWhileFocused.js';
import { TakeProgress } from './TakeProgress.js';
import { TakeStatusTag } from './TakeStatusTag.js';
import { describeTakeKind } from './countLabels.js';

/** Returns the labelled values for who did `verb`, and when. */
function useAuthorPairs(verb, userId, time) {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const { displayName } = useRow('users', userId);
  return [
    { label: `${verb} by`, value: displayName },
    { label: 'When', value: formatDateTime(time, timeZone, getNow()) },
  ];
}

function OpenTakeDetails({ take }) {
  const progress = useRowsWhileFocused(selectTakeProgress, take);
  const pairs = useAuthorPairs('Started', take.startedBy, take.startedAt);
  return (
    <>
      <LabelledValues pairs={pairs} />
      <TakeProgress take={take} progress={progress} />
      {progress.conflictCount > 0 && (
        <Tag
          tone="warning"
          icon={WarningIcon}
          label={`${formatQuantity(progress.conflictCount)} counted twice`}
        />
      )}
    </>
  );
}

export function CompletedTakeDetails({ take }) {
  const rows = useRowReader();
  // Its lines are final, so a count in another take need not read them again.
  const { totalCount, varianceCount } = useMemo(
    () => selectTakeProgress(rows, take),
    [rows, take],
  );
  const pairs = useAuthorPairs('Completed', take.completedBy, take.completedAt);
  return (
    <LabelledValues
      pairs={[
        ...pairs,
        { label: 'Items', value: formatQuantity(totalCount) },
        { label: 'Variances', value: formatQuantity(varianceCount) },
      ]}
    />
  );
}

export const TakeCard = memo(function TakeCard({ take, onOpen }) {
  const location = useRow('locations', take.locationId);
  const isUnsent = useIsUnsent('stockTakes', take.id);
  return (
    <Card onPress={() => onOpen(take.id)}>
      <CardHeader
        title={location.name}
        subtitle={describeTakeKind(take)}
        accessory={<TakeStatusTag take={take} />}
      />
      {take.status === 'open' ? (
        <OpenTakeDetails take={take} />
      ) : (
        <CompletedTakeDetails take={take} />
      )}
      {isUnsent && <UnsentMark />}
    </Card>
  );
});
