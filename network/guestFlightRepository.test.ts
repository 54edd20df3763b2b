import AsyncStorage from '@react-native-async-storage/async-storage';
import {STORAGE_FAILURE_TEXT} from 'content/errorText';
import {SAMPLE_LEG, SAMPLE_TIME} from 'dev/sampleLegs';
import {createApiClient} from 'network/apiClient';
import {getErrorText} from 'network/errors';
import {createGuestFlightRepository} from 'network/guestFlightRepository';
import {writeGuestFlight} from 'stores/guestFlightStorage';
import {STORAGE_PREFIXES} from 'stores/storageKeys';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {createStubApi} from 'test/support/stubApi';

async function createRepositoryWithFlight(routes, flight = createFlight()) {
  await writeGuestFlight(createFlightDetail({flight}), 0);
  const {url, fetch} = createStubApi(routes);
  const api = createApiClient({apiUrl: url, fetch, tokenStorage: {readToken: async () => null}});
  return createGuestFlightRepository(api, {getTime: () => Date.parse(SAMPLE_TIME)});
}

test('adding a stored leg again returns the existing flight', async () => {
  const repository = await createRepositoryWithFlight({
    'POST /guest/flights': createFlightDetail({flight: createFlight({id: 'flight-2'})}),
  });

  const result = await repository.addFlight({leg: SAMPLE_LEG});

  expect(result).toMatchObject({isNew: false, detail: {flight: {id: 'flight-1'}}});
});

test('a running refresh does not restore a deleted flight', async () => {
  const repository = await createRepositoryWithFlight({
    'POST /guest/flights/refresh': createFlightDetail(),
  });

  await Promise.all([repository.loadFlight('flight-1'), repository.deleteFlight('flight-1')]);

  expect(await repository.listFlights()).toEqual([]);
});

test('the notification choice is saved without the server', async () => {
  const repository = await createRepositoryWithFlight({});

  await repository.updateFlight('flight-1', {notifyEnabled: true});

  expect(await repository.listFlights()).toMatchObject([{notifyEnabled: true}]);
});

test('a past flight loads without the server', async () => {
  const flight = createFlight({listedUntil: '2027-07-01T00:00:00Z'});
  const repository = await createRepositoryWithFlight({}, flight);

  expect((await repository.loadFlight(flight.id)).flight).toEqual(flight);
});

test('a flight whose detail record is corrupt is refreshed from its summary', async () => {
  const repository = await createRepositoryWithFlight({
    'POST /guest/flights/refresh': ({body}) => createFlightDetail({flight: body.detail.flight}),
  });
  await AsyncStorage.setItem(`${STORAGE_PREFIXES.guestDetail}flight-1`, '{"version":');

  expect(await repository.loadFlight('flight-1')).toEqual(createFlightDetail());
});

test('a failed write is reported as a storage failure', async () => {
  const repository = await createRepositoryWithFlight({});
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('the disk is full'));

  const update = repository.updateFlight('flight-1', {notifyEnabled: true});

  expect(await update.catch(getErrorText)).toBe(STORAGE_FAILURE_TEXT);
});
