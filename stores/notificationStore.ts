import {replaceEqualDeep} from '@tanstack/react-query';
import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import type {NotificationMessage} from 'types/generated/api';
import {HOUR_MS} from 'utils/time';
import {z} from 'zod';

/** Longer than any delay, and than the period for which the server lists sent messages. */
const SHOWN_RETENTION_HOURS = 7 * 24;

const messageSchema = z.custom<NotificationMessage>(
  value => z.object({id: z.string(), scheduledFor: z.string()}).safeParse(value).success,
);

const stateSchema = z.object({
  /** The permission that the OS last reported. */
  permission: z.enum(['granted', 'denied', 'undetermined']).catch('undetermined'),
  canScheduleExactly: z.boolean().catch(true),
  /** The flights whose notifications the user turned on and the OS refused. */
  refusedFlightIds: z.array(z.string()).catch([]),
  /** The time since which the device has had both an account and the permission. */
  receivingSinceMs: z.number().nullable().catch(null),
  scheduledMessages: z.array(messageSchema).catch([]),
  shownMessages: z.array(z.object({id: z.string(), atMs: z.number()})).catch([]),
});

export const useNotificationStore = createPersistedStore(STORAGE_KEYS.notifications, stateSchema);

/** Applies `changes`, without a write to storage when every value is equal. */
export function updateNotificationStore(changes: Partial<z.infer<typeof stateSchema>>): void {
  const state = useNotificationStore.getState();
  const nextState = replaceEqualDeep(state, {...state, ...changes});
  if (nextState !== state) {
    useNotificationStore.setState(nextState);
  }
}

export function recordShownMessages(messageIds: string[], nowMs: number): void {
  const {shownMessages} = useNotificationStore.getState();
  const newIds = messageIds.filter(id => !shownMessages.some(message => message.id === id));
  updateNotificationStore({
    shownMessages: [
      ...shownMessages.filter(({atMs}) => nowMs - atMs < SHOWN_RETENTION_HOURS * HOUR_MS),
      ...newIds.map(id => ({id, atMs: nowMs})),
    ],
  });
}

export function setFlightRefused(flightId: string, isRefused: boolean): void {
  const otherIds = useNotificationStore.getState().refusedFlightIds.filter(id => id !== flightId);
  updateNotificationStore({refusedFlightIds: isRefused ? [...otherIds, flightId] : otherIds});
}
