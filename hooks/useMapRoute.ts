import {useMemo} from 'react';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {createRouteFrame} from 'utils/geometry/routeFrame';
import {buildMapRoute, type MapRoute} from 'utils/map/mapRoute';

/** The route's frame survives a refresh of the flight, so the land is projected only once. */
export function useMapRoute(flight: FlightSummary, forecast: Forecast): MapRoute {
  const {origin, destination} = forecast;
  const frame = useMemo(() => createRouteFrame(origin, destination), [origin, destination]);
  return useMemo(() => buildMapRoute(frame, flight, forecast), [frame, flight, forecast]);
}
