// Applies the notification plan to the device, for the open app and for the background task.
import {noop} from '@tanstack/react-query';
import {loadNotificationSnapshot} from 'network/notificationSnapshot';
import type {Runtime} from 'network/runtime';
import type {Push} from 'services/push';
import {resetStore} from 'stores/createPersistedStore';
import {
  recordShownMessages,
  updateNotificationStore,
  useNotificationStore,
} from 'stores/notificationStore';
import type {NotificationMessage} from 'types/generated/api';
import {createKeyedQueue} from 'utils/keyedQueue';
import {reconcileNotifications} from 'utils/notifications/notificationPlan';

const QUEUE_KEY = 'notifications';
const runInOrder = createKeyedQueue();

interface SyncOptions {
  /** Messages that have just arrived over the socket. */
  receivedMessages?: NotificationMessage[];
  /**
   * Sets unchanged schedules again. Android deletes the alarms of a force-stopped app, and an iOS
   * trigger is a wall-clock time, which shifts when the phone enters another time zone.
   */
  shouldRenew?: boolean;
}

function isSameSchedule(first: NotificationMessage, second: NotificationMessage): boolean {
  const fields = ['id', 'scheduledFor', 'title', 'body'] as const;
  return fields.every(field => first[field] === second[field]);
}

async function scheduleMessage(push: Push, message: NotificationMessage): Promise<void> {
  await push.schedule(message);
  const {scheduledMessages} = useNotificationStore.getState();
  updateNotificationStore({
    scheduledMessages: [...scheduledMessages.filter(({id}) => id !== message.id), message],
  });
}

async function applyPlan(
  runtime: Runtime,
  {receivedMessages = [], shouldRenew = false}: SyncOptions,
): Promise<void> {
  const {push} = runtime.services;
  const snapshot = await loadNotificationSnapshot(runtime);
  if (!snapshot) {
    return;
  }
  const sentMessages = [...snapshot.sentMessages, ...receivedMessages];
  const plan = reconcileNotifications({...snapshot, sentMessages});
  const keptSchedules = snapshot.scheduledMessages.filter(
    ({id}) => snapshot.pendingIds.includes(id) && !plan.cancelledIds.includes(id),
  );
  recordShownMessages(plan.firedIds, snapshot.nowMs);
  updateNotificationStore({scheduledMessages: keptSchedules});

  await Promise.all(plan.cancelledIds.map(messageId => push.cancel(messageId)));
  for (const message of plan.dueMessages) {
    await push.display(message);
    recordShownMessages([message.id], snapshot.nowMs);
  }
  for (const message of plan.schedules) {
    if (shouldRenew || !keptSchedules.some(schedule => isSameSchedule(schedule, message))) {
      // A rejected schedule is not recorded, so the next run retries it.
      await scheduleMessage(push, message).catch(noop);
    }
  }
}

/** Reconciles the device's notifications with the cached flights. It makes no request. */
export function syncNotifications(runtime: Runtime, options: SyncOptions = {}): Promise<void> {
  return runInOrder(QUEUE_KEY, () => applyPlan(runtime, options));
}

/** Removes every scheduled and displayed notification, and the record of them. */
export function clearNotifications({services}: Runtime): Promise<void> {
  return runInOrder(QUEUE_KEY, async () => {
    await services.push.cancelAll();
    await resetStore(useNotificationStore);
  });
}
