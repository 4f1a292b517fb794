import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { useIsOnline } from './useIsOnline';

/** Returns a list's `refreshControl`, which spins only for a pull, not for a background refetch. */
export function useRefreshControl(refetch) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  if (!refetch) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.muted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
