import {computeSignedDistance, formatRingPath, smoothRing} from 'utils/geometry/outline';

function parseRing(text) {
  return text.split(' ').map(pair => pair.split(',').map(Number));
}

const SQUARE = parseRing('0,0 90,0 90,90 0,90 0,0');
const SQUARE_WITH_HOLE = parseRing(
  '0,0 90,0 90,90 0,90 0,30 30,30 30,60 60,60 60,30 30,30 0,30 0,0',
);

test('rounding cuts off a corner', () => {
  expect(computeSignedDistance(smoothRing(SQUARE, 20), [0, 0])).toBeCloseTo(-5 * Math.SQRT2);
});

test('rounding does not move the middle of an edge, whatever the radius', () => {
  expect(computeSignedDistance(smoothRing(SQUARE, 1000), [45, 0])).toBeCloseTo(0);
});

test('a hole stays outside the ring', () => {
  expect(computeSignedDistance(smoothRing(SQUARE_WITH_HOLE, 20), [45, 45])).toBeLessThan(-10);
});

test.each([
  [1, 29],
  [1, 31],
])('no gap opens at (%d, %d), beside a zero-width cut', (x, y) => {
  expect(computeSignedDistance(smoothRing(SQUARE_WITH_HOLE, 20), [x, y])).toBeGreaterThan(0);
});

test.each(['3,4', '3,4 3,4'])('the point cell %s keeps its one vertex', text => {
  expect(smoothRing(parseRing(text), 20)).toEqual([[3, 4]]);
});

test('a ring becomes a closed SVG path', () => {
  expect(formatRingPath(parseRing('0,0 1.26,0 0,2'))).toBe('M0.0 0.0L1.3 0.0L0.0 2.0Z');
});
