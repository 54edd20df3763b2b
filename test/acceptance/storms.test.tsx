import {screen} from '@testing-library/react-native';
import {setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {pressButton} from 'test/support/userActions';

const context = setUpAcceptanceContext();

async function openFlightFromCard() {
  const {token, flight} = await context.signInWithFlight();
  await context.server.sendRequest('PATCH', '/account', {units: 'metric'}, token);
  await context.device.startApp();
  await pressButton(/2 storms nearby/);
  await screen.findByText('Closest about 18 km to your right');
  return flight;
}

test('the 18 km storm leads from the flight card to its detail screen', async () => {
  await openFlightFromCard();
  expect(screen.getByText(/pilots route around storms/)).toBeOnTheScreen();
  await pressButton('2 storms near your route');
  await pressButton('About 18 km to your right');

  expect(await screen.findByRole('heading', {name: 'Storm 1 of 2'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'About 18 km to your right'})).toBeOnTheScreen();
  expect(screen.getByText('Near Cedar Rapids, 3 h 15 min after takeoff')).toBeOnTheScreen();
  expect(screen.getByLabelText('41,000 ft cloud tops')).toBeOnTheScreen();
  expect(screen.getByText('Pilots route around storms')).toBeOnTheScreen();
});

test('pilot reports are compared with the forecast', async () => {
  await openFlightFromCard();
  expect(screen.getByText('Agrees')).toBeOnTheScreen();
  expect(screen.getByText('Differs: calmer')).toBeOnTheScreen();
  expect(screen.getByText(/These reports describe conditions now/)).toBeOnTheScreen();
});

test('a storm opens from the cache after a restart without a connection', async () => {
  const flight = await openFlightFromCard();
  await context.device.setOnline(false);
  await context.device.restartApp(`flights/${flight.id}/storms/0`);
  expect(await screen.findByRole('heading', {name: 'About 18 km to your right'})).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('an open storm that a new model run lacks is replaced by an explanation', async () => {
  await openFlightFromCard();
  await pressButton('About 74 km to your left');
  await context.device.setOnline(false);
  await context.setTime('2027-07-15T16:41:00Z');
  await context.server.sendControl('weather/model-runs');
  await context.server.sendControl('periodic-tasks');
  await context.device.setOnline(true);
  expect(await screen.findByText('The forecast has been updated')).toBeOnTheScreen();
});
