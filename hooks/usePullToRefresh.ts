import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {getOwnerKey} from 'network/queryKeys';
import {useState} from 'react';
import type {RefreshControlProps} from 'react-native';
import {useTheme} from 'theme/useTheme';

/** Props for a `RefreshControl` that refetches the user's data. Only a pull shows its spinner. */
export function usePullToRefresh(): RefreshControlProps {
  const {queryClient} = useRuntime();
  const ownerId = useOwnerId();
  const theme = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries({queryKey: getOwnerKey(ownerId)});
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: () => void refreshQueries(),
    tintColor: theme.secondaryText,
    colors: [theme.tones.primary.fill],
    progressBackgroundColor: theme.surface,
  };
}
