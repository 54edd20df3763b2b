import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {readBody} from 'network/apiClient';
import {CAPABILITIES_KEY} from 'network/queryKeys';
import type {Capabilities} from 'types/generated/api';

/** Whether the server has a flight source and a store connected. */
export function useCapabilities(): UseQueryResult<Capabilities> {
  const {api} = useRuntime();
  return useQuery({queryKey: CAPABILITIES_KEY, queryFn: () => readBody(api.GET('/capabilities'))});
}
