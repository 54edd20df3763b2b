import fc from 'fast-check';
import {
  computeCameraAlongKm,
  createScreenProjection,
  createViewport,
  isInVisibleArea,
} from 'utils/map/mapViewport';

const ANGLES = fc.integer({min: -180, max: 360});

function buildViewport(spacingKm, width = 390, height = 620, lengthKm = 200) {
  return createViewport(
    {width, height, topInset: 140, bottomInset: 24},
    {columnCount: 71, rowCount: 61, spacingKm},
    lengthKm,
  );
}

test('the camera of a 200 km hop stays on its midpoint', () => {
  expect([0, 200].map(alongKm => computeCameraAlongKm(buildViewport(10), 200, alongKm))).toEqual([
    100, 100,
  ]);
});

test('a 200 km hop spans over half of the screen’s width', () => {
  expect(200 * buildViewport(10).pointsPerKm).toBeGreaterThan(390 / 2);
});

test('a hop on a 320 by 640 screen leaves room for both airport codes', () => {
  const visibleHeight = 210;

  const {pointsPerKm} = buildViewport(10, 320, 164 + visibleHeight, 208);

  expect(208 * pointsPerKm).toBeCloseTo(visibleHeight - 2 * 36);
});

test('a route that is far too long to fit does not reduce the scale', () => {
  expect(buildViewport(50, 390, 620, 12_000).pointsPerKm).toBe(buildViewport(50).pointsPerKm);
});

test('the camera of a long flight follows the aircraft', () => {
  expect(computeCameraAlongKm(buildViewport(50), 12_000, 5000)).toBe(5000);
});

test('the aircraft is in the visible area at any position, angle and screen size', () => {
  const viewports = fc
    .tuple(
      fc.integer({min: 10, max: 50}),
      fc.integer({min: 320, max: 1000}),
      fc.integer({min: 320, max: 1100}),
    )
    .map(values => buildViewport(...values));
  fc.assert(
    fc.property(
      viewports,
      fc.integer({min: 1, max: 19_000}),
      fc.nat(100),
      ANGLES,
      (viewport, lengthKm, percent, angleDeg) => {
        const alongKm = (lengthKm * percent) / 100;
        const cameraAlongKm = computeCameraAlongKm(viewport, lengthKm, alongKm);
        const {projectPoint} = createScreenProjection(viewport, angleDeg, cameraAlongKm);
        return isInVisibleArea(viewport, projectPoint([alongKm, 0]));
      },
    ),
    {seed: 1},
  );
});

test('inverting a projected point returns it', () => {
  fc.assert(
    fc.property(ANGLES, angleDeg => {
      const {projectPoint, invertPoint} = createScreenProjection(buildViewport(50), angleDeg, 900);
      expect(invertPoint(projectPoint([1200, -70])).map(Math.round)).toEqual([1200, -70]);
    }),
    {seed: 1},
  );
});
