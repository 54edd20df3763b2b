// The whole route on a small image, for the card that opens the map.
import {geoAzimuthalEquidistant, type GeoProjection} from 'd3-geo';
import type {RouteSide, StormProximity} from 'types/generated/api';
import {getEndAngleDeg} from 'utils/geometry/drawingCurves';
import {computeDistance, type Point} from 'utils/geometry/outline';
import {convertToLonLat, type RouteFrame} from 'utils/geometry/routeFrame';
import {DEGREES_PER_RADIAN} from 'utils/geometry/sphere';
import {formatCurvePath} from 'utils/geometry/svgPath';
import {type LandPaths, projectLand} from 'utils/map/mapLand';

const HORIZONTAL_MARGIN_POINTS = 40;
/** Leaves room for an airport's code above or below its dot. */
const VERTICAL_MARGIN_POINTS = 38;
const STORM_OFFSET_POINTS = 10;
const SIGN_BY_SIDE: Partial<Record<RouteSide, number>> = {left: -1, right: 1};
const LINE_STEP_COUNT = 16;
/** A projection centered nearer to the equator than the route gives the route its usual arc. */
const MAX_CENTER_SHIFT_DEG = 35;
const CLIP_ANGLE_DEG = 150;

export interface PreviewScene {
  projectPoint: (trackPoint: Point) => Point;
  /** The route's direction on the image, clockwise from the right. */
  getAngleDeg: (alongKm: number) => number;
  /** Beside the route, whose line is wider than a storm's true distance at this scale. */
  locateStorm: (storm: StormProximity) => Point;
  /** SVG path data of a part of the route. */
  formatRoutePath: (fromKm: number, toKm: number) => string;
  projectLandPaths: () => LandPaths;
}

function listRoutePoints(fromKm: number, toKm: number): Point[] {
  return Array.from({length: LINE_STEP_COUNT + 1}, (_, step) => [
    fromKm + ((toKm - fromKm) * step) / LINE_STEP_COUNT,
    0,
  ]);
}

function fitProjection(frame: RouteFrame, width: number, height: number): GeoProjection {
  const [lon, lat] = convertToLonLat(frame, [frame.lengthKm / 2, 0]);
  const centerLat = Math.sign(lat) * Math.max(Math.abs(lat) - MAX_CENTER_SHIFT_DEG, 0);
  const coordinates = listRoutePoints(0, frame.lengthKm).map(point =>
    convertToLonLat(frame, point),
  );
  return geoAzimuthalEquidistant()
    .rotate([-lon, -centerLat])
    .clipAngle(CLIP_ANGLE_DEG)
    .fitExtent(
      [
        [HORIZONTAL_MARGIN_POINTS, VERTICAL_MARGIN_POINTS],
        [width - HORIZONTAL_MARGIN_POINTS, height - VERTICAL_MARGIN_POINTS],
      ],
      {type: 'LineString', coordinates},
    )
    .clipExtent([
      [0, 0],
      [width, height],
    ]);
}

export function createPreviewScene(frame: RouteFrame, width: number, height: number): PreviewScene {
  const projection = fitProjection(frame, width, height);
  const projectPoint = (point: Point): Point => projection(convertToLonLat(frame, point)) ?? [0, 0];
  const routePoints = computeDistance(projectPoint([0, 0]), projectPoint([frame.lengthKm, 0]));
  const stormOffsetKm = (STORM_OFFSET_POINTS * frame.lengthKm) / routePoints;
  const radiusDeg = (Math.hypot(width, height) / 2 / projection.scale()) * DEGREES_PER_RADIAN;
  return {
    projectPoint,
    getAngleDeg: alongKm =>
      getEndAngleDeg([projectPoint([alongKm, 0]), projectPoint([alongKm + 1, 0])]),
    locateStorm: ({alongTrackKm, routeSide}) =>
      projectPoint([alongTrackKm, (SIGN_BY_SIDE[routeSide] ?? 0) * stormOffsetKm]),
    formatRoutePath: (fromKm, toKm) =>
      formatCurvePath(listRoutePoints(fromKm, toKm).map(projectPoint)),
    projectLandPaths: () =>
      projectLand(projection, convertToLonLat(frame, [frame.lengthKm / 2, 0]), radiusDeg),
  };
}
