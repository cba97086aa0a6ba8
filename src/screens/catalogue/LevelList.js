import { formatQuantity, getLocalDate, sumQuantities } from '@brimful/rules';
import {
  Card,
  CardHeader,
  LabelledValues,
  List,
  ListRow,
  Tag,
  UnsentMark,
} from '../../components/index.js';
import { useCompany, useGetNow, useIsUnsent } from '../../store/index.js';
import { formatDateTime, formatRelativeDate } from '../../utils/formatTime.js';
import { LevelFreshness } from './LevelFreshness.js';

const NO_LEVELS = {
  title: 'None in stock',
  message: 'No shop, yard or van has a level for this item yet.',
};

function getLocationId({ location }) {
  return location.id;
}

function describeLevelAge({ updatedAt, countedAt }, timeZone, now) {
  const time = formatDateTime(updatedAt, timeZone, now);
  if (!countedAt) {
    return `Changed: ${time}`;
  }
  const countDay = formatRelativeDate(
    getLocalDate(countedAt, timeZone),
    getLocalDate(now, timeZone),
  );
  return countedAt === updatedAt
    ? `Counted: ${time}`
    : `Changed: ${time}\nCounted: ${countDay}`;
}

function LevelCard({ location, level, fullQty, unit, isOwnVan, onPress }) {
  const { timeZone } = useCompany();
  const getNow = useGetNow();
  const isUnsent = useIsUnsent('stockLevels', level);
  const title = [
    isOwnVan && 'My van',
    location.name,
    !location.active && 'retired',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card flush>
      <ListRow
        title={title}
        subtitle={describeLevelAge(level, timeZone, getNow())}
        value={
          fullQty
            ? `${formatQuantity(level.quantity)} of ${formatQuantity(fullQty)}`
            : formatQuantity(level.quantity, unit)
        }
        onPress={onPress}
      >
        {isUnsent && <UnsentMark />}
      </ListRow>
    </Card>
  );
}

function ItemSummaryCard({ item, levels }) {
  const formatTotal = isVan =>
    formatQuantity(
      sumQuantities(
        levels
          .filter(({ location }) => (location.kind === 'van') === isVan)
          .map(({ level }) => level.quantity),
      ),
      item.unit,
    );
  return (
    <Card>
      <CardHeader
        title={item.name}
        subtitle={item.sku}
        accessory={
          !item.active && <Tag tone="warning" label="No longer stocked" />
        }
      />
      <LabelledValues
        pairs={[
          { label: 'In stores', value: formatTotal(false) },
          { label: 'On vans', value: formatTotal(true) },
        ]}
      />
      <LevelFreshness />
    </Card>
  );
}

/** `levels` is the result of selectItemLevels. */
export function LevelList({ item, levels, vanId, onOpenLocation }) {
  function renderLevel({ item: entry }) {
    return (
      <LevelCard
        {...entry}
        unit={item.unit}
        isOwnVan={entry.location.id === vanId}
        onPress={() => onOpenLocation(entry.location)}
      />
    );
  }

  return (
    <List
      data={levels}
      keyExtractor={getLocationId}
      renderItem={renderLevel}
      header={<ItemSummaryCard item={item} levels={levels} />}
      isOffline={false}
      empty={NO_LEVELS}
    />
  );
}
