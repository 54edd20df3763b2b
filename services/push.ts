import type {NotificationMessage} from 'types/generated/api';

/** `undetermined` means that the OS would show its prompt. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationPress = Pick<NotificationMessage, 'flightId' | 'kind'>;

/** The device's notifications. Each `on...` function returns its unsubscriber. */
export interface Push {
  /** Never prompts. */
  getPermission: () => Promise<PushPermission>;
  /** Prompts if the OS allows it, and returns whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => Promise<void>;
  /** False when Android may delay a schedule, because it denies exact alarms. */
  canScheduleExactly: () => Promise<boolean>;
  openAlarmSettings: () => Promise<void>;
  /** Returns null when the build has no remote push service. */
  getToken: () => Promise<string | null>;
  /** Shows `message` at its `scheduledFor`, replacing any schedule with the same id. */
  schedule: (message: NotificationMessage) => Promise<void>;
  display: (message: NotificationMessage) => Promise<void>;
  /** Returns the ids of the schedules that have not fired. */
  listScheduledIds: () => Promise<string[]>;
  /** Cancels a schedule. A displayed notification stays. */
  cancel: (messageId: string) => Promise<void>;
  /** Cancels every schedule and removes every displayed notification. */
  cancelAll: () => Promise<void>;
  /** Reports a notification that appears while the app is running. */
  onReceive: (listener: (messageId: string) => void) => () => void;
  /** Reports each press on a notification, including the one that started the app. */
  onPress: (listener: (press: NotificationPress) => void) => () => void;
}
