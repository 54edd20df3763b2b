import {screen, waitFor, within} from '@testing-library/react-native';
import {ERROR_TEXT} from 'content/errorText';
import {setUpAcceptanceContext} from 'test/support/acceptanceContext';
import {chooseAirport, chooseDate, chooseTime} from 'test/support/flightFormActions';
import {enterText, pressButton} from 'test/support/userActions';
import {waitForIdleRequests} from 'test/support/waitForIdleRequests';
import {addCalendarDays, getDeviceDate} from 'utils/time';

const FLIGHT_DATE = '2027-07-16';
const NUMBER_LABEL = 'Your flight number';

const context = setUpAcceptanceContext();

async function searchNumber(flightNumber, date) {
  await context.device.startApp('add');
  await chooseDate(date);
  await enterText(NUMBER_LABEL, flightNumber);
}

function waitUntilFormCloses() {
  return waitFor(() => expect(screen.queryAllByLabelText('Departure date').length).toBe(0));
}

test('a date 400 days ahead shows only the date error and saves nothing', async () => {
  const {token} = await context.signInUser();
  const today = getDeviceDate(context.device.clock.getTime());
  await searchNumber('ZZ1', addCalendarDays(today, 400));
  await pressButton('Find flight');

  expect(await screen.findByRole('alert')).toHaveTextContent(ERROR_TEXT.dateOutOfRange);
  await waitForIdleRequests();
  expect(await context.listFlights(token)).toEqual([]);
});

test('samples of 0.05, 0.25 and 0.25 give one smooth and one moderate segment', async () => {
  await context.signInUser();
  await searchNumber('AS 25', FLIGHT_DATE);
  await pressButton(/^AS 25 from Chicago to Seattle/);
  await waitUntilFormCloses();

  await context.device.restartApp('flights');
  const card = await screen.findByLabelText(/^AS 25 from Chicago to Seattle/);
  expect(within(card).getByText('Moderate')).toBeVisible();

  await pressButton(/^AS 25 from Chicago to Seattle/);
  const segments = await screen.findAllByLabelText(/^(Smooth|Light|Moderate|Rough) for \d/);
  expect(segments).toHaveLength(2);
  expect(segments[0]).toHaveTextContent(/Smooth/);
  expect(segments[1]).toHaveTextContent(/Moderate.*jet stream/);
});

test('an ICAO airline code finds the flight under its IATA code', async () => {
  await context.device.storeGuestSession();
  await searchNumber('BAW117', FLIGHT_DATE);
  expect(await screen.findByLabelText(/^BA 117 from London to New York/)).toBeVisible();
});

test('the manual flight of a guest gets a forecast that survives an offline restart', async () => {
  await context.device.storeGuestSession();
  await context.server.sendControl('flight-source', {mode: 'disconnected'});
  await context.device.startApp('add');
  await chooseAirport('From', 'SFO');
  await chooseAirport('To', 'JFK');
  await chooseDate(FLIGHT_DATE);
  await chooseTime('Departure time', '12:40');
  await screen.findByText(/gate to gate/);
  await pressButton('Save flight');
  await waitUntilFormCloses();

  await context.device.setOnline(false);
  await context.device.restartApp('flights');
  const card = within(await screen.findByLabelText(/^Flight from San Francisco to New York/));
  expect(card.getByText('12:40 PM')).toBeVisible();
  expect(card.getByText('No live status')).toBeVisible();
  expect(card.getByText('Moderate')).toBeVisible();
  expect(card.getByText('2 nearby')).toBeVisible();
});
