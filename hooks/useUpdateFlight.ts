import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useCacheFlight} from 'hooks/useCacheFlight';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {getFlightRepository} from 'network/flightQueries';
import type {FlightChanges, FlightDetail} from 'types/generated/api';

export function useUpdateFlight(
  flightId: string,
): UseMutationResult<FlightDetail, Error, FlightChanges> {
  const repository = getFlightRepository(useRuntime(), useOwnerId());
  const cacheFlight = useCacheFlight();
  return useMutation({
    mutationFn: changes => repository.updateFlight(flightId, changes),
    onSuccess: cacheFlight,
  });
}
