import {act, fireEventAsync, screen, within} from '@testing-library/react-native';
import {MapPanel} from 'components/map/MapPanel';
import {SvgRouteMap} from 'components/map/SvgRouteMap';
import {Text} from 'react-native';
import {Path} from 'react-native-svg';
import {createAccount, createProAccount} from 'test/factories/accounts';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {createForecast, createStorm} from 'test/factories/forecasts';
import {createEdrCodes, createRouteMap} from 'test/factories/routeMaps';
import {dragScrubberTo, findScrubber} from 'test/support/mapActions';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {pressButton, pressControl} from 'test/support/userActions';
import {LIGHT_THEME} from 'theme/colors';

const MAP_ROUTE = 'GET /flights/flight-1/map';
const FORECAST = createForecast({storms: [createStorm()]});
const IN_FLIGHT_TIME = '2027-07-15T22:43:10Z';
const STORM_SHARE = 210 / 325;

function openMap({response = {map: createRouteMap(FORECAST)}, detail = {}, ...options} = {}) {
  return startWithStubApi('flights/flight-1/map', {
    account: createProAccount(),
    details: [createFlightDetail({forecast: FORECAST, ...detail})],
    routes: {[MAP_ROUTE]: response},
    ...options,
  });
}

/** Saves the map, then makes the server respond with a changed forecast and no map. */
async function openMapBeforeRebuild(forecastChanges) {
  const {api, device} = await openMap();
  await findScrubber();
  api.routes['GET /flights/flight-1'] = createFlightDetail({
    forecast: {...FORECAST, ...forecastChanges},
  });
  api.routes[MAP_ROUTE] = () => createErrorResponse(500, 'internalError');
  await device.setOnline(false);
  await device.setOnline(true);
}

function getScreenProps() {
  return screen.UNSAFE_root.findAll(
    node => typeof node.props.fullScreenSwipeEnabled === 'boolean',
  ).at(-1).props;
}

test('the map opens at takeoff before the flight', async () => {
  await openMap();

  expect(await screen.findByText('At takeoff')).toBeVisible();
  expect(screen.getByText('SFO 12:40 PM')).toBeVisible();
  expect(screen.getByText('JFK 9:05 PM')).toBeVisible();
});

test('the legend is in the panel, where it cannot cover an airport', async () => {
  await openMap();
  await findScrubber();

  const panel = within(screen.UNSAFE_getByType(MapPanel));
  expect(panel.getByText('Rough', {includeHiddenElements: true})).toBeOnTheScreen();
});

test('only turbulence has a dotted contour', async () => {
  await openMap();
  await findScrubber();

  const paths = within(screen.UNSAFE_getByType(SvgRouteMap)).UNSAFE_getAllByType(Path);
  const {light, moderate} = LIGHT_THEME.tones;
  expect(paths.filter(path => path.props.strokeDasharray).map(path => path.props.stroke)).toEqual([
    light.fill,
    moderate.fill,
  ]);
});

test('the map names its model run', async () => {
  await openMap();

  expect(await screen.findByText(/^Weather model run /)).toBeVisible();
});

test('in flight, the map opens at the current position with its conditions', async () => {
  await openMap({time: IN_FLIGHT_TIME});

  expect(await findScrubber()).toHaveAccessibilityValue({
    text: '2 h 48 min in, Over Iowa, 37,000 ft, Smooth',
  });
  for (const label of ['140 km/h tailwind', 'Below you clouds', 'In 27 min next storm']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

test('in flight, one button returns from a scrubbed time', async () => {
  await openMap({time: IN_FLIGHT_TIME});
  await dragScrubberTo(0.1);

  await pressButton('Show where I am now');

  expect(screen.getByText(/^2 h \d+ min in$/)).toBeVisible();
});

test.each([
  [-0.1, 'Before takeoff, On the ground at SFO', 0],
  [111 / 325, '1 h 36 min in, Over Colorado, 37,000 ft, Moderate', 3],
  [1.1, 'After landing, On the ground at JFK', 9],
])('dragging to %d of the scrubber shows "%s" and its weather', async (share, text, frameIndex) => {
  await openMap();

  await dragScrubberTo(share);

  expect(await findScrubber()).toHaveAccessibilityValue({text});
  const {coverage} = screen.UNSAFE_getByType(SvgRouteMap).props.weather;
  expect(coverage.centerAlongKm).toBe(createRouteMap().frames[frameIndex].centerAlongKm);
});

test('a screen reader adjusts the scrubber', async () => {
  await openMap();

  await fireEventAsync(await findScrubber(), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(screen.getByText('15 min in')).toBeVisible();
});

test('the back swipe is off during a drag', async () => {
  await openMap();

  await dragScrubberTo(0.5);

  const {gestureEnabled, fullScreenSwipeEnabled} = getScreenProps();
  expect([gestureEnabled, fullScreenSwipeEnabled]).toEqual([false, false]);
});

test('a layer chip hides its layer', async () => {
  await openMap({time: IN_FLIGHT_TIME});

  await pressControl('checkbox', 'Storms');

  const {weather, stormPins} = screen.UNSAFE_getByType(SvgRouteMap).props;
  expect(screen.getByRole('checkbox', {name: 'Storms'})).not.toBeChecked();
  expect([...stormPins, ...weather.areas.filter(area => area.kind === 'storm')]).toEqual([]);
});

test('a storm’s pin opens its detail', async () => {
  await openMap({time: IN_FLIGHT_TIME});

  await pressButton('Storm 1, about 18 km to your right');

  expect(await screen.findByText('About 18 km to your right')).toBeVisible();
});

test('touching a storm’s cell opens its detail', async () => {
  await openMap();
  await dragScrubberTo(STORM_SHARE);
  const {width, height, topInset, bottomInset} =
    screen.UNSAFE_getByType(SvgRouteMap).props.viewport;
  const nativeEvent = {locationX: width / 2, locationY: (topInset + height - bottomInset) / 2 + 10};

  await fireEventAsync.press(screen.getByRole('img', {name: /^Map of the route/}), {nativeEvent});

  expect(await screen.findByText('About 18 km to your right')).toBeVisible();
});

test('a time without data says so', async () => {
  await openMap({
    response: {
      map: createRouteMap(FORECAST, {edrCodes: createEdrCodes(() => '!'), areStormsKnown: false}),
    },
  });

  expect(
    await screen.findByText('Shaded areas have no forecast, and storms are unknown.'),
  ).toBeVisible();
});

test('going offline replaces the online map with the saved one', async () => {
  const {device} = await openMap({services: {RouteMap: () => <Text>Online map</Text>}});
  await screen.findByText('Online map');

  await device.setOnline(false);

  expect(
    screen.getByText(/^You're offline · showing your saved map from 3:4\d\sAM$/),
  ).toBeVisible();
  expect(screen.getByRole('img', {name: /^Map of the route/})).toBeVisible();
});

test('the saved map stays, labeled, when the map of a newer run fails to load', async () => {
  await openMapBeforeRebuild({modelRunAt: '2027-07-15T12:00:00Z'});

  expect(await screen.findByText('These layers are from an earlier forecast.')).toBeVisible();
});

test('the saved map of another route is not shown', async () => {
  await openMapBeforeRebuild({distanceKm: 4050});

  expect(await screen.findByText('That didn’t load')).toBeVisible();
});

test('a skeleton shows until the map arrives', async () => {
  let resolveMap;
  const pendingMap = new Promise(resolve => (resolveMap = resolve));
  await openMap({response: () => pendingMap});
  expect(await screen.findByRole('progressbar', {name: 'Loading'})).toBeVisible();

  await act(async () => resolveMap({map: createRouteMap(FORECAST)}));

  expect(await findScrubber()).toBeVisible();
});

test.each([
  [404, 'forecastUnavailable', 'No weather to map'],
  [500, 'internalError', 'That didn’t load'],
])('Retry recovers from status %d', async (status, code, title) => {
  const {api} = await openMap({response: () => createErrorResponse(status, code)});
  await screen.findByText(title);
  api.routes[MAP_ROUTE] = {map: createRouteMap(FORECAST)};

  await pressButton('Retry');

  expect(await findScrubber()).toBeVisible();
});

test('offline without a saved map says so', async () => {
  await openMap({response: () => Promise.reject(new TypeError('Network request failed'))});

  expect(await screen.findByRole('heading', {name: "You're offline"})).toBeVisible();
});

test.each([
  ['notOpen', 'The map isn’t ready yet'],
  ['cancelled', 'This flight was canceled'],
  ['unavailable', 'No weather to map'],
])('a forecast that is %s has no map', async (forecastState, title) => {
  await openMap({detail: {flight: createFlight({forecastState}), forecast: null}});

  expect(await screen.findByRole('heading', {name: title})).toBeVisible();
});

test.each([
  ['none', 'Upgrade to Pro'],
  ['expired', 'Renew Pro'],
])('with Pro status %s the map is blurred and never requested', async (proStatus, buttonName) => {
  const {api} = await openMap({account: createAccount({proStatus})});

  expect(await screen.findByRole('button', {name: buttonName})).toBeVisible();
  expect(screen.getByRole('img', {name: 'Blurred route map'})).toBeVisible();
  expect(api.requests.map(request => request.route)).not.toContain(MAP_ROUTE);
});
