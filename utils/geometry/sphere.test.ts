import {geoDistance} from 'd3-geo';
import fc from 'fast-check';
import {ANY_POSITION} from 'test/support/globe';
import {computeAngleDeg, DEGREES_PER_RADIAN} from 'utils/geometry/sphere';

test('computeAngleDeg equals geoDistance', () => {
  fc.assert(
    fc.property(ANY_POSITION, ANY_POSITION, (first, second) => {
      const expectedDeg = geoDistance(first, second) * DEGREES_PER_RADIAN;
      expect(computeAngleDeg(first, second)).toBeCloseTo(expectedDeg, 5);
    }),
    {seed: 1},
  );
});
