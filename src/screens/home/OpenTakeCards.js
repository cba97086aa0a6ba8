import { formatQuantity } from '@brimful/rules';
import { Card, CardHeader, Icon, ProgressBar } from '../../components/index.js';
import { selectOpenTakes } from '../../store/selectors/counts.js';
import { ChevronRightIcon } from '../../theme/icons.js';
import { colors } from '../../theme/tokens.js';
import { formatCount } from '../../utils/formatText.js';
import { useOpenDestination } from './destinations.js';
import { useDeferredRows } from '../shared/useRowsWhileFocused.js';

const MAX_SHOWN_COUNT = 3;

function OpenTakeCard({ take, location, countedCount, totalCount }) {
  const openDestination = useOpenDestination();
  const isSpotCount = take.kind === 'spot';
  const progress = isSpotCount
    ? `Spot count · ${formatCount(countedCount, 'item')} counted`
    : `Stock take · ${formatQuantity(countedCount)} of ${formatQuantity(totalCount)} counted`;
  return (
    <Card
      onPress={() =>
        openDestination({
          name: 'CountSheet',
          params: { stockTakeId: take.id },
        })
      }
    >
      <CardHeader
        title={location.name}
        subtitle={progress}
        accessory={<Icon icon={ChevronRightIcon} color={colors.slate} />}
      />
      {!isSpotCount && (
        <ProgressBar label="Counted" value={countedCount} max={totalCount} />
      )}
    </Card>
  );
}

export function OpenTakeCards() {
  const openTakes = useDeferredRows(selectOpenTakes) ?? [];
  return openTakes
    .slice(0, MAX_SHOWN_COUNT)
    .map(openTake => <OpenTakeCard key={openTake.take.id} {...openTake} />);
}
