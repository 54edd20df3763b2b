import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen} from '@testing-library/react-native';
import {createAccount} from 'test/factories/accounts';
import {createStubApi} from 'test/support/stubApi';
import {createTestDevice} from 'test/support/testDevice';
import {enterText, pressButton} from 'test/support/userActions';

/** A fresh install, and a stub API on which any code signs in to `account`. */
export function createSignedOutDevice({account = createAccount(), routes = {}} = {}) {
  const api = createStubApi({
    'POST /auth/codes': {resendAfterSeconds: 30},
    'POST /auth/session': {token: 'stub-token', account},
    'GET /account': account,
    'GET /capabilities': {hasFlightSearch: true, hasStore: true},
    'GET /flights': {flights: []},
    ...routes,
  });
  return {api, device: createTestDevice(api)};
}

export function getRequestBodies(api, route) {
  return api.requests.filter(request => request.route === route).map(request => request.body);
}

export async function submitEmail(email = 'ada@example.com') {
  await enterText('Email', email);
  await pressButton('Send code');
}

/** Goes from the email screen through the code screen. */
export async function completeSignIn(email, getCode = () => '123456') {
  await submitEmail(email);
  await screen.findByLabelText('Sign-in code');
  await enterText('Sign-in code', await act(async () => getCode()));
}

/** Every key and value in AsyncStorage, as one string. */
export async function dumpStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}
