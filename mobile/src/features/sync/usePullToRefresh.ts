import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { useSyncNow } from './useSyncNow';

/** Returns the props of a RefreshControl that syncs, or undefined while there is nothing to sync with. */
export function usePullToRefresh(): RefreshControlProps | undefined {
  const { colors } = useTheme();
  const { canSync, isSyncing, syncNow } = useSyncNow();
  if (!canSync) return undefined;
  return {
    refreshing: isSyncing,
    onRefresh: syncNow,
    tintColor: colors.secondary,
    colors: [colors.accent],
    progressBackgroundColor: colors.surface,
  };
}
