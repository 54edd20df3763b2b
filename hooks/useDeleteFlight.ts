import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {removeCachedFlight} from 'network/flightCache';
import {getFlightRepository} from 'network/flightQueries';

export function useDeleteFlight(flightId: string): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  const ownerId = useOwnerId();
  return useMutation({
    mutationFn: () => getFlightRepository(runtime, ownerId).deleteFlight(flightId),
    onSuccess: () => removeCachedFlight(runtime.queryClient, ownerId, flightId),
  });
}
