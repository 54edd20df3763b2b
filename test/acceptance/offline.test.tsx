import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {ARTICLES} from 'content/articles/catalog';
import {createListedLeg, SAMPLE_TIME} from 'dev/sampleLegs';
import {ActivityIndicator} from 'react-native';
import {STORAGE_KEYS, STORAGE_PREFIXES} from 'stores/storageKeys';
import {createCompletedSession} from 'test/factories/breathingSessions';
import {setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {createTestDevice} from 'test/support/testDevice';
import {openAppTab, pressButton} from 'test/support/userActions';
import {waitForIdleRequests} from 'test/support/waitForIdleRequests';
import {HOUR_MS, MINUTE_MS} from 'utils/time';

const TOMORROW_LEG = createListedLeg('UA 523', 'SFO', 'JFK', '2027-07-16');

const context = setUpAcceptanceContext();

async function addAccountFlight() {
  const {token} = await context.signInWithFlight({leg: TOMORROW_LEG});
  await context.server.sendRequest('PATCH', '/account', {units: 'metric'}, token);
}

/** Bypasses the Add flight screen, which would open the flight. */
async function addGuestFlight() {
  await context.storeGuestFlight(TOMORROW_LEG);
  await context.device.writeStore(STORAGE_KEYS.settings, {units: 'metric'});
}

describe('in airplane mode', () => {
  let nowMs;

  beforeEach(async () => {
    nowMs = Date.parse(SAMPLE_TIME);
    context.device = createTestDevice(context.server, {clock: {getTime: () => nowMs}});
    await context.device.storeGuestSession();
    await context.device.setOnline(false);
    await context.device.startApp();
  });

  /** A foreground event makes the session read the clock without waiting for its next tick. */
  async function advanceSession(durationMs) {
    await context.device.setAppState('inactive');
    nowMs += durationMs;
    await context.device.setAppState('active');
  }

  test('a 2-minute breathing session runs to its finish screen and into the history', async () => {
    await openAppTab('Breathe');
    await pressButton('Start breathing');
    await screen.findByRole('button', {name: 'Pause'});

    await advanceSession(1.5 * MINUTE_MS);
    expect(screen.getByText(/^0:\d\d left$/)).toBeOnTheScreen();
    await advanceSession(0.75 * MINUTE_MS);
    expect(screen.getByRole('heading', {name: 'Nicely done'})).toBeOnTheScreen();
    await pressButton('Done');

    expect(await screen.findByLabelText('2 min in total')).toBeOnTheScreen();
  });

  test('an explainer opens with its drawing and text', async () => {
    const {title, drawingLabel, sections} = ARTICLES.turbulence;

    await openAppTab('Learn');
    await pressButton(title);

    expect(await screen.findByRole('img', {name: drawingLabel})).toBeOnTheScreen();
    expect(screen.getByText(sections[0].text)).toBeOnTheScreen();
  });
});

describe.each([
  ['an account', addAccountFlight],
  ['a guest', addGuestFlight],
])('an offline restart 30 h after the last refresh of %s', (_, addFlight) => {
  beforeEach(async () => {
    await addFlight();
    await context.device.startApp();
    await screen.findByText('Saved for offline');
    await waitForIdleRequests();
    await context.device.setOnline(false);
    // A response that arrived after the clock moved would count as a fresh refresh.
    await waitForIdleRequests();
    context.device.clock.setTime(context.device.clock.getTime() + 30 * HOUR_MS);
    await context.device.restartApp();
  });

  function expectNoSpinner() {
    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
    expect(screen.UNSAFE_queryAllByProps({refreshing: true})).toHaveLength(0);
  }

  async function expectOfflineNotices() {
    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
    expect(screen.getByText(/^Saved more than 6 hours ago/)).toBeOnTheScreen();
  }

  test('lists the flight at once, with the offline and stale notices', async () => {
    await screen.findByRole('heading', {name: 'Flights'});

    expectNoSpinner();
    expect(screen.getByRole('button', {name: /UA 523.*2 storms nearby/})).toBeOnTheScreen();
    await expectOfflineNotices();
  });

  test('shows the forecast and storms of a flight that was never opened online', async () => {
    await pressButton(/UA 523/);

    expectNoSpinner();
    expect(screen.getByText(/\d+ minutes of moderate bumps/)).toBeOnTheScreen();
    expect(screen.getByText('About 18 km to your right')).toBeOnTheScreen();
    expect(screen.getByText('About 74 km to your left')).toBeOnTheScreen();
    await expectOfflineNotices();
  });
});

test('a corrupt cache entry is dropped, and guest flights, settings and history stay', async () => {
  const corruptKey = `${STORAGE_PREFIXES.query}["capabilities"]`;
  await addGuestFlight();
  await context.device.writeStore(STORAGE_KEYS.settings, {units: 'imperial'});
  await context.device.writeStore(STORAGE_KEYS.breathing, {history: [createCompletedSession()]});
  await AsyncStorage.setItem(corruptKey, '{"version":1,"savedAtMs":18');
  await context.device.setOnline(false);

  await context.device.startApp('breathe');

  expect(await screen.findByLabelText('1 session')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(corruptKey)).toBeNull();
  await openAppTab('Flights');
  await pressButton(/UA 523/);
  expect(await screen.findByText('About 11 mi to your right')).toBeOnTheScreen();
});
