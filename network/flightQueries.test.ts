import {QueryObserver} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {SAMPLE_TIME} from 'dev/sampleLegs';
import {defineFlightListQuery} from 'network/flightQueries';
import {getFlightDetailKey, getFlightKey} from 'network/queryKeys';
import {loadRuntime} from 'network/runtime';
import {useSessionStore} from 'stores/sessionStore';
import {createAccount, createProAccount} from 'test/factories/accounts';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {createForecast} from 'test/factories/forecasts';
import {createRouteMap} from 'test/factories/routeMaps';
import {createStubApi} from 'test/support/stubApi';
import {MINUTE_MS} from 'utils/time';

const DETAIL_ROUTE = 'GET /flights/flight-1';
const MAP_ROUTE = 'GET /flights/flight-1/map';
const DISTANT_FLIGHT = createFlight({
  forecastState: 'notOpen',
  forecastAvailableAt: '2027-07-16T12:00:00Z',
});

beforeEach(() => jest.useFakeTimers({now: Date.parse(SAMPLE_TIME), advanceTimers: true}));
afterEach(() => jest.useRealTimers());

/** An account with one flight, after its first list refresh. `server.detail` is that flight. */
async function createContext({account = createProAccount(), ...detailOverrides} = {}) {
  const server = {detail: createFlightDetail(detailOverrides)};
  const api = createStubApi({
    'GET /flights': () => ({flights: server.detail ? [server.detail.flight] : []}),
    [DETAIL_ROUTE]: () => server.detail,
    [MAP_ROUTE]: () => ({map: createRouteMap(server.detail.forecast)}),
  });
  const tokenStorage = {readToken: async () => 'token'};
  const runtime = await loadRuntime({
    apiUrl: api.url,
    fetch: api.fetch,
    tokenStorage,
    clock: {getTime: Date.now},
  });
  const {queryClient} = runtime;
  useSessionStore.setState({account});

  async function refreshList(minutesLater = 1) {
    jest.setSystemTime(Date.now() + minutesLater * MINUTE_MS);
    await queryClient.query(defineFlightListQuery(runtime, account.id));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  }

  await refreshList(0);
  return {
    api,
    server,
    queryClient,
    refreshList,
    countRequests: route => api.requests.filter(request => request.route === route).length,
    listCachedNames: () =>
      queryClient
        .getQueriesData({queryKey: getFlightKey(account.id, 'flight-1')})
        .map(([key]) => key.at(-1)),
  };
}

test('a Pro user’s map is saved with the list', async () => {
  expect((await createContext()).listCachedNames()).toEqual(['detail', 'map']);
});

test.each([
  ['a free user', {account: createAccount()}],
  ['a flight without a forecast', {forecast: null}],
  ['a forecast without weather', {forecast: createForecast({overall: null})}],
])('no map is requested for %s', async (_, options) => {
  expect((await createContext(options)).listCachedNames()).toEqual(['detail']);
});

test.each([
  [{builtAt: '2027-07-15T15:40:00Z', pilotReports: null}, 1],
  [{modelRunAt: '2027-07-15T12:00:00Z'}, 2],
  [{takeoffAt: '2027-07-15T20:40:00Z'}, 2],
  [{cruiseFl: 350}, 2],
])(
  'a full refresh after the forecast change %j makes %d map downloads',
  async (changes, expectedCount) => {
    const {server, queryClient, refreshList, countRequests} = await createContext();
    server.detail.forecast = createForecast(changes);

    await queryClient.invalidateQueries();
    await refreshList();

    expect(countRequests(MAP_ROUTE)).toBe(expectedCount);
  },
);

test('a flight that leaves the Flights list loses its map and keeps its detail', async () => {
  const {refreshList, listCachedNames} = await createContext();

  await refreshList(48 * 60);

  expect(listCachedNames()).toEqual(['detail']);
});

test('a flight deleted on another phone loses every query', async () => {
  const {server, refreshList, listCachedNames} = await createContext();
  server.detail = null;

  await refreshList();

  expect(listCachedNames()).toEqual([]);
});

test('a flight deleted on another phone keeps a query that has an observer', async () => {
  const {server, queryClient, refreshList, listCachedNames} = await createContext();
  const queryKey = getFlightDetailKey('account-1', 'flight-1');
  const unsubscribe = new QueryObserver(queryClient, {queryKey}).subscribe(jest.fn());
  server.detail = null;

  await refreshList();
  unsubscribe();

  expect(listCachedNames()).toEqual(['detail']);
});

test('a flight added during the list request stays cached', async () => {
  const {api, queryClient, refreshList} = await createContext();
  const detailKey = getFlightDetailKey('account-1', 'flight-2');
  api.routes['GET /flights'] = () => {
    queryClient.setQueryData(detailKey, createFlightDetail());
    return {flights: []};
  };

  await refreshList();

  expect(queryClient.getQueryData(detailKey)).toBeDefined();
});

test.each([
  ['near', 1, 2, createFlight()],
  ['distant', 55, 1, DISTANT_FLIGHT],
  ['distant', 61, 2, DISTANT_FLIGHT],
])(
  'a %s flight refreshed %d min later makes %d detail downloads',
  async (_, minutes, expectedCount, flight) => {
    const {refreshList, countRequests} = await createContext({flight});

    await refreshList(minutes);

    expect(countRequests(DETAIL_ROUTE)).toBe(expectedCount);
  },
);

test('a distant flight is downloaded again when it is invalidated', async () => {
  const {queryClient, refreshList, countRequests} = await createContext({flight: DISTANT_FLIGHT});

  await queryClient.invalidateQueries();
  await refreshList();

  expect(countRequests(DETAIL_ROUTE)).toBe(2);
});

test('a distant flight is downloaded again when the list shows a change', async () => {
  const {server, refreshList, countRequests} = await createContext({flight: DISTANT_FLIGHT});
  server.detail.flight = {...DISTANT_FLIGHT, status: 'cancelled'};

  await refreshList();

  expect(countRequests(DETAIL_ROUTE)).toBe(2);
});
