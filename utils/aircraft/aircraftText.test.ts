import {SAMPLE_TIME} from 'dev/sampleLegs';
import {createFlight} from 'test/factories/flights';
import {createAircraft} from 'test/factories/proDetails';
import {
  describeMissingAircraft,
  listAircraftFacts,
  listFlightFacts,
} from 'utils/aircraft/aircraftText';

test.each([
  [0, 'Under a year'],
  [1, 'About a year'],
  [2, '2 years'],
])('words an age of %i years', (aircraftAgeYears, value) => {
  expect(listAircraftFacts({aircraft: createAircraft(), aircraftAgeYears})).toContainEqual({
    value,
    label: 'old',
  });
});

test('omits an unknown age and registration', () => {
  const aircraft = createAircraft({reg: null, firstFlightYear: null});
  expect(listAircraftFacts({aircraft, aircraftAgeYears: null})).toEqual([]);
});

test('lists the distance in the user’s units, and calls an estimated altitude an estimate', () => {
  expect(listFlightFacts(createFlight({isCruiseFlEstimated: true}), 'imperial')).toEqual([
    {value: '2,580 mi', label: 'direct route'},
    {value: '37,000 ft', label: 'cruise (estimate)'},
    {value: '5 h 25 min', label: 'gate to gate'},
  ]);
});

test.each([
  ['scheduled', 'Aircraft not assigned yet'],
  ['landed', 'Aircraft not known'],
])('titles the missing aircraft of a %s flight', (status, expected) => {
  expect(describeMissingAircraft(createFlight({status}), Date.parse(SAMPLE_TIME)).title).toBe(
    expected,
  );
});
