import type {QueryClient} from '@tanstack/react-query';
import {defineFlightListQuery} from 'network/flightQueries';
import {defineSentMessagesQuery} from 'network/notificationQueries';
import {syncNotifications} from 'network/notificationSync';
import {getOwnerKey} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import {runWithTimeout} from 'network/timeout';
import {useSessionStore} from 'stores/sessionStore';

// The query client pauses a retry until the app is in the foreground, so a download can stall.
const DOWNLOAD_TIMEOUT_MS = 60_000;

function waitForQueries(queryClient: QueryClient, queryKey: string[]): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = queryClient.getQueryCache().subscribe(resolveIfIdle);
    function resolveIfIdle(): void {
      if (queryClient.isFetching({queryKey}) === 0) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfIdle();
  });
}

async function downloadUpdates(runtime: Runtime): Promise<void> {
  const {queryClient} = runtime;
  const ownerId = useSessionStore.getState().account?.id ?? null;
  const options = {staleTime: 0, retry: false};
  try {
    await Promise.all([
      queryClient.query({...defineFlightListQuery(runtime, ownerId), ...options}),
      queryClient.query({...defineSentMessagesQuery(runtime, ownerId), ...options}),
    ]);
  } finally {
    // The list query starts the downloads of its flights without awaiting them.
    await waitForQueries(queryClient, getOwnerKey(ownerId));
  }
}

/** Refreshes the listed flights, then syncs notifications with whatever was downloaded. */
export async function runBackgroundRefresh(runtime: Runtime): Promise<void> {
  try {
    await runWithTimeout(DOWNLOAD_TIMEOUT_MS, () => downloadUpdates(runtime));
  } finally {
    await syncNotifications(runtime, {shouldRenew: true});
  }
}
