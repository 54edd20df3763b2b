import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import type {CachedFlightDetail} from 'network/flightCache';
import {defineFlightDetailQuery} from 'network/flightQueries';

export function useFlightDetail(
  flightId: string,
  options: {refetchInterval?: number | false} = {},
): UseQueryResult<CachedFlightDetail> {
  return useQuery({...defineFlightDetailQuery(useRuntime(), useOwnerId(), flightId), ...options});
}
