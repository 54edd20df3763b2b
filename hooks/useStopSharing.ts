import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useCacheFlight} from 'hooks/useCacheFlight';
import {useRuntime} from 'hooks/useRuntime';
import {readBody} from 'network/apiClient';
import type {FlightDetail} from 'types/generated/api';

export function useStopSharing(flightId: string): UseMutationResult<FlightDetail, Error, void> {
  const {api} = useRuntime();
  const cacheFlight = useCacheFlight();
  return useMutation({
    mutationFn: () =>
      readBody(api.DELETE('/flights/{flightId}/share', {params: {path: {flightId}}})),
    onSuccess: cacheFlight,
  });
}
