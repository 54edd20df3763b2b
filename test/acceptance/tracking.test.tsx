import {act, screen, waitFor} from '@testing-library/react-native';
import {SAMPLE_DATE, SAMPLE_LEG} from 'dev/sampleLegs';
import {writeGuestFlight} from 'stores/guestFlightStorage';
import {listKinds} from 'test/factories/notifications';
import {setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {completeSignIn} from 'test/support/accountActions';
import {enterText, openAppTab, pressButton, pressControl} from 'test/support/userActions';

const EMAIL = 'ada@example.com';
const FIVE_HOURS_BEFORE = '2027-07-15T14:40:00Z';
const PREFLIGHT_TIME = '2027-07-15T16:40:00Z';
const AFTER_PREFLIGHT = '2027-07-15T16:45:00Z';
const REMINDER_TIME = '2027-07-15T17:40:00Z';
const AFTER_LANDING = '2027-07-16T01:20:00Z';

const context = setUpAcceptanceContext({hasSocket: true});

function sendRequest(...requestArguments) {
  return act(() => context.server.sendRequest(...requestArguments));
}

function loadDetail({flight, token}) {
  return sendRequest('GET', `/flights/${flight.id}`, undefined, token);
}

async function changeFlight(changes) {
  const change = {flightNumber: 'UA 523', date: SAMPLE_DATE, origin: 'SFO', ...changes};
  await sendRequest('POST', '/dev/flights/changes', change);
  await sendRequest('POST', '/dev/periodic-tasks');
}

function waitForScheduleTimes(times) {
  const {listSchedules} = context.device.push;
  return waitFor(() => expect(listSchedules().map(message => message.scheduledFor)).toEqual(times));
}

function listDeliveredKinds() {
  return listKinds(context.device.push.listDeliveries());
}

async function allowNotifications(flight) {
  await context.device.startApp(`flights/${flight.id}/added`);
  await pressButton('Allow');
  await screen.findByRole('tab', {name: 'Turbulence'});
  await waitForScheduleTimes([PREFLIGHT_TIME, REMINDER_TIME]);
}

async function trackAccountFlight(plan) {
  const {token} = await context.signInUser({plan});
  const {flight} = await context.server.addAccountFlight(SAMPLE_LEG, token);
  await allowNotifications(flight);
  return {flight, token};
}

async function trackGuestFlight(leg = SAMPLE_LEG) {
  const detail = await context.server.sendRequest('POST', '/guest/flights', {leg});
  await context.device.storeGuestSession();
  await writeGuestFlight(detail, context.device.clock.getTime());
  await allowNotifications(detail.flight);
}

/** Closes the app and runs its background task, after which no notification is in transit. */
async function refreshClosedApp() {
  await screen.unmountAsync();
  await context.device.runBackgroundTask();
}

async function shareFlight() {
  await pressButton('Share link');
  await screen.findByText('Your link is active');
  return context.device.shareSheet.sharedLinks[0].url;
}

function readPage(url) {
  return act(async () => (await fetch(url)).text());
}

test('the preview lists three messages, and "Not now" leaves them off without a prompt', async () => {
  await context.setTime('2027-07-14T09:00:00Z');
  const {token} = await context.signInUser();
  await context.device.startApp('add');
  await pressControl('radio', 'Tomorrow');
  await enterText('Your flight number', 'UA 523');
  await pressButton(/^UA 523 from San Francisco/);
  for (const title of ['Preflight report', 'Departure reminder', 'Welcome on landing']) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
  await pressButton('Not now');
  await screen.findByRole('tab', {name: 'Turbulence'});

  const {flights} = await sendRequest('GET', '/flights', undefined, token);
  expect(flights).toMatchObject([{date: SAMPLE_DATE, notifyEnabled: false}]);
  expect(context.device.push.promptCount).toBe(0);
});

test('5 h before departure, notifications are pending at 3 h and 2 h before it', async () => {
  await context.setTime(FIVE_HOURS_BEFORE);
  const {notifications} = await loadDetail(await trackAccountFlight());

  expect(notifications).toMatchObject([
    {state: 'pending', scheduledFor: PREFLIGHT_TIME},
    {state: 'pending', scheduledFor: REMINDER_TIME},
  ]);
  expect(context.device.push.listSchedules()).toMatchObject(notifications.map(({id}) => ({id})));
});

describe('a gate change from B4 to B9', () => {
  test('writes an event and alerts a Pro user', async () => {
    const tracking = await trackAccountFlight('lifetime');
    await changeFlight({gateDep: 'B9'});

    await waitFor(() => expect(listDeliveredKinds()).toEqual(['alert']));
    expect(JSON.stringify(context.device.push.listDeliveries())).toContain('B9');
    expect((await loadDetail(tracking)).pro.events).toMatchObject([
      {kind: 'gate', oldValue: 'B4', newValue: 'B9'},
    ]);
  });

  test('shows on the open list without a pull', async () => {
    await context.setTime(AFTER_PREFLIGHT);
    const {token} = await context.signInUser();
    await context.server.addAccountFlight(SAMPLE_LEG, token);
    await context.device.startApp();
    await screen.findByLabelText(/Gate B4.*Saved for offline/);
    await changeFlight({gateDep: 'B9'});

    expect(await screen.findByLabelText(/New gate B9/)).toBeOnTheScreen();
  });

  test('sends no alert to a free user', async () => {
    await trackAccountFlight();
    await changeFlight({gateDep: 'B9'});
    await refreshClosedApp();

    expect(listDeliveredKinds()).toEqual([]);
  });

  test('sends no alert after Pro has expired', async () => {
    await trackAccountFlight('monthly');
    await sendRequest('POST', '/dev/subscriptions', {email: EMAIL, state: 'expired'});
    await changeFlight({gateDep: 'B9'});
    await refreshClosedApp();

    expect(listDeliveredKinds()).toEqual([]);
  });
});

test('a delay moves the local schedules', async () => {
  await trackAccountFlight();
  await changeFlight({delayMinutes: 45});

  await waitForScheduleTimes(['2027-07-15T17:25:00Z', '2027-07-15T18:25:00Z']);
});

test('a report that fires locally is not shown again when the server sends it', async () => {
  const tracking = await trackAccountFlight();
  await act(() => context.setTime(AFTER_PREFLIGHT));
  await sendRequest('POST', '/dev/periodic-tasks');
  await refreshClosedApp();

  expect((await loadDetail(tracking)).notifications[0].state).toBe('sent');
  expect(listDeliveredKinds()).toEqual(['preflight']);
});

test('a report that the server sends first cancels its local schedule', async () => {
  await trackAccountFlight();
  await sendRequest('POST', '/dev/clock', {now: AFTER_PREFLIGHT});
  await sendRequest('POST', '/dev/periodic-tasks');

  await waitForScheduleTimes([REMINDER_TIME]);
  expect(listDeliveredKinds()).toEqual(['preflight']);
});

test('a guest gets the report, the reminder and the welcome with the app closed', async () => {
  await trackGuestFlight();
  await act(() => context.setTime(AFTER_LANDING));
  await refreshClosedApp();
  await context.device.runBackgroundTask();

  expect(listDeliveredKinds()).toEqual(['preflight', 'reminder', 'landed']);
});

test('"Mark as landed" shows the welcome of a manual flight', async () => {
  const schedule = {date: SAMPLE_DATE, departureTime: '12:40', arrivalTime: '21:05'};
  await trackGuestFlight({kind: 'manual', origin: 'SFO', destination: 'JFK', schedule});
  await act(() => context.setTime(AFTER_LANDING));
  await context.device.restartApp();
  await pressButton('Mark as landed');
  expect(listDeliveredKinds()).not.toContain('landed');
  await pressButton('Yes, we’ve landed');

  await waitFor(() => expect(listDeliveredKinds()).toContain('landed'));
});

test('a guest who signs in to share keeps the schedules and repeats no notification', async () => {
  await trackGuestFlight();
  await act(() => context.setTime(AFTER_PREFLIGHT));
  await changeFlight({delayMinutes: 45});
  await pressButton('Share');
  await pressButton('Sign in to share');
  const codePath = `/dev/sign-in-code?email=${EMAIL}`;
  await completeSignIn(EMAIL, async () => (await context.server.sendRequest('GET', codePath)).code);
  await shareFlight();

  await waitForScheduleTimes(['2027-07-15T18:25:00Z']);
  expect(listDeliveredKinds()).toEqual(['preflight']);
});

test.each([
  ['Sign out', 'Sign out of this phone'],
  ['Delete account', 'Delete everything'],
])('"%s" removes scheduled and displayed notifications', async (action, confirmation) => {
  await trackAccountFlight();
  await act(() => context.setTime(AFTER_PREFLIGHT));
  await pressButton('Back');
  await openAppTab('Settings');
  await pressButton(action);
  await pressButton(confirmation);

  await waitForScheduleTimes([]);
  expect(listDeliveredKinds()).toEqual(['preflight']);
  expect(context.device.push.listDisplayed()).toEqual([]);
});

test('deleting a shared flight ends its link and its schedules', async () => {
  await trackAccountFlight();
  await pressButton('Share');
  const url = await shareFlight();
  expect(await readPage(url)).toContain('UA 523');

  for (const label of ['Back', 'More', 'Delete', 'Delete flight']) {
    await pressButton(label);
  }
  await screen.findByText('Add your first flight');

  expect(await readPage(url)).toContain('no longer available');
  expect(context.device.push.listSchedules()).toEqual([]);
});
