import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {readBody} from 'network/apiClient';
import type {Airport, RouteEstimate} from 'types/generated/api';
import {isSameAirport} from 'utils/addFlight/flightForms';

/** The typical block time and flight level, once two different airports are chosen. */
export function useRouteEstimate(
  origin: Airport | null,
  destination: Airport | null,
): UseQueryResult<RouteEstimate> {
  const {api} = useRuntime();
  const hasRoute = origin && destination && !isSameAirport(origin, destination);
  const query = hasRoute ? {origin: origin.icao, destination: destination.icao} : null;
  return useQuery({
    queryKey: ['routeEstimate', query],
    queryFn: query ? () => readBody(api.GET('/route-estimate', {params: {query}})) : skipToken,
  });
}
