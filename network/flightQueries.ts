import {noop} from '@tanstack/react-query';
import {
  type CachedFlightDetail,
  type CachedFlightList,
  replaceCachedSummary,
} from 'network/flightCache';
import type {FlightRepository} from 'network/flightRepository';
import {getFlightDetailKey, getFlightListKey, type OwnerId} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import type {FlightSummary} from 'types/generated/api';
import {isFlightListed} from 'utils/flights';

export interface QueryDefinition<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
}

export function getFlightRepository(runtime: Runtime, ownerId: OwnerId): FlightRepository {
  return ownerId === null ? runtime.guestFlights : runtime.accountFlights;
}

export function defineFlightDetailQuery(
  runtime: Runtime,
  ownerId: OwnerId,
  flightId: string,
): QueryDefinition<CachedFlightDetail> {
  return {
    queryKey: getFlightDetailKey(ownerId, flightId),
    async queryFn() {
      const detail = await getFlightRepository(runtime, ownerId).loadFlight(flightId);
      replaceCachedSummary(runtime.queryClient, ownerId, detail.flight);
      return {...detail, refreshedAtMs: runtime.services.clock.getTime()};
    },
  };
}

/** Refreshing the list also downloads every listed flight whole, for use in airplane mode. */
export function defineFlightListQuery(
  runtime: Runtime,
  ownerId: OwnerId,
): QueryDefinition<CachedFlightList> {
  const {queryClient, services} = runtime;

  function defineDetailQueries(flights: FlightSummary[]): QueryDefinition<CachedFlightDetail>[] {
    return flights
      .filter(flight => isFlightListed(flight, services.clock.getTime()))
      .map(flight => defineFlightDetailQuery(runtime, ownerId, flight.id));
  }

  async function loadAccountFlights(): Promise<FlightSummary[]> {
    const flights = await runtime.accountFlights.listFlights();
    defineDetailQueries(flights).forEach(query => void queryClient.query(query).catch(noop));
    return flights;
  }

  /** A guest's summaries come from the details, so the list is fresh only when those are. */
  async function loadGuestFlights(): Promise<FlightSummary[]> {
    const storedFlights = await runtime.guestFlights.listFlights();
    await Promise.all(defineDetailQueries(storedFlights).map(query => queryClient.query(query)));
    return runtime.guestFlights.listFlights();
  }

  return {
    queryKey: getFlightListKey(ownerId),
    async queryFn() {
      const flights = await (ownerId === null ? loadGuestFlights() : loadAccountFlights());
      return {flights, refreshedAtMs: services.clock.getTime()};
    },
  };
}
