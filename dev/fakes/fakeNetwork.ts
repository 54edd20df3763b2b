import type {AppServices} from 'services/appServices';

export interface FakeNetwork extends Pick<AppServices, 'connectivity' | 'fetch'> {
  setOnline: (isOnline: boolean) => void;
}

/** A connection with an airplane mode switch. While it is online, requests go to `sendRequest`. */
export function createFakeNetwork(sendRequest: AppServices['fetch']): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    fetch: (request, init) =>
      isOnline
        ? sendRequest(request, init)
        : Promise.reject(new TypeError('Network request failed')),
    connectivity: {
      onChange(listener) {
        listeners.add(listener);
        listener(isOnline);
        return () => listeners.delete(listener);
      },
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
