import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {createAccount} from 'test/factories/accounts';
import {BOS, JFK, LHR} from 'test/factories/airports';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {createFlightHistory, createFlownFlight} from 'test/factories/flownFlights';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {pressButton, pullToRefresh} from 'test/support/userActions';

const ROW_HEIGHT = 400;
const VIEWPORT = {width: 390, height: 800};
const FLIGHT = createFlownFlight();
const OLDER_FLIGHT = createFlownFlight({
  date: '2026-03-06',
  origin: JFK,
  destination: LHR,
  distanceKm: 5540,
  blockMinutes: 410,
  forecastOverview: null,
});

function openLogbook(flights, {routes, ...options} = {}) {
  return startWithStubApi('logbook', {routes: {'GET /flights': {flights}, ...routes}, ...options});
}

function getRows() {
  return screen.getAllByRole('button', {name: /^Replay /});
}

/** Reports the layouts and the scroll event that a phone would, with every cell one row high. */
async function scrollToRow(rowIndex, rowCount) {
  const list = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const contentSize = {width: VIEWPORT.width, height: rowCount * ROW_HEIGHT};
  await fireEventAsync(list, 'layout', {nativeEvent: {layout: VIEWPORT}});
  await fireEventAsync(list, 'contentSizeChange', contentSize.width, contentSize.height);
  for (const cell of list.findAll(node => node.props.onCellLayout)) {
    const layout = {...VIEWPORT, x: 0, y: cell.props.index * ROW_HEIGHT, height: ROW_HEIGHT};
    await fireEventAsync(
      cell.find(node => node.props.onLayout),
      'layout',
      {nativeEvent: {layout}},
    );
  }
  const contentOffset = {x: 0, y: rowIndex * ROW_HEIGHT};
  await fireEventAsync.scroll(list, {
    nativeEvent: {contentOffset, contentSize, layoutMeasurement: VIEWPORT},
  });
  await act(async () => jest.advanceTimersByTime(100));
}

// The list and the tab bar update on timers, which must fire inside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('7 flown, 2 future and 1 cancelled flight give a total of 7', async () => {
  await openLogbook([
    ...createFlightHistory(7),
    createFlight({id: 'future-1'}),
    createFlight({id: 'future-2'}),
    createFlownFlight({id: 'cancelled', status: 'cancelled', logbookFrom: null}),
  ]);

  expect(await screen.findByLabelText('7 flights')).toBeOnTheScreen();
  expect(getRows()).toHaveLength(7);
});

test('the totals are the sum of the years, in the units of the user', async () => {
  await openLogbook([FLIGHT, OLDER_FLIGHT], {account: createAccount({units: 'imperial'})});

  expect(await screen.findByLabelText('6,022 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('12 hours')).toBeOnTheScreen();
  expect(screen.getByText('1 flight · 2,580 mi')).toBeOnTheScreen();
  expect(screen.getByText('1 flight · 3,442 mi')).toBeOnTheScreen();
});

test('rows run from the latest, each with its rating or the lack of one', async () => {
  await openLogbook([OLDER_FLIGHT, FLIGHT]);
  await screen.findByRole('heading', {name: '2026'});

  const [firstRow, secondRow] = getRows();
  expect(firstRow).toHaveAccessibleName(/San Francisco to New York.*Jun 2, Moderate forecast/);
  expect(secondRow).toHaveAccessibleName(/New York to London.*Mar 6, No forecast/);
});

test('the globe has a spoken summary', async () => {
  await openLogbook([...createFlightHistory(3), OLDER_FLIGHT]);

  expect(await screen.findByRole('img', {name: /globe with 2 routes/})).toBeOnTheScreen();
});

test('a diverted flight is listed to its actual arrival airport', async () => {
  await openLogbook([createFlownFlight({divertedTo: BOS})]);
  await pressButton(/^More for San Francisco to Boston/);

  expect(screen.getByText('Diverted on the way to New York')).toBeOnTheScreen();
});

test('a row leads to the flight details', async () => {
  await openLogbook([FLIGHT], {details: [createFlightDetail({flight: FLIGHT})]});
  await pressButton(/^More for/);
  await pressButton('Flight details');

  expect(await screen.findByRole('tab', {name: 'Status'})).toBeOnTheScreen();
});

test('deleting a flight removes it from the list and the totals', async () => {
  await openLogbook([FLIGHT, OLDER_FLIGHT], {
    routes: {[`DELETE /flights/${FLIGHT.id}`]: () => undefined},
  });
  await pressButton(/^More for San Francisco/);
  await pressButton('Delete');
  await pressButton('Delete flight');

  expect(await screen.findByLabelText('5,540 km')).toBeOnTheScreen();
  expect(getRows()).toHaveLength(1);
});

test('a pull loads new flights', async () => {
  const {api} = await openLogbook([FLIGHT]);
  await screen.findByLabelText('1 flight');
  api.routes['GET /flights'] = {flights: [FLIGHT, OLDER_FLIGHT]};
  await pullToRefresh();

  expect(await screen.findByLabelText('2 flights')).toBeOnTheScreen();
});

test('an empty logbook leads to adding a flight', async () => {
  await openLogbook([]);
  await pressButton('Add a flight');

  expect(await screen.findByRole('heading', {name: 'Add flight'})).toBeOnTheScreen();
});

test('a skeleton shows until the list arrives', async () => {
  let resolveList;
  const list = new Promise(resolve => (resolveList = resolve));
  await openLogbook([], {routes: {'GET /flights': () => list}});
  expect(await screen.findByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();

  resolveList({flights: [FLIGHT]});
  expect(await screen.findByLabelText('1 flight')).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  const routes = {'GET /flights': () => createErrorResponse(503, 'serviceUnavailable')};
  const {api} = await openLogbook([], {routes});
  await screen.findByText('That didn’t load');
  api.routes['GET /flights'] = {flights: [FLIGHT]};
  await pressButton('Retry');

  expect(await screen.findByLabelText('1 flight')).toBeOnTheScreen();
});

test('offline without a cache is not shown as an empty logbook', async () => {
  const services = {fetch: () => Promise.reject(new TypeError('Network request failed'))};
  await openLogbook([], {services});

  expect(await screen.findByRole('heading', {name: "You're offline"})).toBeOnTheScreen();
  expect(screen.queryByText('Every flight counts')).toBeNull();
});

test('2,000 flights open offline from the cache, with only the first rows rendered', async () => {
  const {device} = await openLogbook(createFlightHistory(2000));
  await screen.findByLabelText('2,000 flights');
  await device.setOnline(false);
  await device.restartApp('logbook');

  expect(await screen.findByLabelText('2,000 flights')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline · last updated/)).toBeOnTheScreen();
  expect(getRows().length).toBeLessThan(30);
});

test('scrolling 2,000 flights mounts later rows and unmounts earlier ones', async () => {
  await openLogbook(createFlightHistory(2000, index => ({number: String(index)})));
  await screen.findByLabelText('2,000 flights');

  for (let rowIndex = 5; rowIndex <= 40; rowIndex += 5) {
    await scrollToRow(rowIndex, 2000);
  }

  expect(screen.getByText(/UA\s40 /)).toBeOnTheScreen();
  expect(screen.queryByText(/UA\s20 /)).toBeNull();
});
