import {hasErrorCode} from 'network/errors';
import {cacheFlight} from 'network/flightCache';
import {getFlightRepository} from 'network/flightQueries';
import type {Runtime} from 'network/runtime';
import type {Push} from 'services/push';
import {
  setFlightRefused,
  updateNotificationStore,
  useNotificationStore,
} from 'stores/notificationStore';
import {useSessionStore} from 'stores/sessionStore';

/** Stores the OS permission, and returns whether it is granted. */
export async function refreshPermission(push: Push): Promise<boolean> {
  const permission = await push.getPermission();
  // Android would prompt again after one refusal, which is a refusal nonetheless.
  if (permission !== 'undetermined' || useNotificationStore.getState().permission !== 'denied') {
    updateNotificationStore({permission});
  }
  return permission === 'granted';
}

export async function refreshAlarmPermission(push: Push): Promise<void> {
  updateNotificationStore({canScheduleExactly: await push.canScheduleExactly()});
}

export async function requestPermission(push: Push): Promise<boolean> {
  const isGranted = await push.requestPermission();
  updateNotificationStore({permission: isGranted ? 'granted' : 'denied'});
  await refreshAlarmPermission(push);
  return isGranted;
}

async function enableFlight(runtime: Runtime, flightId: string): Promise<void> {
  const ownerId = useSessionStore.getState().account?.id ?? null;
  const repository = getFlightRepository(runtime, ownerId);
  setFlightRefused(flightId, false);
  try {
    const detail = await repository.updateFlight(flightId, {notifyEnabled: true});
    const refreshedAtMs = runtime.services.clock.getTime();
    cacheFlight(runtime.queryClient, ownerId, {...detail, refreshedAtMs});
  } catch (error) {
    setFlightRefused(flightId, !hasErrorCode(error, 'notFound'));
  }
}

/** Turns on the refused flights once the permission is granted. A failure is kept for a retry. */
export async function enableRefusedFlights(runtime: Runtime): Promise<void> {
  if (await refreshPermission(runtime.services.push)) {
    const {refusedFlightIds} = useNotificationStore.getState();
    await Promise.all(refusedFlightIds.map(flightId => enableFlight(runtime, flightId)));
  }
}
