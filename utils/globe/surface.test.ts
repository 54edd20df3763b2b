import fc from 'fast-check';
import {ANY_POSITION, measureDistance, parsePathPoints} from 'test/support/globe';
import {getWorldGeography} from 'utils/geometry/land';
import {createPointProjector} from 'utils/globe/camera';
import {projectSurface} from 'utils/globe/surface';

function createCamera(nadir, radius) {
  return {canvas: {width: 400, height: 400}, nadir, rollDeg: 0, center: {x: 200, y: 200}, radius};
}

function formatPoint({x, y}) {
  return `${Math.round(x * 10)},${Math.round(y * 10)}`;
}

test('every point of the land is on the near side or on the horizon', () => {
  const positions = getWorldGeography().land.coordinates.flat(2);
  fc.assert(
    fc.property(ANY_POSITION, nadir => {
      const camera = createCamera(nadir, 190);
      const nearPoints = new Set(
        positions.map(createPointProjector(camera)).filter(Boolean).map(formatPoint),
      );
      const farPoints = parsePathPoints(projectSurface(camera).land)
        .filter(point => Math.abs(measureDistance(point, camera.center) - camera.radius) > 0.1)
        .filter(point => !nearPoints.has(formatPoint(point)));
      expect(farPoints).toEqual([]);
    }),
    {seed: 1, numRuns: 12},
  );
});

test('a close view draws the finer coastline', () => {
  const camera = createCamera([14.45, 35.88], 3000);
  const maltaPoints = parsePathPoints(projectSurface(camera).land).filter(
    point => measureDistance(point, camera.center) < 15,
  );
  expect(maltaPoints.length).toBeGreaterThan(5);
});

test('a close view of open ocean has no land', () => {
  expect(projectSurface(createCamera([-140, 38], 3000)).land).toBe('');
});
