import fc from 'fast-check';
import {createStormAt, createStormBeyondAirport, SAMPLE_FRAME} from 'test/factories/storms';
import {computeSignedDistance} from 'utils/geometry/outline';
import {computeCourseDeg} from 'utils/geometry/routeFrame';
import {computeRingLayout, STORM_ICON_RADIUS} from 'utils/storms/stormRingLayout';

const RADIUS = 150;

function computeLayout(storm) {
  return computeRingLayout(SAMPLE_FRAME, storm, RADIUS);
}

test('the rounded outline keeps its nearest corner at the true distance', () => {
  const property = fc.property(
    fc.nat(4150),
    fc.integer({min: -100, max: 100}),
    (alongKm, crossKm) => {
      const {outline, rings} = computeLayout(createStormAt(alongKm, crossKm));
      const kmPerPoint = rings.at(-1).distanceKm / RADIUS;
      expect(-computeSignedDistance(outline, [0, 0]) * kmPerPoint).toBeCloseTo(
        Math.abs(crossKm),
        1,
      );
    },
  );
  fc.assert(property, {seed: 20});
});

test('a storm on the right is drawn to the right of the aircraft', () => {
  expect(computeLayout(createStormAt(2000, 18)).nearestEdge).toEqual([
    expect.closeTo(27),
    expect.closeTo(0),
  ]);
});

test.each([
  [60, [20, 50, 100]],
  [61, [20, 50, 100, 150]],
])('a storm at %d km has the rings %j', (crossKm, expected) => {
  const {rings} = computeLayout(createStormAt(2000, crossKm));
  expect(rings.map(ring => ring.distanceKm)).toEqual(expected);
});

test.each([0, 18, -60, 100])('the icon of a storm at %d km is in the visible part', crossKm => {
  const {outline, iconCenter} = computeLayout(createStormAt(2000, crossKm));
  expect(computeSignedDistance(outline, iconCenter)).toBeGreaterThan(0);
  expect(Math.hypot(...iconCenter)).toBeLessThan(RADIUS - STORM_ICON_RADIUS);
});

test('the icon of a point cell ahead touches the point', () => {
  const {iconCenter} = computeLayout(createStormBeyondAirport('ahead', 50));
  expect(iconCenter).toEqual([expect.closeTo(0), expect.closeTo(-75 - STORM_ICON_RADIUS)]);
});

test.each([
  [2000, 18, 0],
  [2000, 0, 112.5],
  [10, 0, 15],
])(
  'the aircraft stays short of a storm on the route: at (%d, %d) km its y is %d',
  (alongKm, crossKm, expected) => {
    expect(computeLayout(createStormAt(alongKm, crossKm)).aircraftY).toBe(expected);
  },
);

test('the motion arrow is relative to the course', () => {
  const storm = createStormAt(2000, 18);
  storm.motion.bearingDeg = computeCourseDeg(SAMPLE_FRAME, storm) + 50;
  expect(computeLayout(storm).motionAngleDeg).toBeCloseTo(50);
});

test('a stationary storm has no arrow', () => {
  const motion = {relativeToRoute: 'stationary', bearingDeg: 0, speedKmh: 2};
  expect(computeLayout(createStormAt(2000, 18, {motion})).motionAngleDeg).toBeNull();
});
