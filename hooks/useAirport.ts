import {useQuery} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {defineAirportQuery} from 'network/airportQueries';
import type {Airport} from 'types/generated/api';

/** The airport with an IATA or ICAO `code`: undefined while it loads, null when there is none. */
export function useAirport(code = ''): Airport | null | undefined {
  const {data, isFetched} = useQuery({
    ...defineAirportQuery(useRuntime().api, code),
    enabled: code !== '',
    staleTime: Infinity,
  });
  if (code !== '' && !isFetched) {
    return undefined;
  }
  return data?.find(airport => airport.iata === code || airport.icao === code) ?? null;
}
