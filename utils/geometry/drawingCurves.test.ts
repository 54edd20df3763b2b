import {computeGaussian, getEndAngleDeg, sampleCurve} from 'utils/geometry/drawingCurves';

const CORNER_POINTS = [
  [0, 0],
  [10, 0],
  [10, 10],
];

test('sampleCurve includes startX and endX', () => {
  const points = sampleCurve(1, 8, x => 2 * x);

  expect(points.at(0)).toEqual([1, 2]);
  expect(points.at(-1)).toEqual([8, 16]);
});

test('computeGaussian is 1 at center and 1/e at a distance of width', () => {
  expect(computeGaussian(5, 5, 3)).toBe(1);
  expect(computeGaussian(2, 5, 3)).toBeCloseTo(1 / Math.E);
});

test('getEndAngleDeg is the direction of the last interval', () => {
  expect(getEndAngleDeg(CORNER_POINTS)).toBe(90);
});
