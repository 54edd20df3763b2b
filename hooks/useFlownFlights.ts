import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useNow} from 'hooks/useNow';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import type {CachedFlightList} from 'network/flightCache';
import {defineFlightListQuery} from 'network/flightQueries';
import {useCallback} from 'react';
import {selectFlownFlights} from 'utils/logbook/logbookEntries';

/** The logbook's flights. Structural sharing keeps the array's identity until they change. */
export function useFlownFlights(): UseQueryResult<CachedFlightList> {
  const nowMs = useNow();
  const select = useCallback(
    (list: CachedFlightList) => ({...list, flights: selectFlownFlights(list.flights, nowMs)}),
    [nowMs],
  );
  return useQuery({...defineFlightListQuery(useRuntime(), useOwnerId()), select});
}
