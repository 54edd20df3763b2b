import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {defineGuestMergeQuery, type MergedFlightIds} from 'network/guestMerge';
import {useSessionStore} from 'stores/sessionStore';
import {MINUTE_MS} from 'utils/time';

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Runs the merge of guest flights while an account is pending. Undefined when none is. */
export function useGuestMerge(): UseQueryResult<MergedFlightIds> | undefined {
  const runtime = useRuntime();
  const accountId = useSessionStore(session => session.pendingAccount?.id);
  const queries =
    accountId === undefined
      ? []
      : [
          {
            ...defineGuestMergeQuery(runtime, accountId),
            refetchInterval: RETRY_INTERVAL_MS,
            retryOnMount: false,
          },
        ];
  return useQueries({queries})[0];
}
