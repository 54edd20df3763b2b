import {onlineManager, QueryClient} from '@tanstack/react-query';
import {ConnectionError} from 'network/errors';

const DEFAULT_STALE_TIME_MS = 30_000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount === 0 && error instanceof ConnectionError && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  // Cabin Wi-Fi misleads connectivity checks, so a request is always attempted, never paused.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: DEFAULT_STALE_TIME_MS,
        gcTime: Infinity,
        retry: shouldRetryQuery,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}
