import { Button, Notice, Text } from '../../components/index.js';

/** The footer of a List that shows `feed`, a result of useHistoryFeed. */
export function OlderEntries({ feed }) {
  const { hasMore, isOffline, isLoading, error, loadMore } = feed;
  if (!hasMore) {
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
        tone="warning"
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
