import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDebouncedValue} from 'hooks/useDebouncedValue';
import {useRuntime} from 'hooks/useRuntime';
import {defineAirportQuery} from 'network/airportQueries';
import type {Airport} from 'types/generated/api';

const DEBOUNCE_DELAY_MS = 120;

/** The airports that match `text`. The previous matches stay while the next ones load. */
export function useAirportSearch(text: string): UseQueryResult<Airport[]> {
  const [debouncedText] = useDebouncedValue(text, DEBOUNCE_DELAY_MS);
  return useQuery({
    ...defineAirportQuery(useRuntime().api, text),
    enabled: text !== '' && text === debouncedText,
    placeholderData: keepPreviousData,
  });
}
