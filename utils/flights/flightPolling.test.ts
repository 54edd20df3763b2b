import {createFlight} from 'test/factories/flights';
import {shouldPollFlight} from 'utils/flights/flightPolling';

test.each([
  ['scheduled', '2027-07-15T15:39:00Z', false],
  ['scheduled', '2027-07-15T15:40:00Z', true],
  ['cancelled', '2027-07-15T19:00:00Z', false],
  ['landed', '2027-07-16T02:04:00Z', true],
  ['landed', '2027-07-16T02:05:00Z', false],
])('polling of a %s flight at %s is %s', (status, time, expected) => {
  expect(shouldPollFlight(createFlight({status}), Date.parse(time))).toBe(expected);
});

test.each([
  ['notOpen', '2027-07-14T07:39:00Z', false],
  ['notOpen', '2027-07-14T07:40:00Z', true],
  ['building', '2027-07-14T07:40:00Z', true],
  ['unavailable', '2027-07-14T07:40:00Z', true],
  ['ready', '2027-07-14T07:40:00Z', false],
])('polling for a forecast in the state %s at %s is %s', (forecastState, time, expected) => {
  expect(shouldPollFlight(createFlight({forecastState}), Date.parse(time))).toBe(expected);
});
