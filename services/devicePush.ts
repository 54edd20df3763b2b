import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import {NOTIFICATION_KIND_ORDER, NOTIFICATION_KINDS} from 'content/notificationKinds';
import {PermissionStatus} from 'expo';
import {
  getDevicePushTokenAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import {createPressRelay} from 'services/pressRelay';
import type {Push, PushPermission} from 'services/push';
import {LIGHT_THEME} from 'theme/colors';
import type {NotificationMessage} from 'types/generated/api';
import {z} from 'zod';

/** The drawable that the config plugin of expo-notifications generates. */
const SMALL_ICON_NAME = 'notification_icon';

const pressSchema = z.object({
  flightId: z.string(),
  kind: z.enum(NOTIFICATION_KIND_ORDER),
});

/** Creates one Android channel per kind. An existing channel keeps the user's settings. */
function createChannels(): Promise<void> {
  return notifee.createChannels(
    Object.entries(NOTIFICATION_KINDS).map(([kind, {title, subtitle}]) => ({
      id: kind,
      name: title,
      description: subtitle,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })),
  );
}

// Android 13 reports `denied` before the first prompt, and its `granted` field ignores the app's
// notification switch.
async function getPermission(): Promise<PushPermission> {
  const {status, canAskAgain} = await getPermissionsAsync();
  if (status === PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  await createChannels();
  const {status} = await requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}});
  return status === PermissionStatus.GRANTED;
}

function openSettings(): Promise<void> {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

/** The request rejects on Android without Firebase, and on iOS without the push entitlement. */
async function getToken(): Promise<string | null> {
  const token = await getDevicePushTokenAsync().catch(() => null);
  return token && String(token.data);
}

/** Notifee parses text as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildNotification({id, flightId, kind, title, body}: NotificationMessage): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {flightId, kind},
    android: {
      channelId: kind,
      smallIcon: SMALL_ICON_NAME,
      color: LIGHT_THEME.tones.primary.fill,
      style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      pressAction: {id: 'default'},
      onlyAlertOnce: true,
      showTimestamp: true,
    },
    ios: {sound: 'default', foregroundPresentationOptions: {banner: true, list: true, sound: true}},
  };
}

async function displayMessage(message: NotificationMessage): Promise<void> {
  await createChannels();
  await notifee.displayNotification(buildNotification(message));
}

/** The permission is off by default from Android 14. On iOS, Notifee reports it as enabled. */
async function canScheduleExactly(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** Notifee discards an exact alarm without the permission. */
async function selectAlarmType(): Promise<AlarmType> {
  return (await canScheduleExactly())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function scheduleMessage(message: NotificationMessage): Promise<void> {
  await createChannels();
  await notifee.createTriggerNotification(buildNotification(message), {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.parse(message.scheduledFor),
    alarmManager: {type: await selectAlarmType()},
  });
}

/** Call this while the bundle loads: Notifee needs its background handler before any event. */
export function createDevicePush(): Push {
  const pressRelay = createPressRelay();
  const receiveListeners = new Set<(messageId: string) => void>();

  function reportPress(notification?: Notification): void {
    const press = pressSchema.safeParse(notification?.data).data;
    if (press) {
      pressRelay.reportPress(press);
    }
  }

  function handleEvent({type, detail: {notification}}: Event): void {
    const messageId = notification?.id;
    if (type === EventType.PRESS) {
      reportPress(notification);
    } else if (type === EventType.DELIVERED && messageId) {
      receiveListeners.forEach(listener => listener(messageId));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(event).then(handleEvent));

  return {
    getPermission,
    requestPermission,
    openSettings,
    canScheduleExactly,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    getToken,
    schedule: scheduleMessage,
    display: displayMessage,
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: messageId => notifee.cancelTriggerNotification(messageId),
    cancelAll: () => notifee.cancelAllNotifications(),
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onPress(listener) {
      // iOS reports the press that starts the app as an ordinary event.
      if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      }
      return pressRelay.onPress(listener);
    },
  };
}
