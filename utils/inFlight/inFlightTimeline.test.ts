import {createFlight} from 'test/factories/flights';
import {
  canMarkTakeoff,
  hasInFlightView,
  locateOnTimeline,
  resolveTakeoff,
} from 'utils/inFlight/inFlightTimeline';
import {MINUTE_MS} from 'utils/time';

const FLIGHT = createFlight();
const DEPARTURE_MS = Date.parse(FLIGHT.departureAt);
const TAKEOFF_MS = Date.parse(FLIGHT.takeoffAt);
const LOCAL_TAKEOFF = {atMs: TAKEOFF_MS + 20 * MINUTE_MS, overridesReport: false};

describe('resolveTakeoff', () => {
  const reportedFlight = createFlight({isTakeoffReported: true});

  test('uses the estimate when nothing else is known', () => {
    expect(resolveTakeoff(FLIGHT)).toEqual({atMs: TAKEOFF_MS, source: 'estimate'});
  });

  test('prefers the local takeoff to the estimate', () => {
    expect(resolveTakeoff(FLIGHT, LOCAL_TAKEOFF)).toEqual({
      atMs: LOCAL_TAKEOFF.atMs,
      source: 'user',
    });
  });

  test('prefers a report to a local takeoff that was set before it', () => {
    expect(resolveTakeoff(reportedFlight, LOCAL_TAKEOFF).source).toBe('report');
  });

  test('keeps an adjustment that was made after the report', () => {
    const adjustment = {...LOCAL_TAKEOFF, overridesReport: true};
    expect(resolveTakeoff(reportedFlight, adjustment).source).toBe('user');
  });

  test('ignores a local takeoff after the schedule moved past it', () => {
    const movedFlight = createFlight({schedDep: '2027-07-16T19:40:00Z'});
    expect(resolveTakeoff(movedFlight, LOCAL_TAKEOFF).source).toBe('estimate');
  });
});

test.each([
  ['boarding', -16, false],
  ['boarding', -15, true],
  ['departed', -30, true],
  ['scheduled', 699, true],
  ['scheduled', 700, false],
  ['diverted', 60, true],
  ['cancelled', 60, false],
  ['landed', 300, false],
])('hasInFlightView for a %s flight %i min after departure is %s', (status, minutes, expected) => {
  const flight = createFlight({status});
  const nowMs = DEPARTURE_MS + minutes * MINUTE_MS;
  expect(hasInFlightView(flight, resolveTakeoff(flight), nowMs)).toBe(expected);
});

test.each([
  [-1, 'estimate', 'beforeStart', 0],
  [-0.2, 'user', 'enRoute', 0],
  [304.9, 'estimate', 'enRoute', 304],
  [305, 'report', 'afterEnd', 305],
  [400, 'estimate', 'afterEnd', 305],
])('%d min after a takeoff from the %s is %s', (minutes, source, phase, elapsedMinutes) => {
  const position = locateOnTimeline({atMs: 0, source}, 305, minutes * MINUTE_MS);
  expect(position).toEqual({phase, elapsedMinutes});
});

test.each([
  [179, 'estimate', true],
  [180, 'estimate', false],
  [5, 'user', false],
])('canMarkTakeoff %i min after a takeoff from the %s is %s', (minutes, source, expected) => {
  expect(canMarkTakeoff({atMs: 0, source}, minutes * MINUTE_MS)).toBe(expected);
});
