import {SAMPLE_TIME} from 'dev/sampleLegs';
import fc from 'fast-check';
import {createFlight} from 'test/factories/flights';
import {createInboundLeg} from 'test/factories/proDetails';
import {
  describeInboundLeg,
  describeInboundShift,
  locateInboundAircraft,
} from 'utils/aircraft/inboundLeg';
import {MINUTE_MS} from 'utils/time';

const FLIGHT = createFlight();
const NOW_MS = Date.parse(SAMPLE_TIME);
const PAST_TIME = '2027-07-15T15:40:00Z';
const MIDPOINT = {lat: 35.8, lon: -120.34};

describe('describeInboundLeg', () => {
  test.each([
    [{status: 'scheduled'}, /^Coming from Los Angeles/],
    [{status: 'airborne'}, /^On its way from Los Angeles: Due 9:40 AM, 3 h before you leave/],
    [{status: 'landed', arrivalAt: PAST_TIME}, /^Your plane is in San Francisco: Arrived 8:40 AM/],
    [{arrivalAt: PAST_TIME}, /^No landing reported yet: It was due/],
    [{arrivalAt: FLIGHT.departureAt}, /too late for your current departure time/],
    [{status: 'cancelled'}, /^Its previous flight was canceled/],
  ])('words %j', (overrides, expected) => {
    const {title, text} = describeInboundLeg(createInboundLeg(overrides), FLIGHT, NOW_MS);
    expect(`${title}: ${text}`).toMatch(expected);
  });
});

test.each([
  ['airborne', '20 min later'],
  ['cancelled', undefined],
])('describeInboundShift words a late leg that is %s', (status, expected) => {
  const inbound = createInboundLeg({status, arrivalAt: '2027-07-15T17:00:00Z'});
  expect(describeInboundShift(inbound)?.label).toBe(expected);
});

describe('locateInboundAircraft', () => {
  test.each([
    [MIDPOINT, 10, 0.5, /^Reported/],
    [MIDPOINT, 11, 0.52, /^Estimated/],
    [null, 0, 0.41, /^Estimated/],
  ])('resolves position %j that is %i min old', (position, ageMinutes, fraction, note) => {
    expect(
      locateInboundAircraft(createInboundLeg({position}), FLIGHT, NOW_MS + ageMinutes * MINUTE_MS),
    ).toEqual({
      fraction: expect.closeTo(fraction),
      note: expect.stringMatching(note),
    });
  });

  test.each([{status: 'diverted'}, {arrivalAt: PAST_TIME}])('has no position for %j', overrides => {
    expect(locateInboundAircraft(createInboundLeg(overrides), FLIGHT, NOW_MS)).toBeNull();
  });

  test('keeps any reported position between the airports', () => {
    const anyPosition = fc.record({
      lat: fc.integer({min: -90, max: 90}),
      lon: fc.integer({min: -180, max: 180}),
    });
    const property = fc.property(anyPosition, position => {
      const {fraction} = locateInboundAircraft(createInboundLeg({position}), FLIGHT, NOW_MS);
      expect(fraction).toBeGreaterThanOrEqual(0);
      expect(fraction).toBeLessThanOrEqual(1);
    });
    fc.assert(property, {seed: 7});
  });
});
