import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {cacheFlight} from 'network/flightCache';
import type {FlightDetail} from 'types/generated/api';

/** Returns a function that shows the result of a mutation on every screen. */
export function useCacheFlight(): (detail: FlightDetail) => void {
  const {queryClient, services} = useRuntime();
  const ownerId = useOwnerId();
  return detail =>
    cacheFlight(queryClient, ownerId, {...detail, refreshedAtMs: services.clock.getTime()});
}
