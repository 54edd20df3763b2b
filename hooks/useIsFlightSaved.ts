import {notifyManager} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {getFlightDetailKey} from 'network/queryKeys';
import {useCallback, useSyncExternalStore} from 'react';

/** True when the flight's detail is cached, so that it opens offline. This starts no request. */
export function useIsFlightSaved(flightId: string): boolean {
  const {queryClient} = useRuntime();
  const detailKey = getFlightDetailKey(useOwnerId(), flightId);
  const subscribeToCache = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(
    subscribeToCache,
    () => queryClient.getQueryData(detailKey) !== undefined,
  );
}
