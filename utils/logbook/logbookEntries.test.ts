import {SAMPLE_TIME} from 'dev/sampleLegs';
import {createFlight} from 'test/factories/flights';
import {createFlightHistory, createFlownFlight} from 'test/factories/flownFlights';
import {computeTotals, groupFlightsByYear, selectFlownFlights} from 'utils/logbook/logbookEntries';

const NOW_MS = Date.parse(SAMPLE_TIME);

test('a flight enters the logbook exactly at logbookFrom', () => {
  const flights = [createFlight({logbookFrom: SAMPLE_TIME})];
  expect(selectFlownFlights(flights, NOW_MS - 1)).toEqual([]);
  expect(selectFlownFlights(flights, NOW_MS)).toEqual(flights);
});

test('the latest departure comes first', () => {
  const [latest, middle, earliest] = createFlightHistory(3);
  expect(selectFlownFlights([middle, earliest, latest], NOW_MS)).toEqual([
    latest,
    middle,
    earliest,
  ]);
});

test('a distance total is the sum of the rounded distances', () => {
  const flights = createFlightHistory(10, () => ({distanceKm: 1000, blockMinutes: 95}));
  expect(computeTotals(flights, 'imperial')).toEqual({
    flightCount: 10,
    distance: 6210,
    blockMinutes: 950,
  });
});

test('the year is that of the date at the origin, not of the UTC time', () => {
  const newYearsEve = createFlownFlight({date: '2026-12-31', schedDep: '2027-01-01T06:00:00Z'});
  const newYearsDay = createFlownFlight({date: '2027-01-01', schedDep: '2026-12-31T20:00:00Z'});
  expect(groupFlightsByYear([newYearsEve, newYearsDay])).toEqual([
    {key: '2027', data: [newYearsDay]},
    {key: '2026', data: [newYearsEve]},
  ]);
});
