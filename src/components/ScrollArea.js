import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { contentColumn, spacing } from '../theme/tokens.js';
import { useRefreshControl } from './useRefreshControl.js';
import { useScrollToFocusedInput } from './useScrollToFocusedInput.js';

/** A padded, scrolling column with gaps between its children. */
export function ScrollArea({ children, onRefresh, style, contentStyle }) {
  const scrollViewRef = useRef(null);
  const getScrollView = useCallback(() => scrollViewRef.current, []);
  const scrollProps = useScrollToFocusedInput(getScrollView);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      refreshControl={refreshControl}
      alwaysBounceVertical={Boolean(onRefresh)}
      style={style}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
});
