import {type Query, useQueries, type UseQueryResult} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {type MergedFlightIds, RejectedFlightError} from 'network/guestFlightUpload';
import {defineGuestMergeQuery} from 'network/guestMerge';
import {useSessionStore} from 'stores/sessionStore';
import {MINUTE_MS} from 'utils/time';

const RETRY_INTERVAL_MS = MINUTE_MS;

function getRetryInterval({state}: Pick<Query<MergedFlightIds>, 'state'>): number | false {
  return state.error instanceof RejectedFlightError ? false : RETRY_INTERVAL_MS;
}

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
            refetchInterval: getRetryInterval,
            retryOnMount: false,
          },
        ];
  return useQueries({queries})[0];
}
