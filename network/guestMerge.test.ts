import {defineGuestMergeQuery} from 'network/guestMerge';
import {getFlightListKey, getOwnerKey} from 'network/queryKeys';
import {loadRuntime} from 'network/runtime';
import {systemClock} from 'services/clock';
import {readGuestSummaries, writeGuestFlight} from 'stores/guestFlightStorage';
import {setFlightRefused, useNotificationStore} from 'stores/notificationStore';
import {useSessionStore} from 'stores/sessionStore';
import {saveLocalTakeoff, useTakeoffStore} from 'stores/takeoffStore';
import {createAccount} from 'test/factories/accounts';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {createForecast} from 'test/factories/forecasts';
import {createErrorResponse, createStubApi} from 'test/support/stubApi';

const ACCOUNT = createAccount();

function storeGuestFlight(id, overrides) {
  return writeGuestFlight(createFlightDetail({flight: createFlight({id}), ...overrides}), 0);
}

/** `onBatch` runs while the server handles each batch. */
async function prepareMerge(onBatch = () => undefined) {
  const batches = [];
  const api = createStubApi({
    'GET /flights': {flights: []},
    'POST /flights/merge': async ({body}) => {
      const ids = body.details.map(detail => detail.flight.id);
      batches.push(ids);
      await onBatch();
      return {flightIds: Object.fromEntries(ids.map(id => [id, id]))};
    },
  });
  const tokenStorage = {readToken: async () => 'stub-token'};
  const runtime = await loadRuntime({
    apiUrl: api.url,
    fetch: api.fetch,
    clock: systemClock,
    tokenStorage,
  });
  const {queryClient} = runtime;
  useSessionStore.setState({pendingAccount: ACCOUNT});
  const runMerge = () => queryClient.query(defineGuestMergeQuery(runtime, ACCOUNT.id));
  return {api, batches, queryClient, runMerge};
}

beforeEach(() => storeGuestFlight('first'));

test('replaces the guest queries with the list of the account', async () => {
  const {queryClient, runMerge} = await prepareMerge();
  await runMerge();
  expect(queryClient.getQueriesData({queryKey: getOwnerKey(null)})).toEqual([]);
  expect(queryClient.getQueryData(getFlightListKey(ACCOUNT.id))).toMatchObject({flights: []});
  expect(useSessionStore.getState()).toMatchObject({account: ACCOUNT, pendingAccount: null});
});

test('sends a large flight in a batch of its own', async () => {
  await storeGuestFlight('large', {forecast: createForecast({summary: 'x'.repeat(500_000)})});
  const {batches, runMerge} = await prepareMerge();
  await runMerge();
  expect(batches).toEqual([['first'], ['large']]);
});

test('includes a flight that is added during the upload', async () => {
  const {batches, runMerge} = await prepareMerge(() => storeGuestFlight('second'));
  await runMerge();
  expect(batches).toEqual([['first'], ['second']]);
});

test('keeps the guest flights when the list of the account cannot be loaded', async () => {
  const {api, runMerge} = await prepareMerge();
  delete api.routes['GET /flights'];
  await expect(runMerge()).rejects.toThrow('serviceUnavailable');
  expect(await readGuestSummaries()).toHaveLength(1);
  expect(useSessionStore.getState().account).toBeNull();
});

test('keeps the guest flights after a sign-out during the upload', async () => {
  const {runMerge} = await prepareMerge(() => useSessionStore.setState({pendingAccount: null}));
  await expect(runMerge()).rejects.toThrow('is not the pending account');
  expect(await readGuestSummaries()).toHaveLength(1);
});

describe('a flight that the server rejects', () => {
  async function prepareRejection(isRejected) {
    await storeGuestFlight('second');
    const {api, batches, runMerge} = await prepareMerge();
    const acceptBatch = api.routes['POST /flights/merge'];
    api.routes['POST /flights/merge'] = call =>
      isRejected(call.body.details[1])
        ? createErrorResponse(422, 'invalidRequest', 'details.1')
        : acceptBatch(call);
    return {batches, runMerge};
  }

  test('is merged from its summary when only its forecast is invalid', async () => {
    const {batches, runMerge} = await prepareRejection(detail => detail.forecast !== null);
    await runMerge();
    expect(batches).toEqual([['first', 'second']]);
  });

  test('is named in the error when its summary is invalid', async () => {
    const {runMerge} = await prepareRejection(() => true);
    await expect(runMerge()).rejects.toMatchObject({flight: {id: 'second'}});
  });
});

describe('a flight whose id changes', () => {
  async function mergeUnderNewId() {
    const {api, runMerge} = await prepareMerge();
    api.routes['POST /flights/merge'] = {flightIds: {first: 'merged'}};
    saveLocalTakeoff('first', {atMs: 5, overridesReport: false});
    setFlightRefused('first', true);
    await runMerge();
  }

  test('keeps its local takeoff time', async () => {
    await mergeUnderNewId();
    expect(useTakeoffStore.getState().takeoffs).toMatchObject([{flightId: 'merged', atMs: 5}]);
  });

  test('keeps its refused notification request', async () => {
    await mergeUnderNewId();
    expect(useNotificationStore.getState().refusedFlightIds).toEqual(['merged']);
  });
});
