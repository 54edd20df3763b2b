import {useQuery} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {defineFlightListQuery} from 'network/flightQueries';
import {isFlightListed} from 'utils/flights/flightSummary';

/** Whether a listed flight has its notifications turned on. It reads the cache only. */
export function useHasNotifyingFlight(): boolean {
  const runtime = useRuntime();
  const {clock} = runtime.services;
  const query = useQuery({
    ...defineFlightListQuery(runtime, useOwnerId()),
    enabled: false,
    select: ({flights}) =>
      flights.some(flight => flight.notifyEnabled && isFlightListed(flight, clock.getTime())),
  });
  return query.data ?? false;
}
