import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {ERROR_TEXT} from 'content/errorText';
import {BOS, HND, LAX, LHR} from 'test/factories/airports';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {createForecastOverview} from 'test/factories/forecasts';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {pressButton, pullToRefresh} from 'test/support/userActions';
import {HOUR_MS} from 'utils/time';

const CARD_LABEL = / from .+ to /;
const AFTER_ARRIVAL_TIME = '2027-07-16T02:00:00Z';

function createDetail(overrides) {
  return createFlightDetail({flight: createFlight(overrides)});
}

async function showFlight(overrides, options) {
  const context = await startWithStubApi('flights', {
    details: [createDetail(overrides)],
    ...options,
  });
  await screen.findByLabelText(CARD_LABEL);
  return context;
}

describe('the list', () => {
  test('shows a skeleton while it loads', async () => {
    let sendList;
    const list = new Promise(resolve => (sendList = resolve));
    await startWithStubApi('flights', {routes: {'GET /flights': () => list}});
    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    sendList({flights: []});
    expect(await screen.findByText('Add your first flight')).toBeVisible();
  });

  test('leads from the empty state to the search', async () => {
    await startWithStubApi('flights');
    await screen.findByText('Add your first flight');
    await pressButton('Add flight');
    expect(await screen.findByLabelText('Your flight number')).toBeVisible();
  });

  test('asks for the next flight when all flights are past', async () => {
    await startWithStubApi('flights', {details: [createDetail()], time: '2027-08-01T00:00:00Z'});
    expect(await screen.findByText('Add your next flight')).toBeVisible();
  });

  test('loads on Retry after a failure', async () => {
    const routes = {'GET /flights': () => createErrorResponse(500, 'internalError')};
    const {api} = await startWithStubApi('flights', {routes});
    await screen.findByText('That didn’t load');
    api.routes['GET /flights'] = {flights: [createFlight()]};
    await pressButton('Retry');
    expect(await screen.findByLabelText(CARD_LABEL)).toBeVisible();
  });

  test('orders flights by departure', async () => {
    const laterDetail = createDetail({id: 'later', number: '9', schedDep: '2027-07-15T22:00:00Z'});
    await startWithStubApi('flights', {details: [laterDetail, createDetail()]});
    const numbers = await screen.findAllByText(/^UA \d+$/);
    expect(numbers.map(number => number.props.children)).toEqual(['UA 523', 'UA 9']);
  });

  test('shows a change after a pull', async () => {
    const {api} = await showFlight();
    const detail = createDetail({status: 'cancelled'});
    api.routes['GET /flights'] = {flights: [detail.flight]};
    api.routes['GET /flights/flight-1'] = detail;
    await pullToRefresh();
    expect(await screen.findByText('Canceled')).toBeVisible();
  });

  test('says that it is offline when nothing is cached', async () => {
    const routes = {'GET /flights': () => createErrorResponse(500, 'internalError')};
    const {device} = await startWithStubApi('flights', {routes});
    await device.setOnline(false);
    await pressButton('Retry');
    expect(await screen.findByRole('heading', {name: "You're offline"})).toBeVisible();
  });

  test('keeps cached cards offline, with their age', async () => {
    const {device} = await showFlight();
    await screen.findByText('Saved for offline');
    await device.setOnline(false);
    device.clock.setTime(device.clock.getTime() + 7 * HOUR_MS);
    await device.restartApp('flights');
    expect(await screen.findByText(/You're offline · last updated/)).toBeVisible();
    expect(screen.getByText(/Saved more than 6 hours ago/)).toBeVisible();
    expect(screen.getByLabelText(CARD_LABEL)).toBeVisible();
  });
});

describe('a card', () => {
  test('reads as one sentence', async () => {
    await showFlight({forecastOverview: createForecastOverview({stormCount: 2})});
    const name =
      'UA 523 from San Francisco to New York, Today at 12:40 PM, Scheduled, ' +
      'moderate bumps for about 16 minutes, 2 storms nearby, Saved for offline.';
    expect(await screen.findByRole('button', {name})).toBeVisible();
  });

  test('opens its flight', async () => {
    await showFlight();
    await pressButton(CARD_LABEL);
    expect(await screen.findByRole('tab', {name: 'Turbulence'})).toBeVisible();
  });

  test('is not marked as saved when its detail failed to load', async () => {
    await showFlight(
      {},
      {routes: {'GET /flights/flight-1': () => createErrorResponse(500, 'internalError')}},
    );
    expect(screen.queryByText('Saved for offline')).toBeNull();
  });

  test('is not marked as saved after its write to storage fails', async () => {
    await showFlight();
    await screen.findByText('Saved for offline');
    const rejectWrite = () => Promise.reject(new Error('the disk is full'));
    await AsyncStorage.multiSet.withImplementation(rejectWrite, async () => {
      await pullToRefresh();
      await waitFor(() => expect(screen.queryAllByText('Saved for offline').length).toBe(0));
    });
  });

  test.each([
    ['SFO to JFK', {airlineCode: null, number: null}],
    ['Operated by Lufthansa', {operatedBy: 'Lufthansa'}],
    ['Gate B4', {status: 'boarding'}],
    ['Belt 4', {status: 'landed', baggageBelt: '4'}],
    ['Building your forecast', {forecastState: 'building', forecastOverview: null}],
    ['No forecast for this route yet', {forecastState: 'unavailable', forecastOverview: null}],
    ['From an earlier weather update', {forecastState: 'outdated'}],
    ['Storms unknown', {forecastOverview: createForecastOverview({stormCount: null})}],
    ['40 nearby', {forecastOverview: createForecastOverview({stormCount: 40})}],
    ['Sample data', {forecastOverview: createForecastOverview({isSampleData: true})}],
  ])('shows "%s"', async (expectedText, overrides) => {
    await showFlight(overrides);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('keeps the scheduled time beside a delayed one', async () => {
    await showFlight({estDep: '2027-07-15T20:05:00Z', departureAt: '2027-07-15T20:05:00Z'});
    expect(screen.getByText('1:05 PM')).toBeVisible();
    expect(screen.getByLabelText('Was 12:40 PM')).toBeVisible();
  });

  test.each([
    ['5:30 PM −1', '10 h', HND, LAX, '2027-01-15T00:30:00+09:00', '2027-01-14T17:30:00-08:00'],
    [
      '6:50 AM +1',
      '6 h 30 min',
      BOS,
      LHR,
      '2027-07-24T19:20:00-04:00',
      '2027-07-25T06:50:00+01:00',
    ],
  ])(
    'marks the arrival %s after %s',
    async (arrivalText, durationText, origin, destination, schedDep, schedArr) => {
      await showFlight({origin, destination, schedDep, schedArr}, {time: '2027-01-10T00:00:00Z'});
      expect(screen.getByText(arrivalText)).toBeVisible();
      expect(screen.getByText(durationText)).toBeVisible();
    },
  );
});

describe('Mark as landed', () => {
  async function confirmLanding() {
    await pressButton('Mark as landed');
    await pressButton('Yes, we’ve landed');
  }

  test('turns an unconfirmed arrival into a landing', async () => {
    const updateFlight = jest.fn(() => createDetail({status: 'landed'}));
    const routes = {'PATCH /flights/flight-1': updateFlight};
    await showFlight({status: 'airborne'}, {time: AFTER_ARRIVAL_TIME, routes});
    expect(screen.getByText('Arrival not confirmed yet')).toBeVisible();
    await confirmLanding();
    expect(await screen.findByText('Welcome to New York')).toBeVisible();
    expect(updateFlight.mock.lastCall[0].body).toEqual({isLanded: true});
  });

  test('shows a failed request in its sheet', async () => {
    await showFlight({status: 'airborne'}, {time: AFTER_ARRIVAL_TIME});
    await confirmLanding();
    expect(await screen.findByRole('alert')).toHaveTextContent(ERROR_TEXT.serviceUnavailable);
  });
});
