import {noop, type Query, replaceEqualDeep} from '@tanstack/react-query';
import {
  type CachedFlightDetail,
  type CachedFlightList,
  replaceCachedSummary,
} from 'network/flightCache';
import {listCachedFlightIds, pruneFlightQueries} from 'network/flightCachePruning';
import type {FlightRepository} from 'network/flightRepository';
import {getFlightDetailKey, getFlightListKey, type OwnerId} from 'network/queryKeys';
import {prefetchRouteMap} from 'network/routeMapQuery';
import type {Runtime} from 'network/runtime';
import type {FlightSummary} from 'types/generated/api';
import {isFlightListed} from 'utils/flights/flightSummary';
import {HOUR_MS} from 'utils/time';

/** Until its forecast opens, 36 h before departure, a flight changes about once a day. */
const DISTANT_FLIGHT_STALE_TIME_MS = HOUR_MS;

export interface QueryDefinition<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
}

interface FlightDetailQuery extends QueryDefinition<CachedFlightDetail> {
  staleTime: (query: Pick<Query<CachedFlightDetail>, 'state'>) => number;
}

export function getFlightRepository(runtime: Runtime, ownerId: OwnerId): FlightRepository {
  return ownerId === null ? runtime.guestFlights : runtime.accountFlights;
}

export function defineFlightDetailQuery(
  runtime: Runtime,
  ownerId: OwnerId,
  flightId: string,
): FlightDetailQuery {
  const {queryClient, services} = runtime;
  return {
    queryKey: getFlightDetailKey(ownerId, flightId),
    async queryFn() {
      const detail = await getFlightRepository(runtime, ownerId).loadFlight(flightId);
      replaceCachedSummary(queryClient, ownerId, detail.flight);
      void prefetchRouteMap(runtime, ownerId, detail);
      return {...detail, refreshedAtMs: services.clock.getTime()};
    },
    staleTime: ({state: {data}}) =>
      data && services.clock.getTime() < Date.parse(data.flight.forecastAvailableAt)
        ? DISTANT_FLIGHT_STALE_TIME_MS
        : Number(queryClient.getDefaultOptions().queries?.staleTime),
  };
}

/** Downloads what is stale or missing of a flight whose latest summary is `flight`. */
async function prefetchAccountFlight(
  runtime: Runtime,
  accountId: string,
  flight: FlightSummary,
): Promise<void> {
  const query = defineFlightDetailQuery(runtime, accountId, flight.id);
  const cachedFlight = runtime.queryClient.getQueryData<CachedFlightDetail>(query.queryKey)?.flight;
  const hasChanged = replaceEqualDeep(cachedFlight, flight) !== cachedFlight;
  const detail = await runtime.queryClient.query(hasChanged ? {...query, staleTime: 0} : query);
  await prefetchRouteMap(runtime, accountId, detail);
}

function filterListedFlights({services}: Runtime, flights: FlightSummary[]): FlightSummary[] {
  return flights.filter(flight => isFlightListed(flight, services.clock.getTime()));
}

async function loadAccountFlights(runtime: Runtime, accountId: string): Promise<FlightSummary[]> {
  // Read first, because the response can lack a flight that is added during the request.
  const cachedFlightIds = listCachedFlightIds(runtime.queryClient, accountId);
  const flights = await runtime.accountFlights.listFlights();
  pruneFlightQueries(runtime, accountId, cachedFlightIds, flights);
  for (const flight of filterListedFlights(runtime, flights)) {
    prefetchAccountFlight(runtime, accountId, flight).catch(noop);
  }
  return flights;
}

/** A guest's summaries come from the details, so the list is fresh only when those are. */
async function loadGuestFlights(runtime: Runtime): Promise<FlightSummary[]> {
  const flights = filterListedFlights(runtime, await runtime.guestFlights.listFlights());
  await Promise.all(
    flights.map(({id}) => runtime.queryClient.query(defineFlightDetailQuery(runtime, null, id))),
  );
  return runtime.guestFlights.listFlights();
}

/** Refreshing the list also downloads every listed flight whole, for use in airplane mode. */
export function defineFlightListQuery(
  runtime: Runtime,
  ownerId: OwnerId,
): QueryDefinition<CachedFlightList> {
  return {
    queryKey: getFlightListKey(ownerId),
    async queryFn() {
      const flights = await (ownerId === null
        ? loadGuestFlights(runtime)
        : loadAccountFlights(runtime, ownerId));
      return {flights, refreshedAtMs: runtime.services.clock.getTime()};
    },
  };
}
