import type {QueryClient} from '@tanstack/react-query';
import {type ApiClient, readBody} from 'network/apiClient';
import type {QueryDefinition} from 'network/flightQueries';
import type {Airport} from 'types/generated/api';

const AIRPORTS_KEY = ['airports'];

export function defineAirportQuery(api: ApiClient, text: string): QueryDefinition<Airport[]> {
  return {
    queryKey: [...AIRPORTS_KEY, text],
    queryFn: async () => (await readBody(api.GET('/airports', {params: {query: {text}}}))).airports,
  };
}

/** Stores an airport that the user chose, so that a lookup of its code needs no request. */
export function cacheAirport(queryClient: QueryClient, airport: Airport): void {
  queryClient.setQueryData<Airport[]>([...AIRPORTS_KEY, airport.icao], [airport]);
}
