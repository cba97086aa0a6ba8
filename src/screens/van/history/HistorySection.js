import { useMemo, useState } from 'react';
import { Button, List, Notice, Text } from '../../../components/index.js';
import { useHistoryFeed, useToday } from '../../../store/index.js';
import { HistoryIcon } from '../../../theme/icons.js';
import { CorrectDialog } from './CorrectDialog.js';
import { HistoryRow } from './HistoryRow.js';

const EMPTY_STATE = {
  icon: HistoryIcon,
  title: 'No history yet',
  message: 'Everything loaded into this van or used from it will show here.',
};

function renderFooter({
  rows,
  hasMore,
  isLoading,
  isOffline,
  error,
  loadMore,
}) {
  if (!hasMore || rows.length === 0) {
    return null;
  }
  if (isOffline) {
    return (
      <Text variant="detail" muted>
        Older entries need signal.
      </Text>
    );
  }
  if (error) {
    return (
      <Notice
        tone="danger"
        message={error}
        action={{ label: 'Try again', onPress: loadMore }}
      />
    );
  }
  return (
    <Button
      compact
      variant="outlined"
      label="Show older entries"
      busy={isLoading}
      onPress={loadMore}
    />
  );
}

export function HistorySection({ van }) {
  const today = useToday();
  const feed = useHistoryFeed({ feed: 'vanEvents', id: van.id });
  const [eventToCorrect, setEventToCorrect] = useState(null);
  const eventsById = useMemo(
    () => new Map(feed.rows.map(event => [event.id, event])),
    [feed.rows],
  );

  function renderEvent({ item: event }) {
    return (
      <HistoryRow
        event={event}
        original={eventsById.get(event.correctsId)}
        today={today}
        onCorrect={setEventToCorrect}
      />
    );
  }

  return (
    <>
      <List
        data={feed.rows}
        renderItem={renderEvent}
        empty={EMPTY_STATE}
        isLoading={feed.isLoading}
        error={feed.rows.length === 0 ? feed.error : null}
        onRetry={feed.loadMore}
        onEndReached={feed.error ? undefined : feed.loadMore}
        footer={renderFooter(feed)}
      />
      {eventToCorrect && (
        <CorrectDialog
          event={eventToCorrect}
          onClose={() => setEventToCorrect(null)}
        />
      )}
    </>
  );
}
