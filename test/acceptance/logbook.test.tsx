import {screen, waitFor} from '@testing-library/react-native';
import {SAMPLE_DATE, SAMPLE_TIME} from 'dev/sampleLegs';
import {writeGuestFlight} from 'stores/guestFlightStorage';
import {setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {getPlaneX, layOutReplay} from 'test/support/replayActions';
import {openAppTab, pressButton, pressControl} from 'test/support/userActions';

// No source reports the landing of a manually entered flight.
const MANUAL_LEG = {
  kind: 'manual',
  flightNumber: 'UA 523',
  origin: 'SFO',
  destination: 'JFK',
  schedule: {date: SAMPLE_DATE, departureTime: '12:40', arrivalTime: '21:05'},
};
const TIME_AFTER_ARRIVAL = '2027-07-16T01:30:00Z';

const context = setUpAcceptanceContext();

async function addAccountFlight(plan) {
  const {token} = await context.signInUser({plan});
  await context.server.addAccountFlight(MANUAL_LEG, token);
}

async function addGuestFlight() {
  const detail = await context.server.sendRequest('POST', '/guest/flights', {leg: MANUAL_LEG});
  await context.device.storeGuestSession();
  await writeGuestFlight(detail, Date.parse(SAMPLE_TIME));
}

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
  await pressButton(/^Replay San Francisco to New York/);
  await layOutReplay();
}

async function expectPlaneToMoveEast() {
  const startX = getPlaneX();
  await waitFor(() => expect(getPlaneX()).toBeGreaterThan(startX));
}

test('a flight marked as landed is in the logbook, and its replay plays', async () => {
  await addAccountFlight();
  await markFlightLanded();
  await openReplay();

  await expectPlaneToMoveEast();
});

test('the livery is locked for a free user and opens the paywall', async () => {
  await addAccountFlight();
  await markFlightLanded();
  await openReplay();
  await pressControl('radio', 'Airline colors');
  expect(await screen.findByText('See the whole journey')).toBeOnTheScreen();

  await pressButton('Close');
  expect(await screen.findByRole('img', {name: /^A plain plane/})).toBeOnTheScreen();
});

test('a Pro user gets the livery', async () => {
  await addAccountFlight('lifetime');
  await markFlightLanded();
  await openReplay();

  expect(screen.getByRole('radio', {name: 'Airline colors'})).toBeChecked();
  expect(screen.getByRole('img', {name: /^A painted plane/})).toBeOnTheScreen();
});

test('a guest replays a landed flight offline after a restart, with the plain plane', async () => {
  await addGuestFlight();
  await markFlightLanded();
  await context.device.setOnline(false);
  await context.device.restartApp('logbook');
  await openReplay();

  await expectPlaneToMoveEast();
  expect(screen.getByRole('img', {name: /^A plain plane/})).toBeOnTheScreen();
});
