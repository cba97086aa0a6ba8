import { useMemo, useState } from 'react';
import { List } from '../../../components/index.js';
import { useHistoryFeed, useToday } from '../../../store/index.js';
import { HistoryIcon } from '../../../theme/icons.js';
import { OlderEntries } from '../../shared/OlderEntries.js';
import { CorrectDialog } from './CorrectDialog.js';
import { HistoryRow } from './HistoryRow.js';

const EMPTY_STATE = {
  icon: HistoryIcon,
  title: 'No history yet',
  message: 'Everything loaded into this van or used from it will show here.',
};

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
        footer={feed.rows.length > 0 && <OlderEntries feed={feed} />}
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
