import fc from 'fast-check';
import {BOS} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {findWordingViolations} from 'test/support/wording';
import {describeDiversion, describeProgress, describeStatusAge} from 'utils/status/statusText';
import {HOUR_MS, MINUTE_MS} from 'utils/time';

const DEPARTURE_MS = Date.parse(createFlight().schedDep);

describe('describeProgress', () => {
  test.each([
    [{}, -9 * 24 * 60, 'Departs in 9 days'],
    [{}, -24 * 60, 'Departs tomorrow'],
    [{}, -239, 'Departs in 3 h 59 min'],
    [{status: 'boarding'}, 5, 'Due to depart now'],
    [{hasLiveStatus: false}, 205, 'Scheduled to arrive in 2 h'],
    [{status: 'airborne'}, 205, 'Lands in about 2 h'],
    [{status: 'diverted', divertedTo: BOS}, 205, 'Lands in about 2 h'],
    [{status: 'diverted'}, 205, 'Landing time not known yet'],
  ])('describes %j at %i min from the departure', (overrides, minutes, expected) => {
    expect(describeProgress(createFlight(overrides), DEPARTURE_MS + minutes * MINUTE_MS)).toBe(
      expected,
    );
  });

  test('follows the wording rules at any time', () => {
    const property = fc.property(
      fc.constantFrom('scheduled', 'boarding', 'departed', 'airborne', 'diverted', 'landed'),
      fc.integer({min: -30 * HOUR_MS, max: 8 * HOUR_MS}),
      (status, offsetMs) => {
        expect(
          findWordingViolations(describeProgress(createFlight({status}), DEPARTURE_MS + offsetMs)),
        ).toEqual([]);
      },
    );
    fc.assert(property, {seed: 5});
  });
});

test.each([
  [{status: 'diverted'}, /^The new airport isn’t known yet/],
  [{status: 'diverted', divertedTo: BOS}, /is landing at BOS instead of JFK/],
  [{status: 'landed', divertedTo: BOS}, /landed at BOS instead of JFK/],
])('describeDiversion words case %#', (overrides, expected) => {
  expect(describeDiversion(createFlight(overrides)).text).toMatch(expected);
});

test.each([
  ['airborne', 14, /M$/, 'neutral'],
  ['airborne', 15, / · 15 min ago$/, 'moderate'],
  ['airborne', 24 * 60, /M$/, 'moderate'],
  ['landed', 90, /M$/, 'neutral'],
])(
  'describeStatusAge words a status of %s that is %i min old',
  (status, ageMinutes, label, tone) => {
    const nowMs = DEPARTURE_MS + HOUR_MS;
    const lastRefreshedAt = new Date(nowMs - ageMinutes * MINUTE_MS).toISOString();
    expect(describeStatusAge(createFlight({status, lastRefreshedAt}), nowMs)).toEqual({
      label: expect.stringMatching(label),
      tone,
    });
  },
);
