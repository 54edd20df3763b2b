import {screen, waitFor} from '@testing-library/react-native';
import {MANUAL_LEG, setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {getPlaneX, layOutReplay} from 'test/support/replayActions';
import {openAppTab, pressButton, pressControl} from 'test/support/userActions';

// The flight number selects the livery.
const LEG = {...MANUAL_LEG, flightNumber: 'UA 523'};
const REPLAY_LABEL = /^Replay San Francisco to New York/;
const TIME_AFTER_ARRIVAL = '2027-07-16T01:30:00Z';
const SIX_HOURS_AFTER_ARRIVAL = '2027-07-16T07:05:00Z';

const context = setUpAcceptanceContext();

async function markFlightLanded() {
  await context.setTime(TIME_AFTER_ARRIVAL);
  await context.device.startApp('logbook');
  await screen.findByText('Every flight counts');
  await openAppTab('Flights');
  await pressButton('Mark as landed');
  await pressButton('Yes, we’ve landed');
  await openAppTab('Logbook');
  await screen.findByLabelText('1 flight');
}

async function openReplay() {
  await pressButton(REPLAY_LABEL);
  await layOutReplay();
}

async function expectPlaneToMoveEast() {
  const startX = getPlaneX();
  await waitFor(() => expect(getPlaneX()).toBeGreaterThan(startX));
}

test('a flight marked as landed moves from the flight list to the logbook', async () => {
  await context.signInWithFlight({leg: LEG});
  await markFlightLanded();

  // A just-landed flight stays on the list for a while, for its baggage belt.
  await context.setTime(SIX_HOURS_AFTER_ARRIVAL);
  await context.device.restartApp('flights');

  expect(await screen.findByText('Add your next flight')).toBeOnTheScreen();
  await openAppTab('Logbook');
  expect(await screen.findByRole('button', {name: REPLAY_LABEL})).toBeOnTheScreen();
});

test('the replay of a flight marked as landed plays', async () => {
  await context.signInWithFlight({leg: LEG});
  await markFlightLanded();
  await openReplay();

  await expectPlaneToMoveEast();
});

test('the livery is locked for a free user and opens the paywall', async () => {
  await context.signInWithFlight({leg: LEG});
  await markFlightLanded();
  await openReplay();
  await pressControl('radio', 'Airline colors');
  expect(await screen.findByText('See the whole journey')).toBeOnTheScreen();

  await pressButton('Close');
  expect(await screen.findByRole('img', {name: /^A plain plane/})).toBeOnTheScreen();
});

test('a Pro user gets the livery', async () => {
  await context.signInWithFlight({leg: LEG, plan: 'lifetime'});
  await markFlightLanded();
  await openReplay();

  expect(screen.getByRole('radio', {name: 'Airline colors'})).toBeChecked();
  expect(screen.getByRole('img', {name: /^A painted plane/})).toBeOnTheScreen();
});

test('a guest replays a landed flight offline after a restart, with the plain plane', async () => {
  await context.storeGuestFlight(LEG);
  await markFlightLanded();
  await context.device.setOnline(false);
  await context.device.restartApp('logbook');
  await openReplay();

  await expectPlaneToMoveEast();
  expect(screen.getByRole('img', {name: /^A plain plane/})).toBeOnTheScreen();
});
