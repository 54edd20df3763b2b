import {noop, type Query, type StaleTime} from '@tanstack/react-query';
import {readBody} from 'network/apiClient';
import {getFlightKey, type OwnerId} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import {useSessionStore} from 'stores/sessionStore';
import type {FlightDetail, Forecast, RouteMap} from 'types/generated/api';
import {isFlightListed} from 'utils/flights/flightSummary';
import {getMappableForecast} from 'utils/map/mapRoute';
import {getMapVersion} from 'utils/map/mapWeather';

interface RouteMapQuery {
  queryKey: string[];
  queryFn: () => Promise<RouteMap>;
  staleTime: (query: Pick<Query<RouteMap>, 'state'>) => StaleTime;
}

export function getRouteMapKey(ownerId: OwnerId, flightId: string): string[] {
  return [...getFlightKey(ownerId, flightId), 'map'];
}

/** A map that matches `forecast` is static: not even an invalidation downloads it again. */
export function defineRouteMapQuery(
  {api}: Runtime,
  ownerId: OwnerId,
  flightId: string,
  forecast: Forecast,
): RouteMapQuery {
  return {
    queryKey: getRouteMapKey(ownerId, flightId),
    queryFn: async () =>
      (await readBody(api.GET('/flights/{flightId}/map', {params: {path: {flightId}}}))).map,
    staleTime: ({state: {data}}) =>
      data && getMapVersion(data) === getMapVersion(forecast) ? 'static' : 0,
  };
}

/** Saves the map of a Pro user's listed flight, for airplane mode. It never rejects. */
export async function prefetchRouteMap(
  runtime: Runtime,
  ownerId: OwnerId,
  detail: Pick<FlightDetail, 'flight' | 'forecast'>,
): Promise<void> {
  const {account} = useSessionStore.getState();
  const forecast = getMappableForecast(detail);
  const isListed = isFlightListed(detail.flight, runtime.services.clock.getTime());
  if (account?.id === ownerId && account.isPro && forecast && isListed) {
    const query = defineRouteMapQuery(runtime, ownerId, detail.flight.id, forecast);
    await runtime.queryClient.query(query).catch(noop);
  }
}
