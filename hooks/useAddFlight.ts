import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useCacheFlight} from 'hooks/useCacheFlight';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {getFlightRepository} from 'network/flightQueries';
import type {FlightCreateRequest, FlightCreateResult} from 'types/generated/api';

export function useAddFlight(): UseMutationResult<FlightCreateResult, Error, FlightCreateRequest> {
  const repository = getFlightRepository(useRuntime(), useOwnerId());
  const cacheFlight = useCacheFlight();
  return useMutation({
    mutationFn: request => repository.addFlight(request),
    onSuccess: result => cacheFlight(result.detail),
  });
}
