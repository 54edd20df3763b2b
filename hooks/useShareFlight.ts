import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useCacheFlight} from 'hooks/useCacheFlight';
import {useRuntime} from 'hooks/useRuntime';
import {readBody} from 'network/apiClient';
import {formatShareMessage} from 'utils/flights/shareLink';

/** Creates the flight's link, or reads the active one, and opens the share sheet with it. */
export function useShareFlight(flightId: string): UseMutationResult<void, Error, void> {
  const {api, services} = useRuntime();
  const cacheFlight = useCacheFlight();
  return useMutation({
    async mutationFn() {
      const {url, detail} = await readBody(
        api.POST('/flights/{flightId}/share', {params: {path: {flightId}}}),
      );
      cacheFlight(detail);
      await services.shareSheet.shareLink({text: formatShareMessage(detail.flight), url});
    },
  });
}
