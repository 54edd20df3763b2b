import {formatCurvePath, formatLinePath} from 'utils/geometry/svgPath';

const CORNER_POINTS = [
  [0, 0],
  [10, 0],
  [10, 10],
];

test('formatLinePath rounds to digitCount', () => {
  expect(formatLinePath(CORNER_POINTS, 1)).toBe('M0.0 0.0L10.0 0.0L10.0 10.0');
});

test('formatCurvePath uses inner points as control points', () => {
  expect(formatCurvePath(CORNER_POINTS)).toBe('M0.00 0.00Q10.00 0.00 10.00 5.00L10.00 10.00');
});
