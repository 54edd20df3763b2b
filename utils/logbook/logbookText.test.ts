import {BOS, SFO} from 'test/factories/airports';
import {createFlownFlight} from 'test/factories/flownFlights';
import {
  formatFlightFacts,
  formatFlownRoute,
  formatNumberAndDate,
  formatTotals,
} from 'utils/logbook/logbookText';

test.each([
  [null, 'San Francisco to New York'],
  [BOS, 'San Francisco to Boston'],
  [SFO, 'Returned to San Francisco'],
])('the route names the actual arrival airport (%#)', (divertedTo, expectedText) => {
  expect(formatFlownRoute(createFlownFlight({divertedTo}))).toBe(expectedText);
});

test('a flight without a number shows only its date', () => {
  expect(formatNumberAndDate(createFlownFlight({airlineCode: null, number: null}))).toBe('Jun 2');
});

test('a flight that turned back shows its diversion and no distance', () => {
  const flight = createFlownFlight({divertedTo: SFO, distanceKm: 0, blockMinutes: 70});
  expect(formatFlightFacts(flight, 'metric')).toEqual([
    '1 h 10 min',
    'Diverted on the way to New York',
  ]);
});

test.each([
  [25, {value: '25', label: 'minutes'}],
  [60, {value: '1', label: 'hour'}],
  [90_030, {value: '1,501', label: 'hours'}],
])('a total of %d minutes is shown as %j', (blockMinutes, expectedTotal) => {
  expect(formatTotals({flightCount: 1, distance: 100, blockMinutes}, 'metric')).toContainEqual(
    expectedTotal,
  );
});
