import type {QueryClient} from '@tanstack/react-query';
import {getFlightKey, getFlightKeyPrefix, type OwnerId} from 'network/queryKeys';
import {getRouteMapKey} from 'network/routeMapQuery';
import type {Runtime} from 'network/runtime';
import type {FlightSummary} from 'types/generated/api';
import {isFlightListed} from 'utils/flights/flightSummary';

/** The ids of the flights about which the cache holds any query. */
export function listCachedFlightIds(queryClient: QueryClient, ownerId: OwnerId): string[] {
  const prefix = getFlightKeyPrefix(ownerId);
  const queries = queryClient.getQueryCache().findAll({queryKey: prefix});
  return [...new Set(queries.map(({queryKey}) => String(queryKey[prefix.length])))];
}

/**
 * Of `flightIds`, removes every query of those that are not in `flights`, and the map of those
 * that have left the Flights list. A query that a screen observes is kept.
 */
export function pruneFlightQueries(
  {queryClient, services}: Runtime,
  ownerId: OwnerId,
  flightIds: string[],
  flights: FlightSummary[],
): void {
  const flightById = new Map(flights.map(flight => [flight.id, flight]));
  for (const flightId of flightIds) {
    const flight = flightById.get(flightId);
    const mapKey = getRouteMapKey(ownerId, flightId);
    if (!flight) {
      queryClient.removeQueries({queryKey: getFlightKey(ownerId, flightId), type: 'inactive'});
    } else if (
      !isFlightListed(flight, services.clock.getTime()) &&
      queryClient.getQueryState(mapKey)
    ) {
      queryClient.removeQueries({queryKey: mapKey, type: 'inactive'});
    }
  }
}
