import { memo } from 'react';
import { formatQuantity, subtractQuantities } from '@brimful/rules';
import {
  ChoiceRow,
  ListRow,
  Text,
  UnsentMark,
} from '../../../components/index.js';
import {
  useCompany,
  useGetNow,
  useIsUnsent,
  useRow,
} from '../../../store/index.js';
import { sumLineQuantities } from '../../../store/selectors/reorders.js';
import { formatCount } from '../../../utils/formatText.js';
import { formatDateTime } from '../../../utils/formatTime.js';
import { CardSegment } from '../CardSegment.js';
import { RowQuantity } from '../RowQuantity.js';

function describeLine({ van, item, quantity }, grouping) {
  return {
    title: grouping === 'van' ? item.name : van.reg,
    trailing: <RowQuantity quantity={quantity} unit={item.unit} />,
  };
}

function describeGroup({ name, lines }, grouping) {
  const [{ item }] = lines;
  return grouping === 'van'
    ? {
        title: name,
        trailing: (
          <Text variant="detail" muted>
            {formatCount(lines.length, 'line')}
          </Text>
        ),
      }
    : {
        title: name,
        subtitle: item.sku,
        trailing: (
          <RowQuantity quantity={sumLineQuantities(lines)} unit={item.unit} />
        ),
      };
}

/** With `onSelect(lines, isSelected)` it is a checkbox for the whole group. */
export const GroupHeader = memo(function GroupHeader({
  group,
  grouping,
  isSelected,
  onSelect,
}) {
  const content = describeGroup(group, grouping);
  return (
    <CardSegment isFirst tinted>
      {onSelect ? (
        <ChoiceRow
          checked={isSelected}
          onPress={() => onSelect(group.lines, !isSelected)}
          {...content}
        />
      ) : (
        <ListRow {...content} />
      )}
    </CardSegment>
  );
});

/** `selectedQuantity` is undefined while the line is not selected. */
export const LineToOrder = memo(function LineToOrder({
  line,
  grouping,
  isLast,
  selectedQuantity,
  onSelect,
}) {
  const { entry, item, quantity, onOrder } = line;
  const isUnsent = useIsUnsent('reorders', entry.id);
  const isSelected = selectedQuantity !== undefined;
  const details = [
    grouping === 'van' && item.sku,
    `Needed ${formatQuantity(entry.qtyNeeded)}`,
  ];
  return (
    <CardSegment isLast={isLast}>
      <ChoiceRow
        checked={isSelected}
        onPress={() => onSelect([line], !isSelected)}
        subtitle={details.filter(Boolean).join(' · ')}
        {...describeLine(
          { ...line, quantity: selectedQuantity ?? quantity },
          grouping,
        )}
      >
        {onOrder > 0 && (
          <Text variant="label" tone="info">
            On order {formatQuantity(onOrder)} · To order{' '}
            {formatQuantity(quantity)}
          </Text>
        )}
        {isSelected && selectedQuantity !== quantity && (
          <Text variant="label" tone="warning">
            Now {formatQuantity(quantity)} to order. Untick to update.
          </Text>
        )}
        {isUnsent && <UnsentMark />}
      </ChoiceRow>
    </CardSegment>
  );
});

export const LineOnOrder = memo(function LineOnOrder({
  line,
  grouping,
  isLast,
}) {
  const { id, qtyOrdered, orderedAt, orderedBy } = line.entry;
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const { displayName } = useRow('users', orderedBy);
  const isUnsent = useIsUnsent('reorders', id);
  const loadedQuantity = subtractQuantities(qtyOrdered, line.quantity);
  return (
    <CardSegment isLast={isLast}>
      <ListRow
        subtitle={`${formatDateTime(orderedAt, timeZone, getNow())} · ${displayName}`}
        {...describeLine(line, grouping)}
      >
        {loadedQuantity > 0 && (
          <Text variant="label" tone="info">
            {formatQuantity(loadedQuantity)} of {formatQuantity(qtyOrdered)}{' '}
            loaded
          </Text>
        )}
        {isUnsent && <UnsentMark />}
      </ListRow>
    </CardSegment>
  );
});
