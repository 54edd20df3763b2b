import type {CachedFlightDetail, CachedFlightList} from 'network/flightCache';
import {refreshPermission} from 'network/notificationPermission';
import {getSentMessagesKey} from 'network/notificationQueries';
import {getFlightDetailKey, getFlightListKey} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import {updateNotificationStore, useNotificationStore} from 'stores/notificationStore';
import {useSessionStore} from 'stores/sessionStore';
import {useSettingsStore} from 'stores/settingsStore';
import type {NotificationMessage} from 'types/generated/api';
import type {NotificationSnapshot} from 'utils/notifications/notificationPlan';

/** Collects the state of the OS, the stores and the cache. Null until the flight list is known. */
export async function loadNotificationSnapshot(
  runtime: Runtime,
): Promise<NotificationSnapshot | null> {
  const {queryClient, services} = runtime;
  const hasPermission = await refreshPermission(services.push);
  const pendingIds = await services.push.listScheduledIds();
  const nowMs = services.clock.getTime();
  const ownerId = useSessionStore.getState().account?.id ?? null;
  const state = useNotificationStore.getState();
  const isReceiving = hasPermission && ownerId !== null;
  const receivingSinceMs = isReceiving ? (state.receivingSinceMs ?? nowMs) : null;
  updateNotificationStore({receivingSinceMs});

  const list = queryClient.getQueryData<CachedFlightList>(getFlightListKey(ownerId));
  if (!list) {
    return null;
  }
  const flights = list.flights.filter(flight => flight.notifyEnabled);
  const details = flights.map(({id}) =>
    queryClient.getQueryData<CachedFlightDetail>(getFlightDetailKey(ownerId, id)),
  );
  return {
    nowMs,
    hasPermission,
    toggles: useSettingsStore.getState().notificationToggles,
    flights,
    plannedMessages: details.flatMap(detail => detail?.notifications ?? []),
    sentMessages:
      queryClient.getQueryData<NotificationMessage[]>(getSentMessagesKey(ownerId)) ?? [],
    receivingSinceMs,
    scheduledMessages: state.scheduledMessages,
    pendingIds,
    shownIds: state.shownMessages.map(message => message.id),
  };
}
