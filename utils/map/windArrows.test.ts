import {computeDistance, translatePoint} from 'utils/geometry/outline';
import {buildWindArrows} from 'utils/map/windArrows';

function buildArrows(alongMs, crossMs) {
  const frame = {centerAlongKm: 0, alongWindMs: [alongMs], crossWindMs: [crossMs]};
  return buildWindArrows({columnCount: 1, rowCount: 1, spacingKm: 100}, frame);
}

test('an arrow points downwind', () => {
  const [[tail, tip]] = buildArrows(-20, 10);

  const [alongKm, crossKm] = translatePoint(tip, tail, -1);
  expect(Math.atan2(crossKm, alongKm)).toBeCloseTo(Math.atan2(10, -20));
});

test.each([
  [10, 22],
  [60, 52],
  [90, 52],
])('a wind of %d m/s has an arrow of %d km', (speedMs, expectedKm) => {
  const [[tail, tip]] = buildArrows(speedMs, 0);

  expect(computeDistance(tail, tip)).toBeCloseTo(expectedKm);
});

test.each([1, null])('a wind of %s m/s has no arrow', speedMs => {
  expect(buildArrows(speedMs, 0)).toEqual([]);
});
