import {useQuery} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {defineFlightListQuery} from 'network/flightQueries';
import {useNotificationStore} from 'stores/notificationStore';
import {isFlightListed} from 'utils/flights/flightSummary';

/** Whether the user has requested notifications for a listed flight. It reads the cache only. */
export function useHasNotifyingFlight(): boolean {
  const runtime = useRuntime();
  const {clock} = runtime.services;
  const refusedFlightIds = useNotificationStore(state => state.refusedFlightIds);
  const query = useQuery({
    ...defineFlightListQuery(runtime, useOwnerId()),
    enabled: false,
    select: ({flights}) =>
      flights
        .filter(flight => isFlightListed(flight, clock.getTime()))
        .some(flight => flight.notifyEnabled || refusedFlightIds.includes(flight.id)),
  });
  return query.data ?? false;
}
