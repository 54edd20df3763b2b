import {SAMPLE_TIME} from 'dev/sampleLegs';
import {BOS, HND, LAX, LHR} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {findWordingViolations} from 'test/support/wording';
import {
  describeMissingWeather,
  describeTimeDifference,
  getMissingWeatherReason,
} from 'utils/arrival/arrivalText';

const NOW_MS = Date.parse(SAMPLE_TIME);

test.each([
  ['3 h ahead of San Francisco', {}],
  ['Same time as Boston', {origin: BOS}],
  ['16 h behind Tokyo', {origin: HND, destination: LAX}],
  ['4 h 30 min ahead of London', {origin: LHR, destination: {...HND, timeZone: 'Asia/Kolkata'}}],
  ['4 h ahead of Boston', {origin: BOS, destination: LHR, schedArr: '2027-10-31T06:00:00Z'}],
])('describeTimeDifference gives "%s"', (expected, overrides) => {
  expect(describeTimeDifference(createFlight(overrides), NOW_MS).title).toBe(expected);
});

describe.each([
  ['cancelled', {status: 'cancelled', forecastState: 'cancelled'}],
  ['past', {status: 'landed'}],
  ['unknownAirport', {status: 'diverted'}],
  ['notOpen', {forecastState: 'notOpen', forecastAvailableAt: '2027-07-23T11:20:00Z'}],
  ['notDownloaded', {forecastState: 'notOpen'}],
  ['building', {forecastState: 'building'}],
  ['unavailable', {forecastState: 'ready'}],
])('missing weather reason %s', (reason, overrides) => {
  test('follows from the flight', () => {
    expect(getMissingWeatherReason(createFlight(overrides), NOW_MS)).toBe(reason);
  });

  test('follows the wording rules', () => {
    const {title, text} = describeMissingWeather(reason, createFlight(overrides));
    expect(findWordingViolations(`${title}. ${text}`)).toEqual([]);
  });
});
