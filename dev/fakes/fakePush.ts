import type {Clock} from 'services/clock';
import {createPressRelay} from 'services/pressRelay';
import type {NotificationPress, Push, PushPermission} from 'services/push';
import type {NotificationMessage} from 'types/generated/api';

interface FakePush extends Push {
  /** Setting this is a change in the system settings. */
  permission: PushPermission;
  promptAnswer: 'granted' | 'denied';
  /** `openAlarmSettings` grants it. */
  hasAlarmPermission: boolean;
  token: string | null;
  promptCount: number;
  settingsOpenCount: number;
  listSchedules: () => NotificationMessage[];
  /** Every notification that has appeared, with any repeats. */
  listDeliveries: () => NotificationMessage[];
  /** The deliveries that are still in the notification center. */
  listDisplayed: () => NotificationMessage[];
  pressNotification: (press: NotificationPress) => void;
}

/** A notification center in memory. A schedule fires once `clock` has passed its time. */
export function createFakePush(clock: Clock): FakePush {
  const schedules = new Map<string, NotificationMessage>();
  const deliveries: NotificationMessage[] = [];
  const receiveListeners = new Set<(messageId: string) => void>();
  const pressRelay = createPressRelay();
  let removedCount = 0;

  function deliverMessage(message: NotificationMessage): void {
    if (push.permission === 'granted') {
      deliveries.push(message);
      receiveListeners.forEach(listener => listener(message.id));
    }
  }

  /** The clock has no change event, so due schedules fire before each operation. */
  function runOperation<Result>(operation: () => Result): Result {
    for (const message of schedules.values()) {
      if (Date.parse(message.scheduledFor) <= clock.getTime()) {
        schedules.delete(message.id);
        deliverMessage(message);
      }
    }
    return operation();
  }

  function runCommand(command: () => unknown): Promise<void> {
    runOperation(command);
    return Promise.resolve();
  }

  const push: FakePush = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    hasAlarmPermission: true,
    token: 'fake-push-token',
    promptCount: 0,
    settingsOpenCount: 0,
    listSchedules: () => runOperation(() => [...schedules.values()]),
    listDeliveries: () => runOperation(() => [...deliveries]),
    listDisplayed: () => runOperation(() => deliveries.slice(removedCount)),
    pressNotification: pressRelay.reportPress,

    getPermission: () => Promise.resolve(push.permission),
    requestPermission() {
      if (push.permission === 'undetermined') {
        push.promptCount += 1;
        push.permission = push.promptAnswer;
      }
      return Promise.resolve(push.permission === 'granted');
    },
    openSettings: () => runCommand(() => (push.settingsOpenCount += 1)),
    canScheduleExactly: () => Promise.resolve(push.hasAlarmPermission),
    openAlarmSettings: () => runCommand(() => (push.hasAlarmPermission = true)),
    getToken: () => Promise.resolve(push.token),
    schedule: message => runCommand(() => schedules.set(message.id, message)),
    display: message => runCommand(() => deliverMessage(message)),
    listScheduledIds: () => Promise.resolve(push.listSchedules().map(message => message.id)),
    cancel: messageId => runCommand(() => schedules.delete(messageId)),
    cancelAll: () =>
      runCommand(() => {
        schedules.clear();
        removedCount = deliveries.length;
      }),
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onPress: pressRelay.onPress,
  };
  return push;
}
