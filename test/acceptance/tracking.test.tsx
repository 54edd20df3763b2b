import {act, screen, waitFor} from '@testing-library/react-native';
import {SAMPLE_DATE} from 'dev/sampleLegs';
import {listKinds} from 'test/factories/notifications';
import {EMAIL, MANUAL_LEG, setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {enterText, openAppTab, pressButton, pressControl} from 'test/support/userActions';
import {waitForIdleRequests} from 'test/support/waitForIdleRequests';

const FIVE_HOURS_BEFORE = '2027-07-15T14:40:00Z';
const PREFLIGHT_TIME = '2027-07-15T16:40:00Z';
const AFTER_PREFLIGHT = '2027-07-15T16:45:00Z';
const REMINDER_TIME = '2027-07-15T17:40:00Z';
const AFTER_LANDING = '2027-07-16T01:20:00Z';

const context = setUpAcceptanceContext({hasSocket: true});

function loadDetail({flight, token}) {
  return context.server.sendRequest('GET', `/flights/${flight.id}`, undefined, token);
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
  const {flight, token} = await context.signInWithFlight({plan});
  await allowNotifications(flight);
  return {flight, token};
}

async function trackGuestFlight(leg) {
  const {flight} = await context.storeGuestFlight(leg);
  await allowNotifications(flight);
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

async function signInToShare() {
  await pressButton('Share');
  await pressButton('Sign in to share');
  await context.signInWithCode();
}

async function deleteOpenFlight() {
  for (const label of ['More', 'Delete', 'Delete flight']) {
    await pressButton(label);
  }
  await screen.findByText('Add your first flight');
}

function readPage(url) {
  return act(async () => (await fetch(url)).text());
}

describe('the notification preview of a flight added for tomorrow', () => {
  async function addFlightForTomorrow() {
    await context.setTime('2027-07-14T09:00:00Z');
    const {token} = await context.signInUser();
    await context.device.startApp('add');
    await pressControl('radio', 'Tomorrow');
    await enterText('Your flight number', 'UA 523');
    await pressButton(/^UA 523 from San Francisco/);
    return token;
  }

  test('lists the report, the reminder and the welcome', async () => {
    await addFlightForTomorrow();

    for (const title of ['Preflight report', 'Departure reminder', 'Welcome on landing']) {
      expect(await screen.findByText(title)).toBeOnTheScreen();
    }
  });

  test('"Not now" leaves notifications off without a prompt', async () => {
    const token = await addFlightForTomorrow();
    await pressButton('Not now');
    await screen.findByRole('tab', {name: 'Turbulence'});
    await waitForIdleRequests();

    const flights = await context.listFlights(token);
    expect(flights).toMatchObject([{date: SAMPLE_DATE, notifyEnabled: false}]);
    expect(context.device.push.promptCount).toBe(0);
  });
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
  test('alerts a Pro user', async () => {
    await trackAccountFlight('lifetime');
    await context.changeFlight({gateDep: 'B9'});

    await waitFor(() => expect(listDeliveredKinds()).toEqual(['alert']));
    expect(JSON.stringify(context.device.push.listDeliveries())).toContain('B9');
  });

  test('writes an event that a Pro user sees on the timeline', async () => {
    const tracking = await trackAccountFlight('lifetime');
    await context.changeFlight({gateDep: 'B9'});
    await pressControl('tab', 'Status');

    expect(await screen.findByText('Gate changed to B9')).toBeOnTheScreen();
    expect((await loadDetail(tracking)).pro.events).toMatchObject([
      {kind: 'gate', oldValue: 'B4', newValue: 'B9'},
    ]);
  });

  test('shows on the open list without a pull', async () => {
    await context.setTime(AFTER_PREFLIGHT);
    await context.signInWithFlight();
    await context.device.startApp();
    await screen.findByLabelText(/Gate B4.*Saved for offline/);
    await context.changeFlight({gateDep: 'B9'});

    expect(await screen.findByLabelText(/New gate B9/)).toBeOnTheScreen();
  });

  test('sends no alert to a free user', async () => {
    await trackAccountFlight();
    await context.changeFlight({gateDep: 'B9'});
    await refreshClosedApp();

    expect(listDeliveredKinds()).toEqual([]);
  });

  test('sends no alert after Pro has expired', async () => {
    await trackAccountFlight('monthly');
    await context.server.sendControl('subscriptions', {email: EMAIL, state: 'expired'});
    await context.changeFlight({gateDep: 'B9'});
    await refreshClosedApp();

    expect(listDeliveredKinds()).toEqual([]);
  });
});

test('a delay moves the local schedules', async () => {
  await trackAccountFlight();
  await context.changeFlight({delayMinutes: 45});

  await waitForScheduleTimes(['2027-07-15T17:25:00Z', '2027-07-15T18:25:00Z']);
});

test('a report that fires locally is not shown again when the server sends it', async () => {
  const tracking = await trackAccountFlight();
  await context.setTime(AFTER_PREFLIGHT);
  await context.server.sendControl('periodic-tasks');
  await refreshClosedApp();

  expect((await loadDetail(tracking)).notifications[0].state).toBe('sent');
  expect(listDeliveredKinds()).toEqual(['preflight']);
});

test('a report that the server sends first cancels its local schedule', async () => {
  await trackAccountFlight();
  await context.server.sendControl('clock', {now: AFTER_PREFLIGHT});
  await context.server.sendControl('periodic-tasks');

  await waitForScheduleTimes([REMINDER_TIME]);
  expect(listDeliveredKinds()).toEqual(['preflight']);
});

test('a guest gets the report, the reminder and the welcome with the app closed', async () => {
  await trackGuestFlight();
  await context.setTime(AFTER_LANDING);
  await refreshClosedApp();
  await context.device.runBackgroundTask();

  expect(listDeliveredKinds()).toEqual(['preflight', 'reminder', 'landed']);
});

test('"Mark as landed" shows the welcome of a manual flight', async () => {
  await trackGuestFlight(MANUAL_LEG);
  await context.setTime(AFTER_LANDING);
  await context.device.restartApp();
  await pressButton('Mark as landed');
  expect(listDeliveredKinds()).not.toContain('landed');
  await pressButton('Yes, we’ve landed');

  await waitFor(() => expect(listDeliveredKinds()).toContain('landed'));
});

test('a guest who taps Share and signs in lands on the share screen', async () => {
  const {flight} = await context.storeGuestFlight();
  await context.device.startApp(`flights/${flight.id}`);
  await signInToShare();

  expect(await screen.findByRole('button', {name: 'Share link'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Share flight'})).toBeOnTheScreen();
});

test('a guest who signs in to share keeps the schedules and repeats no notification', async () => {
  await trackGuestFlight();
  await context.setTime(AFTER_PREFLIGHT);
  await context.changeFlight({delayMinutes: 45});
  await signInToShare();
  await shareFlight();

  await waitForScheduleTimes(['2027-07-15T18:25:00Z']);
  expect(listDeliveredKinds()).toEqual(['preflight']);
});

test.each([
  ['Sign out', 'Sign out of this phone'],
  ['Delete account', 'Delete everything'],
])('"%s" removes scheduled and displayed notifications', async (action, confirmation) => {
  await trackAccountFlight();
  await context.setTime(AFTER_PREFLIGHT);
  await pressButton('Back');
  await openAppTab('Settings');
  await pressButton(action);
  await pressButton(confirmation);

  await waitForScheduleTimes([]);
  expect(listDeliveredKinds()).toEqual(['preflight']);
  expect(context.device.push.listDisplayed()).toEqual([]);
});

test('the link of a deleted flight shows "no longer available"', async () => {
  await trackAccountFlight();
  await pressButton('Share');
  const url = await shareFlight();
  expect(await readPage(url)).toContain('UA 523');

  await pressButton('Back');
  await deleteOpenFlight();

  expect(await readPage(url)).toContain('no longer available');
});

test('deleting a flight cancels its schedules', async () => {
  await trackAccountFlight();
  await deleteOpenFlight();

  await waitForScheduleTimes([]);
});
