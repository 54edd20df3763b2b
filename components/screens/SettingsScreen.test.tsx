import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {OFFLINE_TEXT} from 'content/errorText';
import {STORAGE_PREFIXES} from 'stores/storageKeys';
import {createAccount, createProAccount} from 'test/factories/accounts';
import {createFlightDetail} from 'test/factories/flights';
import {createForecast} from 'test/factories/forecasts';
import {dumpStorage, getRequestBodies} from 'test/support/accountActions';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {openAppTab, pressButton, pressControl, pullToRefresh} from 'test/support/userActions';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {expoConfig: {version: '1.2.3'}},
}));

/** Routes that share one account, which a PATCH changes. */
function createAccountRoutes(account = createAccount()) {
  return {
    'GET /account': () => account,
    'PATCH /account': ({body}) => Object.assign(account, body),
  };
}

describe('settings', () => {
  test('sends a changed toggle to the server', async () => {
    const account = createProAccount();
    const {api} = await startWithStubApi('settings', {
      account,
      routes: createAccountRoutes(account),
    });
    await fireEventAsync(await screen.findByLabelText('Live alerts'), 'valueChange', false);
    await waitFor(() =>
      expect(getRequestBodies(api, 'PATCH /account')).toEqual([
        {notificationToggles: {preflight: true, reminder: true, landed: true, alert: false}},
      ]),
    );
  });

  test('keeps an offline change across a restart, and sends it on reconnect', async () => {
    const {api, device} = await startWithStubApi('settings', {routes: createAccountRoutes()});
    await device.setOnline(false);
    await pressControl('radio', /Miles/);
    await device.restartApp('settings');
    await device.setOnline(true);
    await waitFor(() =>
      expect(getRequestBodies(api, 'PATCH /account')).toEqual([{units: 'imperial'}]),
    );
    expect(screen.getByRole('radio', {name: /Miles/})).toBeChecked();
  });

  test('keeps a change made while a refresh is running', async () => {
    let resolveRefresh;
    const refresh = new Promise(resolve => (resolveRefresh = resolve));
    await startWithStubApi('settings', {routes: {'GET /account': () => refresh}});
    await pressControl('radio', /Miles/);
    await act(async () => resolveRefresh(createProAccount({units: 'metric'})));
    await screen.findByText('Lifetime');
    expect(screen.getByRole('radio', {name: /Miles/})).toBeChecked();
  });

  test('opens the paywall from live alerts without Pro', async () => {
    await startWithStubApi('settings');
    await pressButton(/Live alerts/);
    expect(await screen.findByText('$59.99')).toBeOnTheScreen();
  });

  test('shows an expiry after a pull, and offers renewal', async () => {
    const {api} = await startWithStubApi('settings', {
      account: createProAccount({proStatus: 'active'}),
    });
    await screen.findByText('Active');
    api.routes['GET /account'] = createAccount({proStatus: 'expired'});
    await pullToRefresh();
    expect(await screen.findByRole('button', {name: 'Renew Pro'})).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  async function confirmSignOut() {
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');
  }

  test('removes the token and every stored query with its chunks', async () => {
    const detail = createFlightDetail({forecast: createForecast({summary: 'x'.repeat(600_000)})});
    const routes = {'DELETE /auth/session': undefined};
    const {device} = await startWithStubApi('flights', {details: [detail], routes});
    await waitFor(async () =>
      expect((await dumpStorage()).includes(STORAGE_PREFIXES.chunk)).toBe(true),
    );
    await openAppTab('Settings');
    await confirmSignOut();
    await screen.findByText('Continue with email');
    expect(await dumpStorage()).not.toMatch(/account-1|flight-1|ada@|chunk\//);
    expect(await device.tokenStorage.readToken()).toBeNull();
  });

  test('succeeds with an expired token', async () => {
    const routes = {'DELETE /auth/session': () => createErrorResponse(401, 'unauthorized')};
    await startWithStubApi('settings', {routes});
    await confirmSignOut();
    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  });

  test('keeps the session when the token cannot be revoked', async () => {
    const {device} = await startWithStubApi('settings');
    await device.setOnline(false);
    await confirmSignOut();
    expect(await screen.findByRole('alert')).toHaveTextContent(OFFLINE_TEXT);
    expect(await device.tokenStorage.readToken()).toBe('stub-token');
  });
});

test('deletion warns a subscriber that the subscription continues', async () => {
  await startWithStubApi('settings', {account: createProAccount({proStatus: 'active'})});
  await pressButton('Delete account');
  expect(await screen.findByText(/subscription keeps renewing/)).toBeOnTheScreen();
});

describe('About', () => {
  test('shows the version', async () => {
    await startWithStubApi('settings');
    await pressButton(/About Lullwing/);
    expect(await screen.findByText('Version 1.2.3')).toBeOnTheScreen();
  });

  test.each([
    ['Terms of use', 'Forecasts are estimates'],
    ['Privacy', 'Deleting your data'],
    ['Data credits', 'Airports'],
  ])('opens %s', async (title, heading) => {
    await startWithStubApi('about');
    await pressButton(new RegExp(title));
    expect(await screen.findByRole('heading', {name: heading})).toBeOnTheScreen();
  });

  test('explains a link to an unknown document', async () => {
    await startWithStubApi('about/constructor');
    expect(await screen.findByText('We couldn’t find that page')).toBeOnTheScreen();
  });
});
