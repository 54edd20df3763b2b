import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {defineRouteMapQuery} from 'network/routeMapQuery';
import type {Forecast, RouteMap} from 'types/generated/api';

/** Until a download succeeds, the data can be the map of an earlier forecast. */
export function useRouteMap(flightId: string, forecast: Forecast): UseQueryResult<RouteMap> {
  return useQuery(defineRouteMapQuery(useRuntime(), useOwnerId(), flightId, forecast));
}
