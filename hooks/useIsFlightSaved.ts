import {hashKey, notifyManager} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {getFlightDetailKey, getFlightListKey} from 'network/queryKeys';
import {useCallback, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';

/** True when the flight is in the device's storage, so that it opens offline. Starts no request. */
export function useIsFlightSaved(flightId: string): boolean {
  const {queryClient, cacheWriteFailures} = useRuntime();
  const ownerId = useOwnerId();
  const detailKey = getFlightDetailKey(ownerId, flightId);
  const subscribeToCache = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  const isCached = useSyncExternalStore(
    subscribeToCache,
    () => queryClient.getQueryData(detailKey) !== undefined,
  );
  const hasWriteFailed = useStore(cacheWriteFailures, failures =>
    [detailKey, getFlightListKey(ownerId)].some(queryKey => failures[hashKey(queryKey)]),
  );
  return isCached && !hasWriteFailed;
}
