// Writes to the cached flight list and details, which must always agree with each other.
import type {QueryClient} from '@tanstack/react-query';
import {getFlightDetailKey, getFlightKey, getFlightListKey, type OwnerId} from 'network/queryKeys';
import {readGuestSummaries, readIntactGuestDetails} from 'stores/guestFlightStorage';
import type {FlightDetail, FlightSummary} from 'types/generated/api';
import {isFlightListed} from 'utils/flights/flightSummary';

export interface Refreshed {
  /** The time of the last successful refresh, on the app's clock. */
  refreshedAtMs: number;
}

export type CachedFlightList = Refreshed & {flights: FlightSummary[]};
export type CachedFlightDetail = Refreshed & FlightDetail;

function updateCachedList(
  queryClient: QueryClient,
  ownerId: OwnerId,
  updateFlights: (flights: FlightSummary[]) => FlightSummary[],
): void {
  const listKey = getFlightListKey(ownerId);
  queryClient.setQueryData<CachedFlightList>(
    listKey,
    list => list && {...list, flights: updateFlights(list.flights)},
    {updatedAt: queryClient.getQueryState(listKey)?.dataUpdatedAt},
  );
}

export function replaceCachedSummary(
  queryClient: QueryClient,
  ownerId: OwnerId,
  summary: FlightSummary,
): void {
  const list = queryClient.getQueryData<CachedFlightList>(getFlightListKey(ownerId));
  const cachedSummary = list?.flights.find(flight => flight.id === summary.id);
  // Skipping an equal summary avoids storing the whole list again.
  if (cachedSummary && JSON.stringify(cachedSummary) !== JSON.stringify(summary)) {
    updateCachedList(queryClient, ownerId, flights =>
      flights.map(flight => (flight === cachedSummary ? summary : flight)),
    );
  }
}

/** Restarts a running request, whose response predates a change and would undo it. */
function restartRunningQuery(queryClient: QueryClient, queryKey: string[]): void {
  if (queryClient.isFetching({queryKey}) > 0) {
    void queryClient
      .cancelQueries({queryKey})
      .then(() => queryClient.invalidateQueries({queryKey}));
  }
}

/** Stores the result of adding or changing a flight. */
export function cacheFlight(
  queryClient: QueryClient,
  ownerId: OwnerId,
  detail: CachedFlightDetail,
): void {
  const detailKey = getFlightDetailKey(ownerId, detail.flight.id);
  restartRunningQuery(queryClient, getFlightListKey(ownerId));
  restartRunningQuery(queryClient, detailKey);
  queryClient.setQueryData(detailKey, detail);
  updateCachedList(queryClient, ownerId, flights => [
    ...flights.filter(flight => flight.id !== detail.flight.id),
    detail.flight,
  ]);
}

export function removeCachedFlight(
  queryClient: QueryClient,
  ownerId: OwnerId,
  flightId: string,
): void {
  restartRunningQuery(queryClient, getFlightListKey(ownerId));
  queryClient.removeQueries({queryKey: getFlightKey(ownerId, flightId)});
  updateCachedList(queryClient, ownerId, flights =>
    flights.filter(flight => flight.id !== flightId),
  );
}

/** Fills the cache from a guest's storage. The entries are stale, so they refresh when shown. */
export async function restoreGuestFlights(queryClient: QueryClient, nowMs: number): Promise<void> {
  const flights = await readGuestSummaries();
  const listedFlights = flights.filter(flight => isFlightListed(flight, nowMs));
  const records = await readIntactGuestDetails(listedFlights.map(flight => flight.id));
  for (const {value, savedAtMs} of records) {
    const detail: CachedFlightDetail = {...value, refreshedAtMs: savedAtMs};
    queryClient.setQueryData(getFlightDetailKey(null, value.flight.id), detail, {updatedAt: 0});
  }
  const refreshedAtMs = Math.min(nowMs, ...records.map(record => record.savedAtMs));
  const list: CachedFlightList = {flights, refreshedAtMs};
  queryClient.setQueryData(getFlightListKey(null), list, {updatedAt: 0});
}
