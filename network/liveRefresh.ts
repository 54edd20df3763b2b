import {focusManager, noop, onlineManager} from '@tanstack/react-query';
import type {CachedFlightList} from 'network/flightCache';
import {getSentMessagesKey} from 'network/notificationQueries';
import {syncNotifications} from 'network/notificationSync';
import {getFlightDetailKey, getFlightListKey, type OwnerId} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import type {LiveConnection} from 'services/liveUpdates';
import {shouldPollFlight} from 'utils/flights/flightPolling';
import {MINUTE_MS} from 'utils/time';

const POLL_INTERVAL_MS = MINUTE_MS;

function isAppActive(): boolean {
  return focusManager.isFocused() && onlineManager.isOnline();
}

/** The list query also downloads each flight that has changed. */
function fetchMissedUpdates({queryClient}: Runtime, ownerId: OwnerId): void {
  for (const queryKey of [getFlightListKey(ownerId), getSentMessagesKey(ownerId)]) {
    void queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});
  }
}

function connectSocket(runtime: Runtime, ownerId: OwnerId): LiveConnection {
  const {queryClient, services} = runtime;
  return services.liveUpdates.connect({
    readToken: services.tokenStorage.readToken,
    onConnect: () => fetchMissedUpdates(runtime, ownerId),
    onFlightChange(flightId) {
      void queryClient.invalidateQueries({queryKey: getFlightDetailKey(ownerId, flightId)});
      void queryClient.invalidateQueries({queryKey: getFlightListKey(ownerId)});
    },
    onNotification(message) {
      syncNotifications(runtime, {receivedMessages: [message]}).catch(noop);
    },
  });
}

function hasFlightToPoll({queryClient, services}: Runtime, ownerId: OwnerId): boolean {
  const list = queryClient.getQueryData<CachedFlightList>(getFlightListKey(ownerId));
  return list?.flights.some(flight => shouldPollFlight(flight, services.clock.getTime())) ?? false;
}

/**
 * Keeps flights current while the app is in the foreground and online: over the socket when
 * `hasValidToken`, and by polling while no socket is connected. Returns the function that stops it.
 */
export function startLiveRefresh(
  runtime: Runtime,
  ownerId: OwnerId,
  hasValidToken: boolean,
): () => void {
  let connection: LiveConnection | null = null;

  function updateConnection(): void {
    if (hasValidToken && isAppActive()) {
      connection ??= connectSocket(runtime, ownerId);
    } else {
      connection?.disconnect();
      connection = null;
    }
  }

  function pollFlights(): void {
    if (isAppActive() && !connection?.isConnected() && hasFlightToPoll(runtime, ownerId)) {
      fetchMissedUpdates(runtime, ownerId);
    }
  }

  const intervalId = setInterval(pollFlights, POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
  const unsubscribeFromConnectivity = onlineManager.subscribe(updateConnection);
  updateConnection();
  return () => {
    clearInterval(intervalId);
    unsubscribeFromFocus();
    unsubscribeFromConnectivity();
    connection?.disconnect();
  };
}
