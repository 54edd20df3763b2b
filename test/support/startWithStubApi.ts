import {SAMPLE_TIME} from 'dev/sampleLegs';
import {STORAGE_KEYS} from 'stores/storageKeys';
import {createAccount} from 'test/factories/accounts';
import {createStubApi} from 'test/support/stubApi';
import {createTestDevice} from 'test/support/testDevice';

/** Starts the app at `path`, signed in to an account whose flights are `details`. */
export async function startWithStubApi(
  path,
  {details = [], account = createAccount(), routes = {}, time = SAMPLE_TIME, services = {}} = {},
) {
  const api = createStubApi({
    'GET /account': account,
    'GET /capabilities': {hasFlightSearch: true, hasStore: true},
    'GET /flights': {flights: details.map(detail => detail.flight)},
    'GET /notifications': {notifications: []},
    ...Object.fromEntries(details.map(detail => [`GET /flights/${detail.flight.id}`, detail])),
    ...routes,
  });
  const device = createTestDevice(api, services);
  device.clock.setTime(Date.parse(time));
  await device.writeStore(STORAGE_KEYS.settings, {units: account.units});
  await device.storeAccountSession({token: 'stub-token', account});
  await device.startApp(path);
  return {api, device};
}
