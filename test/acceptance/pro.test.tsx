import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {createListedLeg} from 'dev/sampleLegs';
import {EMAIL, setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {dragScrubberTo, findScrubber} from 'test/support/mapActions';
import {createTestDevice} from 'test/support/testDevice';
import {pressButton, pressControl, pullToRefresh} from 'test/support/userActions';
import {waitForIdleRequests} from 'test/support/waitForIdleRequests';

const BLURRED_MAP = {name: 'Blurred route map'};
const OPEN_MAP_LABEL = 'Open the route map';
const MODERATE_SHARE = 0.35;

const context = setUpAcceptanceContext();

function loadAccount(token) {
  return context.server.sendRequest('GET', '/account', undefined, token);
}

async function addFlight(plan) {
  const {token, flight} = await context.signInWithFlight({plan});
  return {token, path: `flights/${flight.id}`};
}

async function openFlight(plan) {
  const {token, path} = await addFlight(plan);
  await context.device.startApp(path);
  return token;
}

function waitForSavedMap() {
  return waitFor(async () =>
    expect(await AsyncStorage.getAllKeys()).toContainEqual(expect.stringContaining('"map"')),
  );
}

test('a free user sees the summary, and the map blurred with an upgrade button', async () => {
  await openFlight();

  expect(await screen.findByText('Smooth for most of the way')).toBeVisible();
  expect(screen.getByRole('img', BLURRED_MAP)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Upgrade to Pro'})).toBeVisible();
});

describe('a lifetime purchase', () => {
  async function purchaseLifetime() {
    await pressButton('Upgrade to Pro');
    await pressControl('radio', /^Lifetime/);
    await pressButton('Get Lullwing Pro');
    await pressButton('Done');
  }

  test('unlocks the map', async () => {
    await openFlight();
    await purchaseLifetime();

    await pressButton(OPEN_MAP_LABEL);
    expect(await findScrubber()).toBeVisible();
  });

  test('unlocks the timeline, with the events from before the purchase', async () => {
    await openFlight();
    await context.changeFlight({gateDep: 'B9'});
    await purchaseLifetime();

    await pressControl('tab', 'Status');
    expect(await screen.findByText('Gate changed to B9')).toBeVisible();
  });

  test('has no expiry', async () => {
    const token = await openFlight();
    await purchaseLifetime();

    expect(await loadAccount(token)).toMatchObject({proStatus: 'lifetime', proExpiresAt: null});
  });
});

test.each([
  ['failure', 1],
  ['cancellation', 0],
])('a purchase that ends in %s leaves Pro locked', async (outcome, errorCount) => {
  context.device.billing.setOutcome(outcome);
  const token = await openFlight();

  await pressButton('Upgrade to Pro');
  await pressButton('Get Lullwing Pro');
  await waitForIdleRequests();

  expect(await loadAccount(token)).toMatchObject({isPro: false});
  await waitFor(() => expect(screen.queryAllByText(/didn’t go through/)).toHaveLength(errorCount));
  await pressButton('Close');
  expect(await screen.findByRole('img', BLURRED_MAP)).toBeVisible();
});

test('restoring an earlier purchase unlocks the map', async () => {
  await context.device.billing.purchase('lifetime');
  await openFlight();

  await pressButton('Upgrade to Pro');
  await pressControl(/link|button/, 'Restore');
  await pressButton('Done');

  await pressButton(OPEN_MAP_LABEL);
  expect(await findScrubber()).toBeVisible();
});

test('expiry hides the map and the timeline, and keeps every flight', async () => {
  const {token, path} = await addFlight('monthly');
  await context.server.addAccountFlight(
    createListedLeg('BA 212', 'BOS', 'LHR', '2027-07-24'),
    token,
  );
  await context.device.startApp(path);
  await waitForSavedMap();

  await context.server.sendControl('subscriptions', {email: EMAIL, state: 'expired'});
  await pullToRefresh();

  expect(await screen.findByRole('img', BLURRED_MAP)).toBeVisible();
  await pressControl('tab', 'Status');
  expect(await screen.findByRole('heading', {name: 'Every update, in order'})).toBeVisible();
  expect(screen.queryByRole('heading', {name: 'Timeline'})).toBeNull();
  await pressButton('Back');
  expect(await screen.findAllByRole('button', {name: /UA 523|BA 212/})).toHaveLength(2);
});

test('the map is one download, and scrubbing makes no request', async () => {
  const fetchSpy = jest.fn(fetch);
  context.device = createTestDevice({url: context.server.url, fetch: fetchSpy});
  await openFlight('lifetime');
  await pullToRefresh();
  await pressButton(OPEN_MAP_LABEL);
  await findScrubber();
  await waitForIdleRequests();
  const urls = fetchSpy.mock.calls.map(([request]) => request.url);

  for (const share of [0, 0.7, 1, MODERATE_SHARE]) {
    await dragScrubberTo(share);
  }

  expect(await findScrubber()).toHaveAccessibilityValue({text: /37,000 ft, Moderate$/});
  expect(urls.filter(url => url.endsWith('/map'))).toHaveLength(1);
  expect(fetchSpy).toHaveBeenCalledTimes(urls.length);
});

test('a map that was never opened works offline after a restart', async () => {
  const {path} = await addFlight('lifetime');
  await context.device.startApp();
  await waitForSavedMap();

  await context.device.setOnline(false);
  await context.device.restartApp(path);
  await pressButton(OPEN_MAP_LABEL);
  await dragScrubberTo(MODERATE_SHARE);

  expect(screen.getByText(/showing your saved map/)).toBeVisible();
  expect(await findScrubber()).toHaveAccessibilityValue({text: /37,000 ft, Moderate$/});
});
