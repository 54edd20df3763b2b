import {screen, waitFor} from '@testing-library/react-native';
import {ERROR_TEXT, OFFLINE_TEXT} from 'content/errorText';
import {writeGuestFlight} from 'stores/guestFlightStorage';
import {STORAGE_KEYS} from 'stores/storageKeys';
import {createAccount} from 'test/factories/accounts';
import {createFlightDetail} from 'test/factories/flights';
import {
  completeSignIn,
  createSignedOutDevice,
  getRequestBodies,
  submitEmail,
} from 'test/support/accountActions';
import {createErrorResponse} from 'test/support/stubApi';
import {enterText, openAppTab, pressButton} from 'test/support/userActions';

async function startAtEmailScreen(routes) {
  const {api, device} = createSignedOutDevice({routes});
  await device.startApp('sign-in');
  return {api, device};
}

describe('Welcome', () => {
  test('shows the notice on a fresh install', async () => {
    const {device} = createSignedOutDevice();
    await device.startApp();
    expect(await screen.findByText(/information, not advice/)).toBeOnTheScreen();
  });

  test('is not shown again to a guest', async () => {
    const {device} = createSignedOutDevice();
    await device.startApp();
    await pressButton('Continue as guest');
    await screen.findByText('Add your first flight');
    await device.restartApp();
    expect(await screen.findByText('Add your first flight')).toBeOnTheScreen();
  });

  test('deletes a token that has no stored session', async () => {
    const {device} = createSignedOutDevice();
    await device.tokenStorage.writeToken('token-of-previous-install');
    await device.startApp();
    await screen.findByText('Continue with email');
    expect(await device.tokenStorage.readToken()).toBeNull();
  });
});

describe('email screen', () => {
  test('sends no request for a malformed address', async () => {
    const {api} = await startAtEmailScreen();
    await submitEmail('ada.example.com');
    expect(await screen.findByRole('alert')).toHaveTextContent(ERROR_TEXT.invalidEmail);
    expect(getRequestBodies(api, 'POST /auth/codes')).toEqual([]);
  });

  test.each([
    ['mailFailed', 503],
    ['invalidEmail', 400],
    ['rateLimited', 429],
  ])('reports %s', async (code, status) => {
    await startAtEmailScreen({'POST /auth/codes': () => createErrorResponse(status, code)});
    await submitEmail();
    expect(await screen.findByRole('alert')).toHaveTextContent(ERROR_TEXT[code]);
  });

  test('at the rate limit, accepts a code that was sent earlier', async () => {
    await startAtEmailScreen({'POST /auth/codes': () => createErrorResponse(429, 'rateLimited')});
    await submitEmail();
    await pressButton('I already have a code');
    await enterText('Sign-in code', '123456');
    expect(await screen.findByText('Add your first flight')).toBeOnTheScreen();
  });

  test('stops offering the earlier code when the address changes', async () => {
    await startAtEmailScreen({'POST /auth/codes': () => createErrorResponse(429, 'rateLimited')});
    await submitEmail();
    await screen.findByText('I already have a code');
    await enterText('Email', 'grace@example.com');
    await waitFor(() => expect(screen.queryAllByText('I already have a code').length).toBe(0));
  });
});

describe('code screen', () => {
  test('submits a pasted code with the normalized address and the device settings', async () => {
    const {api, device} = createSignedOutDevice();
    const notificationToggles = {preflight: true, reminder: false, landed: true, alert: true};
    const initialSettings = {units: 'imperial', notificationToggles};
    await device.writeStore(STORAGE_KEYS.settings, initialSettings);
    await device.startApp('sign-in');
    await completeSignIn(' Ada@Example.com ', () => '123 456');
    await screen.findByText('Add your first flight');
    expect(getRequestBodies(api, 'POST /auth/session')).toEqual([
      {email: 'ada@example.com', code: '123456', initialSettings},
    ]);
  });

  test('returns to Settings with the settings of an existing account', async () => {
    const {device} = createSignedOutDevice({account: createAccount({units: 'imperial'})});
    await device.writeStore(STORAGE_KEYS.settings, {
      units: 'metric',
      unsyncedChanges: {units: 'metric'},
    });
    await device.startApp('settings');
    await pressButton('Sign in');
    await completeSignIn();
    expect(await screen.findByRole('radio', {name: /Miles/})).toBeChecked();
    expect(screen.queryByText('Send code', {includeHiddenElements: true})).toBeNull();
  });

  test('sends a new code only once per countdown', async () => {
    const {api, device} = await startAtEmailScreen();
    await submitEmail();
    await screen.findByText(/Send a new code in \d+ s/);
    device.clock.setTime(device.clock.getTime() + 30_000);
    await pressButton('Send a new code');
    await screen.findByText(/We sent a new code/);
    expect(screen.getByText(/Send a new code in \d+ s/)).toBeOnTheScreen();
    expect(getRequestBodies(api, 'POST /auth/codes')).toHaveLength(2);
  });

  test('keeps the code for a retry when the server is unreachable', async () => {
    const {device} = await startAtEmailScreen();
    await submitEmail();
    await screen.findByLabelText('Sign-in code');
    await device.setOnline(false);
    await enterText('Sign-in code', '123456');
    expect(await screen.findByRole('alert')).toHaveTextContent(OFFLINE_TEXT);
    await device.setOnline(true);
    await pressButton('Sign in');
    expect(await screen.findByText('Add your first flight')).toBeOnTheScreen();
  });
});

test('deleting a guest flight that the server rejects finishes the sign-in', async () => {
  await writeGuestFlight(createFlightDetail(), 0);
  await startAtEmailScreen({
    'POST /flights/merge': () => createErrorResponse(422, 'invalidRequest', 'details.0.flight'),
  });
  await completeSignIn();
  await screen.findByText(/We can’t move San Francisco to New York on Jul 15/);
  await pressButton('Delete this flight');
  await pressButton('Delete flight');
  await screen.findByText('Add your first flight');
  await openAppTab('Settings');
  expect(await screen.findByText('Your flights are kept in this account')).toBeOnTheScreen();
});
