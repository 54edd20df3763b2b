import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {BackHandler, Linking, Platform} from 'react-native';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {pressButton, pressControl, pullToRefresh} from 'test/support/userActions';

const DETAIL_ROUTE = 'GET /flights/flight-1';
const HEADLINE = 'Smooth for most of the way';
const NOT_FOUND_TITLE = 'This flight isn’t in your list';

function openFlight({flight, routes, query = ''} = {}) {
  const details = [createFlightDetail({flight: createFlight(flight)})];
  return startWithStubApi(`flights/flight-1${query}`, {details, routes});
}

async function followLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({url: `lullwing://${path}`}));
}

function findSelectedTab(name) {
  return screen.findByRole('tab', {name, selected: true});
}

describe('FlightDetailScreen', () => {
  describe('header', () => {
    test('shows the date and the route summary on the Turbulence tab', async () => {
      await openFlight();
      await screen.findByText(HEADLINE);
      expect(screen.getByRole('heading', {name: 'UA 523 · Today'})).toBeOnTheScreen();
      expect(screen.getByText('12:40 PM')).toBeOnTheScreen();
    });

    test('names a flight that has no number', async () => {
      await openFlight({flight: {airlineCode: null, number: null}});
      expect(await screen.findByRole('heading', {name: 'Your flight · Today'})).toBeOnTheScreen();
    });

    test('is compact on another tab', async () => {
      await openFlight();
      await pressControl('tab', 'Aircraft');
      expect(await screen.findByRole('heading', {name: 'UA 523 · SFO to JFK'})).toBeOnTheScreen();
      expect(screen.queryByText('12:40 PM')).toBeNull();
    });

    test('collapses when the page scrolls', async () => {
      await openFlight();
      const nativeEvent = {contentOffset: {x: 0, y: 300}};
      await fireEventAsync.scroll(await screen.findByText(HEADLINE), {nativeEvent});
      expect(await screen.findByRole('heading', {name: 'UA 523 · SFO to JFK'})).toBeOnTheScreen();
    });

    test('is drawn from the flight list while the detail loads', async () => {
      let resolveDetail;
      const pendingDetail = new Promise(resolve => (resolveDetail = resolve));
      await openFlight({routes: {[DETAIL_ROUTE]: () => pendingDetail}});
      expect(await screen.findByRole('heading', {name: 'UA 523 · Today'})).toBeOnTheScreen();
      expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
      resolveDetail(createFlightDetail());
      await screen.findByText(HEADLINE);
    });
  });

  describe('tabs', () => {
    test.each([
      ['Status', 'Status'],
      ['Unknown', 'Turbulence'],
    ])('the parameter %s opens the %s tab', async (tab, expectedTab) => {
      await openFlight({query: `?tab=${tab}`});
      expect(await findSelectedTab(expectedTab)).toBeOnTheScreen();
    });

    test('a repeated link returns to its tab', async () => {
      await openFlight({query: '?tab=Status'});
      await pressControl('tab', 'Arrival');
      await followLink('flights/flight-1?tab=Status');
      expect(await findSelectedTab('Status')).toBeOnTheScreen();
    });

    test('going back leaves the screen from any tab', async () => {
      const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
      await openFlight();
      await pressControl('tab', 'Arrival');
      const [, handleBackPress] = addBackListener.mock.lastCall;
      await (Platform.OS === 'android' ? act(async () => handleBackPress()) : pressButton('Back'));
      expect(await screen.findByRole('heading', {name: 'Flights'})).toBeOnTheScreen();
    });
  });

  describe('request states', () => {
    test('a failed load offers a working Retry', async () => {
      const routes = {[DETAIL_ROUTE]: () => createErrorResponse(500, 'internalError')};
      const {api} = await openFlight({routes});
      await findSelectedTab('Turbulence');
      await screen.findByText('That didn’t load');
      api.routes[DETAIL_ROUTE] = createFlightDetail();
      await pressButton('Retry');
      expect(await screen.findByText(HEADLINE)).toBeOnTheScreen();
    });

    test('a refresh without a connection keeps the cached forecast', async () => {
      const {device} = await openFlight();
      await screen.findByText(HEADLINE);
      await device.setOnline(false);
      await pullToRefresh();
      expect(await screen.findByText(/^You're offline · /)).toBeOnTheScreen();
      expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
    });

    test('a flight that is not cached says so without a connection', async () => {
      const {device} = await openFlight();
      await device.setOnline(false);
      await device.restartApp('flights/flight-2');
      expect(await screen.findByText(/isn’t saved on your phone/)).toBeOnTheScreen();
    });

    test('a flight deleted on another phone is reported as missing', async () => {
      const {api} = await openFlight();
      await screen.findByText(HEADLINE);
      api.routes[DETAIL_ROUTE] = () => createErrorResponse(404, 'notFound');
      await pullToRefresh();
      expect(await screen.findByText(NOT_FOUND_TITLE)).toBeOnTheScreen();
    });
  });

  describe('menu', () => {
    test.each([
      [true, 0],
      [false, 1],
    ])('with hasLiveStatus %s has %i Edit times action', async (hasLiveStatus, expectedCount) => {
      await openFlight({flight: {hasLiveStatus}});
      await pressButton('More');
      await screen.findByRole('button', {name: 'Edit notifications'});
      expect(screen.queryAllByRole('button', {name: 'Edit times'})).toHaveLength(expectedCount);
    });

    test('starts breathing in two taps', async () => {
      await openFlight();
      await pressButton('More');
      await pressButton('Breathe with me');
      expect(await screen.findByRole('heading', {name: /breathing/i})).toBeOnTheScreen();
    });

    test('deletes the flight after a confirmation, and returns to the list', async () => {
      const deleteFlight = jest.fn();
      await openFlight({routes: {'DELETE /flights/flight-1': deleteFlight}});
      await pressButton('More');
      await pressButton('Delete');
      await pressButton('Delete flight');
      expect(await screen.findByRole('heading', {name: 'Flights'})).toBeOnTheScreen();
      expect(deleteFlight).toHaveBeenCalledTimes(1);
    });

    test('does not request a flight again after deleting it', async () => {
      const {api} = await openFlight({routes: {'DELETE /flights/flight-1': jest.fn()}});
      await screen.findByText(HEADLINE);
      await pressButton('More');
      await pressButton('Delete');
      api.routes[DETAIL_ROUTE] = jest.fn(() => createErrorResponse(404, 'notFound'));
      await pressButton('Delete flight');
      await waitFor(() => expect(screen.queryByText('Delete this flight?')).toBeNull());
      expect(api.routes[DETAIL_ROUTE]).not.toHaveBeenCalled();
    });
  });
});
