import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {OFFLINE_TEXT} from 'content/errorText';
import {createDetailWithMessages, createMessage, listKinds} from 'test/factories/notifications';
import {getRequestBodies} from 'test/support/accountActions';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {pressButton} from 'test/support/userActions';

const PREVIEW_PATH = 'flights/flight-1/added';
const EDITOR_PATH = 'flights/flight-1/notifications';
const REFUSAL_TEXT = 'Notifications are off in your phone’s settings.';

async function openPath(path, flightOverrides) {
  const detail = createDetailWithMessages(flightOverrides);
  const routes = {
    'PATCH /flights/flight-1': ({body}) => ({
      ...detail,
      flight: Object.assign(detail.flight, body),
    }),
    'PATCH /auth/session': undefined,
  };
  const {api, device} = await startWithStubApi(path, {details: [detail], routes});
  return {api, device, push: device.push, flight: detail.flight};
}

function waitForSchedules(push, kinds) {
  return waitFor(() => expect(listKinds(push.listSchedules())).toEqual(kinds));
}

async function openWithNotificationsOn(path) {
  const context = await openPath(path, {notifyEnabled: true});
  await pressButton('Allow notifications');
  await waitForSchedules(context.push, ['preflight', 'reminder']);
  return context;
}

async function setSwitch(label, value) {
  await fireEventAsync(await screen.findByLabelText(label), 'valueChange', value);
}

function findSelectedTab(name) {
  return screen.findByRole('tab', {name, selected: true});
}

async function reopenApp(device) {
  await device.setAppState('background');
  await device.setAppState('active');
}

async function refusePermission() {
  const context = await openPath(PREVIEW_PATH);
  context.push.promptAnswer = 'denied';
  await pressButton('Allow');
  await screen.findByText(REFUSAL_TEXT);
  return context;
}

describe('the preview', () => {
  test('sends the push token after Allow', async () => {
    const {api, push} = await openPath(PREVIEW_PATH);
    await pressButton('Allow');
    await findSelectedTab('Turbulence');
    await waitFor(() =>
      expect(getRequestBodies(api, 'PATCH /auth/session')).toEqual([{pushToken: push.token}]),
    );
  });

  test('schedules on a device that has no push token', async () => {
    const {api, push} = await openPath(PREVIEW_PATH);
    push.token = null;
    await pressButton('Allow');
    await waitForSchedules(push, ['preflight', 'reminder']);
    expect(getRequestBodies(api, 'PATCH /auth/session')).toEqual([]);
  });

  test('after a refusal, links to the system settings', async () => {
    const {push} = await refusePermission();
    await pressButton('Open settings');
    expect(push.settingsOpenCount).toBe(1);
  });

  test('after a refusal, continues with the flight’s notifications off', async () => {
    const {flight} = await refusePermission();
    await pressButton('Continue');
    await findSelectedTab('Turbulence');
    expect(flight.notifyEnabled).toBe(false);
  });

  test('offers the exact alarm setting until it is allowed', async () => {
    const {device, push} = await openPath(PREVIEW_PATH);
    push.hasAlarmPermission = false;
    await pressButton('Allow');
    await pressButton('Get them on time');
    await reopenApp(device);
    expect(screen.queryByText(/Reminders can arrive late/)).toBeNull();
  });

  test('turns a refused flight on once the system settings allow it', async () => {
    const {device, push} = await refusePermission();
    push.permission = 'granted';
    await reopenApp(device);
    await waitForSchedules(push, ['preflight', 'reminder']);
    expect(screen.queryByText(REFUSAL_TEXT)).toBeNull();
  });

  test('offline, explains a failed Allow and still accepts Not now', async () => {
    const {device} = await openPath(PREVIEW_PATH);
    await screen.findByText('UA 523 added');
    await device.setOnline(false);
    await pressButton('Allow');
    expect(await screen.findByRole('alert')).toHaveTextContent(OFFLINE_TEXT);
    await pressButton('Not now');
    expect(await findSelectedTab('Turbulence')).toBeOnTheScreen();
  });

  test('says where the welcome of a manual flight comes from', async () => {
    await openPath(PREVIEW_PATH, {hasLiveStatus: false});
    expect(await screen.findByText('When you tap “Mark as landed”')).toBeOnTheScreen();
  });

  test('does not ask when there is nothing to send', async () => {
    await openPath(PREVIEW_PATH, {status: 'cancelled'});
    await screen.findByText('Nothing to send');
    expect(screen.queryByRole('button', {name: 'Allow'})).toBeNull();
  });
});

describe('the Flights list, with the permission denied', () => {
  test('shows the banner for a refused flight', async () => {
    const {device} = await refusePermission();
    await device.restartApp('flights');
    expect(await screen.findByText(REFUSAL_TEXT)).toBeOnTheScreen();
  });

  test('shows no banner when no flight has requested notifications', async () => {
    const {device, push} = await openPath('flights');
    await screen.findByText('Saved for offline');
    push.permission = 'denied';
    await reopenApp(device);
    expect(screen.queryByText(REFUSAL_TEXT)).toBeNull();
  });
});

describe('Edit notifications', () => {
  test('shows each time at its airport', async () => {
    await openPath(EDITOR_PATH);
    expect(await screen.findByText('Today at 9:40 AM')).toBeOnTheScreen();
    expect(screen.getByText('Today, around 9:05 PM')).toBeOnTheScreen();
  });

  test('the switch cancels the schedules', async () => {
    const {push} = await openWithNotificationsOn(EDITOR_PATH);
    await setSwitch('Notify me', false);
    await waitForSchedules(push, []);
  });

  test('the switch returns to off when the save fails', async () => {
    const {api} = await openPath(EDITOR_PATH);
    delete api.routes['PATCH /flights/flight-1'];
    await setSwitch('Notify me', true);
    await screen.findByRole('alert');
    expect(screen.getByText('What we’d send')).toBeOnTheScreen();
  });
});

test('a Settings toggle cancels the schedules of its kind', async () => {
  const {device, push} = await openWithNotificationsOn('flights');
  await device.restartApp('settings');
  await setSwitch('Preflight report', false);
  await waitForSchedules(push, ['reminder']);
});

test.each([
  ['a restart', device => device.restartApp()],
  ['a return to the foreground', reopenApp],
  ['a reconnect', device => act(async () => device.liveUpdates.connections[0].onConnect())],
])('a missed alert shows after %s', async (_, triggerFetch) => {
  const {api, device, push} = await openWithNotificationsOn('flights');
  await waitFor(() => expect(getRequestBodies(api, 'GET /notifications')).toHaveLength(1));
  api.routes['GET /notifications'] = {notifications: [createMessage('alert')]};
  await triggerFetch(device);
  await waitFor(() => expect(listKinds(push.listDeliveries())).toEqual(['alert']));
});

test('a press on an alert opens the status of its flight', async () => {
  const {push} = await openPath('flights');
  await act(async () => push.pressNotification(createMessage('alert')));
  expect(await findSelectedTab('Status')).toBeOnTheScreen();
});

test('a press that starts the app opens its flight', async () => {
  const {device, push} = await openPath('flights');
  await screen.unmountAsync();
  push.pressNotification(createMessage('preflight'));
  await device.startApp();
  expect(await findSelectedTab('Turbulence')).toBeOnTheScreen();
});
