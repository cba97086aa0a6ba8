import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../theme/tokens.js';

/** Returns a RefreshControl that spins until `onRefresh()` settles, if it is given. */
export function useRefreshControl(onRefresh) {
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
      tintColor={colors.navy}
      colors={[colors.navy]}
    />
  ) : undefined;
}
