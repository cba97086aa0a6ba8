import { getRowKey } from '@brimful/rules';
import { useMemo } from 'react';
import { List, Notice, Toolbar } from '../../components/index.js';
import { useHistoryFeed } from '../../store/index.js';
import { HistoryIcon, OfflineIcon } from '../../theme/icons.js';
import { OlderEntries } from '../shared/OlderEntries.js';
import { LocationFilter } from './LocationFilter.js';
import { MovementCard } from './MovementCard.js';
import { indexCauseReasons } from './describeMovement.js';

const NO_MOVEMENTS = {
  icon: HistoryIcon,
  title: 'No movements yet',
  message: 'Loads, uses, counts and desk figures will be listed here.',
};
const NO_RECENT_MOVEMENTS = { icon: HistoryIcon, title: 'No recent movements' };

function getMovementKey(movement) {
  return getRowKey('movements', movement);
}

function MovementFeed({ itemId, locationId }) {
  const feed = useHistoryFeed({
    feed: 'itemMovements',
    id: itemId,
    filterId: locationId,
  });
  const { rows, hasMore, isLoading, isOffline, error, loadMore } = feed;
  const causeReasons = useMemo(() => indexCauseReasons(rows), [rows]);
  // Without the server even recent desk figures are missing, so say so at the top.
  const isIncomplete = isOffline && hasMore;
  const canLoadOlder = rows.length > 0 && !isOffline && !error;

  function renderMovement({ item: movement }) {
    return (
      <MovementCard
        movement={movement}
        causeReason={causeReasons.get(movement.sourceId)}
      />
    );
  }

  return (
    <List
      data={rows}
      keyExtractor={getMovementKey}
      renderItem={renderMovement}
      isLoading={isLoading}
      isOffline={isOffline && !isIncomplete}
      error={isOffline ? null : error}
      onRetry={loadMore}
      onEndReached={error ? undefined : loadMore}
      empty={isIncomplete ? NO_RECENT_MOVEMENTS : NO_MOVEMENTS}
      header={
        isIncomplete && (
          <Notice
            tone="neutral"
            icon={OfflineIcon}
            message="No signal. Older movements and figures from the desk system will show when you are back in range."
          />
        )
      }
      footer={canLoadOlder && <OlderEntries feed={feed} />}
    />
  );
}

/** An item's movements. `levels` is the result of selectItemLevels. */
export function MovementList({ item, levels, locationId, onLocationChange }) {
  // A pull does not carry desk movements, so a new import restarts the paging.
  const importTimes = levels.map(({ level }) => level.importedAt).join('');
  return (
    <>
      <Toolbar>
        <LocationFilter
          levels={levels}
          unit={item.unit}
          locationId={locationId}
          onChange={onLocationChange}
        />
      </Toolbar>
      <MovementFeed
        key={`${locationId}:${importTimes}`}
        itemId={item.id}
        locationId={locationId}
      />
    </>
  );
}
