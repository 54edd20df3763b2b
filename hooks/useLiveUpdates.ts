import {useHasValidToken} from 'hooks/useHasValidToken';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {startLiveRefresh} from 'network/liveRefresh';
import {useEffect} from 'react';

/** Updates the open app's flights without a pull. */
export function useLiveUpdates(): void {
  const runtime = useRuntime();
  const ownerId = useOwnerId();
  const hasValidToken = useHasValidToken();
  useEffect(
    () => startLiveRefresh(runtime, ownerId, hasValidToken),
    [runtime, ownerId, hasValidToken],
  );
}
