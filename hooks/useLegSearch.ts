import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {readBody} from 'network/apiClient';
import type {LegList} from 'types/generated/api';
import type {LegQuery} from 'utils/addFlight/flightForms';

/** The scheduled legs that match `query`. Null starts no request. */
export function useLegSearch(query: LegQuery | null): UseQueryResult<LegList> {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['legs', query],
    queryFn: query ? () => readBody(api.GET('/legs', {params: {query}})) : skipToken,
  });
}
