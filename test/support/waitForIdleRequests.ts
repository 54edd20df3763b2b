import {QueryClientProvider} from '@tanstack/react-query';
import {screen, waitFor} from '@testing-library/react-native';

/** Waits until the running app has no query or mutation in progress. */
export function waitForIdleRequests() {
  const {client} = screen.UNSAFE_getByType(QueryClientProvider).props;
  return waitFor(() => expect(client.isFetching() + client.isMutating()).toBe(0));
}
