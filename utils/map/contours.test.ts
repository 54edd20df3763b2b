import fc from 'fast-check';
import {computeSignedDistance} from 'utils/geometry/outline';
import {createPaddedGrid, traceAreas} from 'utils/map/contours';

function createGrid(size, getValue) {
  return createPaddedGrid({columnCount: size, rowCount: size}, index =>
    getValue(index % size, Math.floor(index / size)),
  );
}

function isCovered(areas, point) {
  const containsPoint = ring => computeSignedDistance(ring, point) > 0;
  return areas.some(({outline, holes}) => containsPoint(outline) && !holes.some(containsPoint));
}

test('the contour of a cone is a circle, not grid squares', () => {
  const [{outline}] = traceAreas(
    createGrid(21, (x, y) => -Math.hypot(x - 10, y - 10)),
    -5.5,
  );

  const radii = outline.map(([x, y]) => Math.hypot(x - 10, y - 10));
  expect(Math.min(...radii)).toBeGreaterThan(5.4);
  expect(Math.max(...radii)).toBeLessThan(5.55);
});

test('each hole belongs to the innermost outline around it', () => {
  const rings = createGrid(31, (x, y) =>
    Number([3, 4, 9, 10].includes(Math.round(Math.hypot(x - 15, y - 15)))),
  );

  expect(traceAreas(rings, 0.5).map(area => area.holes.length)).toEqual([1, 1]);
});

test('unknown values are in no area', () => {
  expect(
    traceAreas(
      createGrid(5, () => NaN),
      0,
    ),
  ).toEqual([]);
});

test('the areas cover exactly the points at or above the threshold', () => {
  const size = 7;
  fc.assert(
    fc.property(fc.array(fc.boolean(), {minLength: size ** 2, maxLength: size ** 2}), flags => {
      const areas = traceAreas(
        createGrid(size, (x, y) => Number(flags[y * size + x])),
        0.5,
      );

      expect(
        flags.map((_, index) => isCovered(areas, [index % size, Math.floor(index / size)])),
      ).toEqual(flags);
    }),
    {seed: 1, numRuns: 40},
  );
});
