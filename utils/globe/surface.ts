import {geoGraticule, geoInterpolate, geoPath} from 'd3-geo';
import {type Geography, getGeographyInRegion, getWorldGeography} from 'utils/geometry/land';
import type {LonLat} from 'utils/geometry/polyline';
import {computeAngleDeg, DEGREES_PER_RADIAN, movePosition} from 'utils/geometry/sphere';
import {createProjection, type GlobeCamera} from 'utils/globe/camera';

/** Globe radii, in points, from which each detail is drawn. */
const MIN_BORDERS_RADIUS = 400;
const MIN_REGIONAL_RADIUS = 1300;

const WORLD_GRATICULE_STEP_DEG = 20;
const REGIONAL_GRATICULE_STEP_DEG = 5;
const GRATICULE_PRECISION_DEG = 5;
const CLIP_MARGIN = 4;

/** SVG path data, clipped to the near side and to the canvas. */
export type SurfacePaths = Record<'land' | 'borders' | 'graticule', string>;

function getGeographyInView(camera: GlobeCamera): Geography {
  const {width, height} = camera.canvas;
  const projection = createProjection(camera);
  // A point outside the disc inverts to the nearest position on the horizon.
  const invertPoint = (x: number, y: number): LonLat => projection.invert?.([x, y]) ?? camera.nadir;
  const center = geoInterpolate(invertPoint(width / 2, 0), invertPoint(width / 2, height))(0.5);
  const corners = [0, width].flatMap(x => [invertPoint(x, 0), invertPoint(x, height)]);
  const radiusDeg = Math.max(...corners.map(corner => computeAngleDeg(center, corner)));
  // The view is also a narrow band along the great circle that runs up the canvas.
  const bandPole = movePosition(camera.nadir, camera.rollDeg + 90, 90);
  const halfBandDeg = Math.asin(width / 2 / camera.radius) * DEGREES_PER_RADIAN;
  return getGeographyInRegion(position =>
    Math.max(
      computeAngleDeg(center, position) - radiusDeg,
      Math.abs(computeAngleDeg(bandPole, position) - 90) - halfBandDeg,
    ),
  );
}

/** The slow step of drawing a globe. A screen calls it once. */
export function projectSurface(camera: GlobeCamera): SurfacePaths {
  const isRegional = camera.radius >= MIN_REGIONAL_RADIUS;
  const {land, borders} = isRegional ? getGeographyInView(camera) : getWorldGeography();
  const stepDeg = isRegional ? REGIONAL_GRATICULE_STEP_DEG : WORLD_GRATICULE_STEP_DEG;
  const graticule = geoGraticule().step([stepDeg, stepDeg]).precision(GRATICULE_PRECISION_DEG);
  // The segments are short, so adaptive resampling would only cost time.
  const projection = createProjection(camera)
    .precision(0)
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [camera.canvas.width + CLIP_MARGIN, camera.canvas.height + CLIP_MARGIN],
    ]);
  const createPath = geoPath(projection).digits(1);
  const landPath = createPath(land) ?? '';
  const bordersPath = camera.radius >= MIN_BORDERS_RADIUS ? (createPath(borders) ?? '') : '';
  // A meridian has only three positions, so it needs the resampling.
  projection.precision(1);
  return {land: landPath, borders: bordersPath, graticule: createPath(graticule()) ?? ''};
}
