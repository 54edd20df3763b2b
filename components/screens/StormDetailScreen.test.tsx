import {screen} from '@testing-library/react-native';
import {ARTICLES} from 'content/articles/catalog';
import {AccessibilityInfo} from 'react-native';
import {createFlightDetail} from 'test/factories/flights';
import {createForecast} from 'test/factories/forecasts';
import {createStormAt, createStormBeyondAirport} from 'test/factories/storms';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {createErrorResponse} from 'test/support/stubApi';
import {pressButton} from 'test/support/userActions';

const TWO_STORMS = [
  createStormAt(2730, 18.2, {nearbyIntensity: 'light'}),
  createStormAt(3220, -74.4),
];

function openStorm(storms, stormIndex = 0) {
  const details = [createFlightDetail({forecast: createForecast({storms})})];
  return startWithStubApi(`flights/flight-1/storms/${stormIndex}`, {details});
}

test('the screen gives the position, the motion and the figures of the storm', async () => {
  await openStorm(TWO_STORMS);
  expect(await screen.findByText('Near Cedar Rapids, 3 h 15 min after takeoff')).toBeOnTheScreen();
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'View from above. The storm’s nearest edge is about 18 km to your right. It is moving away from the route at about 30 km/h.',
  );
  for (const label of ['14 min to pass it', '41,000 ft cloud tops', 'Light bumps nearby']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the screen ends with the two articles, the uncertainty and the disclaimer', async () => {
  await openStorm(TWO_STORMS);
  expect(
    await screen.findByRole('button', {name: ARTICLES.stormAvoidance.title}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: ARTICLES.lightning.title})).toBeOnTheScreen();
  expect(screen.getByText(/can form some way off, or not at all/)).toBeOnTheScreen();
  expect(screen.getByText(/Information only/)).toBeOnTheScreen();
});

test('next and previous step through the storms and stop at the ends', async () => {
  await openStorm(TWO_STORMS);
  await pressButton('Next storm');
  expect(screen.getByRole('heading', {name: 'About 74 km to your left'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Next storm'})).toBeDisabled();
  await pressButton('Previous storm');
  expect(screen.getByRole('heading', {name: 'Storm 1 of 2'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Previous storm'})).toBeDisabled();
});

test('a step is announced to a screen reader', async () => {
  await openStorm(TWO_STORMS);
  await pressButton('Next storm');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Storm 2, about 74 km to your left',
  );
});

test('a single storm has no pager', async () => {
  await openStorm([createStormBeyondAirport('behind', 30)]);
  expect(await screen.findByText('About 30 km behind you as you leave')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Next storm')).toBeNull();
});

test('an index that the forecast lacks leads back to the forecast', async () => {
  await openStorm(TWO_STORMS, 2);
  expect(await screen.findByText('The forecast has been updated')).toBeOnTheScreen();
  await pressButton('See the forecast');
  expect(await screen.findByText('2 storms near your route')).toBeOnTheScreen();
});

test('unknown storms do not read as fewer storms', async () => {
  await openStorm(null);
  expect(await screen.findByText('Storm details not available')).toBeOnTheScreen();
});

test('a deleted flight says so', async () => {
  const routes = {'GET /flights/flight-1': () => createErrorResponse(404, 'notFound')};
  await startWithStubApi('flights/flight-1/storms/0', {routes});
  expect(await screen.findByText('This flight isn’t in your list')).toBeOnTheScreen();
});
