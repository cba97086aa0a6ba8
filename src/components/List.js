import { useCallback, useContext, useImperativeHandle, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AlertIcon, OfflineIcon } from '../theme/icons.js';
import { colors, contentColumn, sizes, spacing } from '../theme/tokens.js';
import { EmptyState, LoadingState } from './EmptyState.js';
import { Icon } from './Icon.js';
import { Notice } from './Notice.js';
import { Text } from './Text.js';
import { ListStatusContext } from './contexts.js';
import { useRefreshControl } from './useRefreshControl.js';
import { useScrollToFocusedInput } from './useScrollToFocusedInput.js';

const OFFLINE_MESSAGE = 'No signal. This may be out of date.';

function getRowId(row) {
  return row.id;
}

function ListPlaceholder({ isLoading, isOffline, error, retryAction, empty }) {
  if (error) {
    return (
      <EmptyState
        icon={AlertIcon}
        tone="danger"
        title="Couldn’t load this list"
        message={error}
        action={retryAction}
      />
    );
  }
  if (isLoading && isOffline) {
    return (
      <EmptyState
        icon={OfflineIcon}
        tone="neutral"
        title="Waiting for signal"
        message="This list will load when you are back in range."
      />
    );
  }
  if (isLoading) {
    return <LoadingState />;
  }
  return empty ? <EmptyState {...empty} /> : null;
}

function OfflineLine() {
  return (
    <View style={styles.offline}>
      <Icon
        icon={OfflineIcon}
        color={colors.textMuted}
        size={sizes.iconSmall}
      />
      <Text variant="caption" muted style={styles.offlineText}>
        {OFFLINE_MESSAGE}
      </Text>
    </View>
  );
}

/**
 * A FlatList with loading, empty, offline and error states, safe for rows with
 * inputs. `isLoading`, `isOffline` and `onRefresh` default to ListStatusContext.
 * Other props, including `ref`, go to the FlatList.
 *
 * @param {object} [props.empty] EmptyState props.
 * @param {boolean} [props.hasInputs] Puts the offline line under the rows, so
 *   that they do not move under a finger when the signal drops.
 * @param {string} [props.error] Shown with a button that calls `onRetry`.
 * @param {() => Promise} [props.onRefresh] Pull to refresh.
 */
export function List(props) {
  const {
    ref,
    data,
    header,
    footer,
    empty,
    error,
    isLoading,
    isOffline,
    hasInputs = false,
    onRefresh,
    onRetry = onRefresh,
    contentStyle,
    ...listProps
  } = { ...useContext(ListStatusContext), ...props };
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current, []);
  const getScrollView = useCallback(
    () => listRef.current?.getNativeScrollRef(),
    [],
  );
  const scrollProps = useScrollToFocusedInput(getScrollView);
  const refreshControl = useRefreshControl(onRefresh);

  const retryAction = onRetry && {
    label: 'Try again',
    onPress: () => onRetry(),
  };
  const hasErrorAboveRows = Boolean(error) && data.length > 0;
  const mayBeStale = isOffline && !isLoading;
  const hasOfflineHeader = mayBeStale && !hasInputs;
  const hasOfflineFooter = mayBeStale && hasInputs;
  const hasHeader = hasOfflineHeader || hasErrorAboveRows || header;

  return (
    <FlatList
      ref={listRef}
      tabIndex={0}
      data={data}
      keyExtractor={getRowId}
      refreshControl={refreshControl}
      // On Android, clipping a row takes the focus from its input.
      removeClippedSubviews={false}
      windowSize={9}
      contentContainerStyle={[styles.content, contentStyle]}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        hasHeader ? (
          <View style={styles.header}>
            {hasOfflineHeader && <OfflineLine />}
            {hasErrorAboveRows && (
              <Notice tone="danger" message={error} action={retryAction} />
            )}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <ListPlaceholder
          isLoading={isLoading}
          isOffline={isOffline}
          error={error}
          retryAction={retryAction}
          empty={empty}
        />
      }
      ListFooterComponent={
        footer || hasOfflineFooter ? (
          <View style={styles.footer}>
            {footer}
            {hasOfflineFooter && <OfflineLine />}
          </View>
        ) : null
      }
      {...scrollProps}
      {...listProps}
    />
  );
}

// FlatList's offset estimates ignore `gap`, so rows are spaced by a separator.
function RowSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md, marginTop: spacing.md },
  separator: { height: spacing.md },
  offline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  offlineText: { flex: 1 },
});
