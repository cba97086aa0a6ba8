import { memo } from 'react';
import { Card, ListRow, Text, UnsentMark } from '../../components/index.js';
import {
  useCompany,
  useGetNow,
  useIsUnsent,
  useRows,
} from '../../store/index.js';
import { selectMovementContext } from '../../store/selectors/catalogue.js';
import { formatSignedQuantity } from '../../utils/formatText.js';
import { formatDateTime } from '../../utils/formatTime.js';
import { describeMovement } from './describeMovement.js';

export const MovementCard = memo(function MovementCard({
  movement,
  causeReason,
}) {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const context = useRows(selectMovementContext, movement);
  const isUnsent = useIsUnsent('movements', movement);
  const { title, note } = describeMovement(movement, {
    ...context,
    causeReason,
  });
  const { at, delta } = movement;
  const attribution = [context.location?.name, context.user?.displayName]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card flush>
      <ListRow
        title={title}
        subtitle={`${attribution}\n${formatDateTime(at, timeZone, getNow())}`}
        trailing={
          <Text variant="heading" tone={delta > 0 ? 'success' : undefined}>
            {formatSignedQuantity(delta)}
          </Text>
        }
      >
        {note && <Text variant="detail">{note}</Text>}
        {isUnsent && <UnsentMark />}
      </ListRow>
    </Card>
  );
});
