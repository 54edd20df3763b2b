import notifee, {AlarmType, AndroidNotificationSetting, EventType} from '@notifee/react-native';
import {
  getDevicePushTokenAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import {createDevicePush} from 'services/devicePush';
import {createMessage} from 'test/factories/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const REMINDER = createMessage('reminder');
const PRESS = {flightId: 'flight-1', kind: 'reminder'};
const NOTIFICATION = {id: REMINDER.id, data: PRESS};

function emitEvent(registration, type, notification = NOTIFICATION) {
  return notifee[registration].mock.lastCall[0]({type, detail: {notification}});
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{status: 'granted', granted: true, canAskAgain: true}, 'granted'],
  [{status: 'undetermined', granted: false, canAskAgain: true}, 'undetermined'],
  [{status: 'denied', granted: false, canAskAgain: true}, 'undetermined'],
  [{status: 'denied', granted: false, canAskAgain: false}, 'denied'],
])('reads %j as %s', async (response, expected) => {
  getPermissionsAsync.mockResolvedValue(response);
  expect(await createDevicePush().getPermission()).toBe(expected);
});

test('creates a channel for each kind before it prompts', async () => {
  let channelIds;
  requestPermissionsAsync.mockImplementation(async () => {
    channelIds = notifee.createChannels.mock.lastCall[0].map(channel => channel.id);
    return {status: 'granted'};
  });
  expect(await createDevicePush().requestPermission()).toBe(true);
  expect(channelIds).toEqual(['preflight', 'reminder', 'landed', 'alert']);
});

test.each([
  [async () => ({data: 'device-token'}), 'device-token'],
  [() => Promise.reject(new Error('Firebase is not initialized')), null],
])('the token request %# gives the token or null', async (requestToken, expected) => {
  getDevicePushTokenAsync.mockImplementation(requestToken);
  expect(await createDevicePush().getToken()).toBe(expected);
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('with exact alarms %s, schedules with %s', async (setting, alarmType) => {
  const android = {alarm: AndroidNotificationSetting[setting]};
  notifee.getNotificationSettings.mockResolvedValueOnce({android});
  await createDevicePush().schedule(REMINDER);
  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    {...NOTIFICATION, android: {channelId: 'reminder', smallIcon: 'notification_icon'}},
    {timestamp: Date.parse(REMINDER.scheduledFor), alarmManager: {type: AlarmType[alarmType]}},
  ]);
});

test('markup in a message stays text', async () => {
  await createDevicePush().display(createMessage('alert', {title: 'Gate <b>A&B'}));
  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    Platform.select({ios: 'Gate <b>A&B', android: 'Gate &lt;b>A&amp;B'}),
  );
});

test('cancelling a schedule leaves a displayed notification', async () => {
  await createDevicePush().cancel(REMINDER.id);
  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(REMINDER.id);
  expect(notifee.cancelNotification).not.toHaveBeenCalled();
});

test('opens the system settings', async () => {
  await createDevicePush().openSettings();
  expect(
    Platform.select({ios: Linking.openSettings, android: notifee.openNotificationSettings}),
  ).toHaveBeenCalled();
});

test('opens the exact alarm setting', async () => {
  notifee.openAlarmPermissionSettings = jest.fn();
  await createDevicePush().openAlarmSettings();
  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async source => {
  const listener = jest.fn();
  createDevicePush().onPress(listener);
  await emitEvent(source, EventType.DISMISSED);
  await emitEvent(source, EventType.PRESS, {id: 'without-flight'});
  await emitEvent(source, EventType.PRESS);
  expect(listener.mock.calls).toEqual([[PRESS]]);
});

test('reports the press that started the app', async () => {
  const push = createDevicePush();
  if (Platform.OS === 'android') {
    notifee.getInitialNotification.mockResolvedValueOnce({notification: NOTIFICATION});
  } else {
    emitEvent('onForegroundEvent', EventType.PRESS);
  }
  expect(await new Promise(push.onPress)).toEqual(PRESS);
});

test('reports a delivery', async () => {
  const listener = jest.fn();
  createDevicePush().onReceive(listener);
  await emitEvent('onForegroundEvent', EventType.DELIVERED);
  expect(listener.mock.calls).toEqual([[REMINDER.id]]);
});
