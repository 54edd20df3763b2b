import {BOS} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {
  computeFlightProgress,
  formatDepartureCountdown,
  getPhaseDetail,
} from 'utils/flights/flightCardStatus';

const BEFORE_DEPARTURE_MS = Date.parse('2027-07-15T18:00:00Z');
const EN_ROUTE_MS = Date.parse('2027-07-15T22:55:00Z');

test.each([
  ['2027-07-06T15:00:00Z', 'Thu, Jul 15'],
  ['2027-07-14T15:00:00Z', 'Tomorrow'],
  ['2027-07-15T07:39:00Z', 'Today'],
  ['2027-07-15T07:40:00Z', 'Today, in 12 h'],
  ['2027-07-15T15:41:00Z', 'Today, in 3 h 59 min'],
  ['2027-07-15T19:39:50Z', 'Today, in 1 min'],
  ['2027-07-15T19:40:00Z', 'Today'],
])('at %s the departure reads "%s", by the calendar of the origin', (now, expectedText) => {
  expect(formatDepartureCountdown(createFlight(), Date.parse(now))).toBe(expectedText);
});

describe('computeFlightProgress', () => {
  test('is the elapsed fraction of the block time', () => {
    expect(computeFlightProgress(createFlight({status: 'airborne'}), EN_ROUTE_MS)).toBeCloseTo(0.6);
  });

  test('is complete after the landing', () => {
    expect(computeFlightProgress(createFlight({status: 'landed'}), EN_ROUTE_MS)).toBe(1);
  });

  test('is absent before the departure', () => {
    expect(computeFlightProgress(createFlight(), BEFORE_DEPARTURE_MS)).toBeUndefined();
  });
});

describe('getPhaseDetail', () => {
  test.each([
    [{}, {text: 'Terminal 3', highlight: {label: 'Gate B4', tone: 'primary'}}],
    [
      {gateDep: 'B9', isGateDepChanged: true},
      {text: 'Terminal 3', highlight: {label: 'New gate B9', tone: 'moderate'}},
    ],
    [{gateDep: null}, {text: 'Terminal 3, no gate yet'}],
    [{hasLiveStatus: false}, null],
  ])('close to the departure, %j gives %j', (overrides, expectedDetail) => {
    expect(getPhaseDetail(createFlight(overrides), BEFORE_DEPARTURE_MS)).toEqual(expectedDetail);
  });

  test.each([
    ['Lands in about 2 h 10 min', {status: 'airborne'}],
    ['Scheduled to arrive in 2 h 10 min', {hasLiveStatus: false}],
    ['Landing in Boston instead of JFK', {status: 'diverted', divertedTo: BOS}],
    ['The new airport isn’t known yet', {status: 'diverted'}],
    ['Welcome to Boston', {status: 'landed', divertedTo: BOS}],
  ])('after the departure, says "%s"', (expectedText, overrides) => {
    expect(getPhaseDetail(createFlight(overrides), EN_ROUTE_MS)).toEqual({text: expectedText});
  });
});
