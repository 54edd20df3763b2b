import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {prefetchRouteMap} from 'network/routeMapQuery';
import {useEffect} from 'react';
import type {FlightSummary, Forecast} from 'types/generated/api';

/** Saves the map of a flight that was just added or edited, ahead of the next list refresh. */
export function useRouteMapPrefetch(flight: FlightSummary, forecast: Forecast): void {
  const runtime = useRuntime();
  const ownerId = useOwnerId();
  useEffect(
    () => void prefetchRouteMap(runtime, ownerId, {flight, forecast}),
    [runtime, ownerId, flight, forecast],
  );
}
