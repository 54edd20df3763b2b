import {fireEventAsync, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createAccount} from 'test/factories/accounts';
import {BOS} from 'test/factories/airports';
import {createFlight, createFlightDetail} from 'test/factories/flights';
import {createForecast} from 'test/factories/forecasts';
import {
  createAdvisory,
  createFortyStorms,
  createStormAt,
  createStormBeyondAirport,
} from 'test/factories/storms';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {pressButton, pressControl} from 'test/support/userActions';

const TWO_STORMS = [createStormAt(2730, 18.2), createStormAt(3220, -74.4)];

async function openForecast(overrides, units = 'metric') {
  const details = [createFlightDetail({forecast: createForecast(overrides)})];
  await startWithStubApi('flights/flight-1', {details, account: createAccount({units})});
  await screen.findByText('Thunderstorms');
}

test.each([
  ['unknown', {storms: null}, 'Storm forecast not available', 'We can’t say either way'],
  [
    'partly unknown',
    {isStormCoveragePartial: true},
    'Storms unknown for part of the way',
    'Only partly known',
  ],
  ['absent', {}, 'No storms forecast nearby', 'None in the forecast'],
])(
  'storms that are %s have their own card and section text',
  async (_, overrides, card, section) => {
    await openForecast(overrides);
    expect(screen.getByRole('button', {name: card})).toBeOnTheScreen();
    expect(screen.getByText(section)).toBeOnTheScreen();
  },
);

test('a partial list says that the rest is unknown', async () => {
  await openForecast({storms: TWO_STORMS, isStormCoveragePartial: true});
  expect(screen.getByText(/We don’t know about the rest/)).toBeOnTheScreen();
});

test('only a storm under 20 km has the routing note, in miles too', async () => {
  await openForecast({storms: [createStormAt(900, 19.9), createStormAt(2000, -20)]}, 'imperial');
  const note = /Pilots route around storms/;
  expect(screen.getByRole('button', {name: 'About 12 mi to your right'})).toHaveTextContent(note);
  expect(screen.getByRole('button', {name: 'About 12 mi to your left'})).not.toHaveTextContent(
    note,
  );
});

test('the chart has a spoken summary', async () => {
  await openForecast({storms: [...TWO_STORMS, createStormBeyondAirport('ahead', 50)]});
  expect(screen.getByRole('img', {name: /^Storm chart/})).toHaveAccessibleName(
    'Storm chart: 1 on your left, 1 on your right, 1 beyond an airport. The closest is about 18 km to your right, 3 h 15 min after takeoff.',
  );
});

test('a storm on the route at an airport has no distance', async () => {
  await openForecast({
    storms: [createStormAt(0, 0, {routeSide: 'onRoute', atAirport: 'departure'})],
  });
  const row = screen.getByRole('button', {name: 'At takeoff · near the departure airport'});
  expect(row).toHaveTextContent(/On the direct route/);
});

test('a pin on the chart opens its storm', async () => {
  await openForecast({storms: TWO_STORMS});
  await pressButton('Storm 2, about 74 km to your left');
  expect(await screen.findByText('Storm 2 of 2')).toBeOnTheScreen();
});

test('40 storms form groups that lead with the closest and expand', async () => {
  await openForecast({storms: createFortyStorms()});
  const groups = screen.getAllByRole('button', {name: /Closest of 8 storms/, expanded: false});
  expect(groups).toHaveLength(5);
  expect(groups[1]).toHaveTextContent(/About 11 km to your left/);
  await fireEventAsync.press(groups[1]);
  await pressButton('About 95 km to your right');
  expect(await screen.findByText('Storm 9 of 40')).toBeOnTheScreen();
});

test('crowded storms get their pins in a close-up', async () => {
  await openForecast({storms: createFortyStorms()});
  expect(screen.queryByLabelText(/^Storm 1,/)).toBeNull();
  await fireEventAsync.press(screen.getAllByLabelText(/^Zoom in on/)[0]);
  expect(screen.getByLabelText('Storm 1, about 95 km to your right')).toBeOnTheScreen();
});

test('the close-up steps along the route', async () => {
  await openForecast({
    storms: [createStormAt(500, 30), createStormAt(560, 40), ...TWO_STORMS.slice(1)],
  });
  await pressControl('radio', 'Close-up');
  await pressButton('Next part of the route');
  expect(screen.getByLabelText(/^Storm 3,/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Storm 1,/)).toBeNull();
});

test('a step of the close-up is announced to a screen reader', async () => {
  await openForecast({storms: [createStormAt(500, 30), createStormAt(560, 40), TWO_STORMS[1]]});
  await pressControl('radio', 'Close-up');
  await pressButton('Next part of the route');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Storm 3');
});

test('the chart of a diverted flight ends at the new airport', async () => {
  const flight = createFlight({divertedTo: BOS});
  const details = [createFlightDetail({flight, forecast: createForecast({storms: TWO_STORMS})})];
  await startWithStubApi('flights/flight-1', {details});
  await screen.findByText('Thunderstorms');
  expect(screen.UNSAFE_queryAllByProps({text: 'BOS'})).toHaveLength(1);
});

test('an advisory is listed as an area where storms are being tracked', async () => {
  await openForecast({stormAdvisories: [createAdvisory()]});
  expect(screen.getByRole('heading', {name: 'Storm advisories'})).toBeOnTheScreen();
  expect(screen.getByText('Storms are being tracked over Nevada')).toBeOnTheScreen();
  expect(screen.queryByText(/No storms/)).toBeNull();
});

test.each([
  [[], /issued only a few hours ahead/],
  [null, /We don’t know whether official storm advisories/],
])('advisories of %j predict nothing', async (stormAdvisories, expected) => {
  await openForecast({stormAdvisories});
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
