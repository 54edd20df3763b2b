import {BOS} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {createStorm} from 'test/factories/forecasts';
import {
  describeClockTime,
  describeCrewResponse,
  listStormStats,
} from 'utils/storms/stormDetailText';

const TAKEOFF_MS = Date.parse('2027-07-15T19:55:00Z');

test.each([
  [{minDistanceKm: 4.999}, 'usually go around'],
  [{minDistanceKm: 5}, 'usually steer wide'],
  [{minDistanceKm: 19.999}, 'usually steer wide'],
  [{minDistanceKm: 20}, 'if they want more room'],
  [{atAirport: 'departure'}, 'wait on the ground'],
  [{atAirport: 'arrival'}, 'usually circle'],
])('the crew response to %j contains "%s"', (overrides, expected) => {
  expect(describeCrewResponse(createStorm(overrides)).text).toContain(expected);
});

test.each([
  [1000, 'Around 4:10 PM San Francisco time', 'That’s 7:10 PM in New York.'],
  [3000, 'Around 7:10 PM New York time', 'That’s 4:10 PM in San Francisco.'],
])('the clock time at %d km leads with the nearer airport', (alongTrackKm, title, conversion) => {
  expect(
    describeClockTime(createStorm({alongTrackKm}), createFlight(), TAKEOFF_MS, 'metric'),
  ).toEqual({title, text: expect.stringContaining(conversion)});
});

test('airports in one time zone need no second clock time', () => {
  const {text} = describeClockTime(
    createStorm(),
    createFlight({origin: BOS}),
    TAKEOFF_MS,
    'imperial',
  );
  expect(text).toBe('The storm is within 62 mi of you for about 14 min.');
});

test('cloud tops round to 1,000 ft', () => {
  expect(listStormStats(createStorm({topAltitudeFt: 45_400}))[1].value).toBe('45,000 ft');
});

test('missing cloud tops and bumps are unknown', () => {
  const stats = listStormStats(createStorm({topAltitudeFt: null, nearbyIntensity: null}));
  expect(stats.map(stat => stat.value)).toEqual(['14 min', 'Unknown', 'Unknown']);
});

test('the clock time of a diverted flight is that of the new airport', () => {
  const flight = createFlight({divertedTo: BOS});
  const {title} = describeClockTime(createStorm(), flight, TAKEOFF_MS, 'metric');
  expect(title).toBe('Around 7:10 PM Boston time');
});
