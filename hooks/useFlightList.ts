import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import type {CachedFlightList} from 'network/flightCache';
import {defineFlightListQuery} from 'network/flightQueries';

/** Upcoming and past flights, in no particular order. */
export function useFlightList(): UseQueryResult<CachedFlightList> {
  return useQuery(defineFlightListQuery(useRuntime(), useOwnerId()));
}
