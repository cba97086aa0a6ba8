import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../theme/tokens.js';

/**
 * Returns a RefreshControl that spins until `onRefresh()` settles, if it is
 * given. `tintColor` is for iOS, whose spinner has no background of its own.
 */
export function useRefreshControl(onRefresh, tintColor = colors.navy) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={tintColor}
      colors={[colors.navy]}
    />
  ) : undefined;
}
