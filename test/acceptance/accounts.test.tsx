import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';
import {SAMPLE_TIME} from 'dev/sampleLegs';
import {readGuestSummaries, writeGuestFlight} from 'stores/guestFlightStorage';
import {deleteRecords} from 'stores/recordStorage';
import {STORAGE_KEYS, STORAGE_PREFIXES} from 'stores/storageKeys';
import {EMAIL, setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {completeSignIn, dumpStorage} from 'test/support/accountActions';
import {createTestDevice} from 'test/support/testDevice';
import {enterText, openAppTab, pressButton} from 'test/support/userActions';

const EMPTY_TITLE = 'Add your first flight';
const SIGNED_IN_TEXT = 'Your flights are kept in this account';

const context = setUpAcceptanceContext();

async function listAccountFlightIds() {
  const {token} = await context.server.createSession(EMAIL);
  return (await context.listFlights(token)).map(flight => flight.id);
}

async function signInFromSettings() {
  await context.device.startApp('settings');
  await pressButton('Sign in');
  await context.signInWithCode();
}

/** The server applies each merge request, but only the first `deliveredCount` responses arrive. */
function dropMergeResponses(deliveredCount = 0) {
  let remainingCount = deliveredCount;
  async function sendRequest(request, init) {
    const response = await fetch(request, init);
    if (request.url.endsWith('/flights/merge') && remainingCount-- <= 0) {
      throw new TypeError('Network request failed');
    }
    return response;
  }
  context.device = createTestDevice({url: context.server.url, fetch: sendRequest});
  return {deliverResponses: () => (remainingCount = Infinity)};
}

describe('sign-in', () => {
  test('a fresh install, signed in, shows the empty state and the Add button', async () => {
    await context.device.startApp();
    await pressButton('Continue with email');
    await context.signInWithCode();
    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Add flight'})).toBeOnTheScreen();
  });

  test('a wrong code is refused, and the right one still works', async () => {
    await context.device.startApp('sign-in');
    let code;
    await completeSignIn(EMAIL, async () => {
      code = await context.readSignInCode();
      return code === '000000' ? '111111' : '000000';
    });
    expect(await screen.findByRole('alert')).toHaveTextContent(/code wrong or expired/);
    await enterText('Sign-in code', code);
    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
  });
});

describe('guest merge', () => {
  test('moves a guest flight into the account', async () => {
    const {flight} = await context.storeGuestFlight();
    await context.device.startApp('sign-in');
    await context.signInWithCode();
    await screen.findByText('JFK');
    await screen.unmountAsync();
    expect(await listAccountFlightIds()).toEqual([flight.id]);
    expect(await readGuestSummaries()).toEqual([]);
  });

  test('moves a flight whose stored detail is lost', async () => {
    const {flight} = await context.storeGuestFlight();
    await deleteRecords([STORAGE_PREFIXES.guestDetail + flight.id]);
    await signInFromSettings();
    await screen.findByText(SIGNED_IN_TEXT);
    await screen.unmountAsync();
    expect(await listAccountFlightIds()).toEqual([flight.id]);
  });

  test.each([
    ['reconnect', device => device.setOnline(false), device => device.setOnline(true)],
    [
      'foreground',
      device => device.setAppState('background'),
      device => device.setAppState('active'),
    ],
  ])(
    'an interrupted merge keeps the flight visible, and finishes on %s',
    async (_, suspend, resume) => {
      const {flight} = await context.storeGuestFlight();
      const network = dropMergeResponses();
      await signInFromSettings();
      await screen.findByText(/still a guest/);
      expect(screen.getByText('JFK')).toBeOnTheScreen();
      await openAppTab('Settings');
      await screen.findByText(/still a guest/);

      await suspend(context.device);
      network.deliverResponses();
      await resume(context.device);
      await screen.findByText(SIGNED_IN_TEXT);
      await screen.unmountAsync();
      expect(await listAccountFlightIds()).toEqual([flight.id]);
    },
  );

  test('500 past flights, interrupted after one batch, merge once each on restart', async () => {
    const detail = await context.storeGuestFlight();
    for (let index = 1; index < 500; index++) {
      const flight = {...detail.flight, id: randomUUID(), number: String(1000 + index)};
      await writeGuestFlight({...detail, flight, forecast: null}, Date.parse(SAMPLE_TIME));
    }
    const network = dropMergeResponses(1);
    await context.setTime('2027-08-01T12:00:00Z');
    await signInFromSettings();
    await screen.findByText(/still a guest/);
    await screen.unmountAsync();
    expect(await readGuestSummaries()).toHaveLength(500);

    network.deliverResponses();
    await context.device.startApp('settings');
    await screen.findByText(SIGNED_IN_TEXT);
    await screen.unmountAsync();
    expect(await listAccountFlightIds()).toHaveLength(500);
    expect(await readGuestSummaries()).toEqual([]);
  });

  test('signing out of an interrupted merge keeps the guest flight', async () => {
    await context.storeGuestFlight();
    dropMergeResponses();
    await signInFromSettings();
    await screen.findByText(/still a guest/);
    await openAppTab('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');
    await pressButton('Continue as guest');
    expect(await screen.findByText('JFK')).toBeOnTheScreen();
    expect(await context.device.tokenStorage.readToken()).toBeNull();
  });
});

describe('expired token', () => {
  async function startWithExpiredToken() {
    const {token, flight} = await context.signInWithFlight();
    await context.device.startApp();
    await screen.findByText('JFK');
    await screen.unmountAsync();
    await context.server.sendRequest('DELETE', '/auth/session', undefined, token);
    await context.device.startApp();
    await screen.findByText(/Your sign-in has expired/);
    return flight;
  }

  test('asks for sign-in and keeps the flights', async () => {
    await startWithExpiredToken();
    expect(screen.getByText('JFK')).toBeOnTheScreen();
    await pressButton('Sign in again');
    await context.signInWithCode();
    await screen.findByText('JFK');
    expect(screen.queryByText(/Your sign-in has expired/)).toBeNull();
  });

  test('signing in as a different user removes the previous user’s data', async () => {
    const flight = await startWithExpiredToken();
    await pressButton('Sign in again');
    await context.signInWithCode('grace@example.com');
    await screen.findByText(EMPTY_TITLE);
    expect(await dumpStorage()).not.toMatch(new RegExp(`${EMAIL}|${flight.id}`));
  });
});

describe('deleting the account', () => {
  async function deleteAccount() {
    await context.device.startApp();
    await screen.findByText('JFK');
    await openAppTab('Settings');
    await pressButton('Delete account');
    await pressButton('Delete everything');
    await screen.findByText('Continue with email');
  }

  test('leaves no flights after signing in again', async () => {
    await context.signInWithFlight();
    await deleteAccount();

    await pressButton('Continue with email');
    await context.signInWithCode();

    expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
    expect(await listAccountFlightIds()).toEqual([]);
  });

  test('leaves nothing on the device', async () => {
    const {token, account, flight} = await context.signInWithFlight();
    const notificationToggles = {preflight: false, reminder: true, landed: true, alert: true};
    await context.server.sendRequest('PATCH', '/account', {notificationToggles}, token);
    await context.device.writeStore(STORAGE_KEYS.takeoffTimes, {
      takeoffs: [{flightId: flight.id, atMs: Date.parse(SAMPLE_TIME), overridesReport: false}],
    });
    await context.device.writeStore(STORAGE_KEYS.breathing, {
      history: [{id: 'breathing-1', pattern: 'box', minutes: 2, completedAt: SAMPLE_TIME}],
    });
    const userValues = [EMAIL, account.id, flight.id, 'breathing-1', '"preflight":false'];

    await deleteAccount();

    const storageText = await dumpStorage();
    expect(userValues.filter(value => storageText.includes(value))).toEqual([]);
    expect(await context.device.tokenStorage.readToken()).toBeNull();
  });
});
