import {geoOrthographic, type GeoProjection} from 'd3-geo';
import type {LonLat} from 'utils/geometry/polyline';
import {
  computeAngleDeg,
  computeBearingDeg,
  DEGREES_PER_RADIAN,
  movePosition,
} from 'utils/geometry/sphere';

/** Antipodal airports both lie exactly on the horizon, up to a rounding error. */
const HORIZON_ANGLE_DEG = 90 + 1e-6;

export interface CanvasPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = CanvasPoint & Size;

export interface GlobeCamera {
  canvas: Size;
  /** The position that faces the viewer. */
  nadir: LonLat;
  /** The bearing, at `nadir`, that points up on the canvas. */
  rollDeg: number;
  /** The center of the disc. It lies below the canvas in a close view. */
  center: CanvasPoint;
  radius: number;
}

export interface HorizonView {
  canvas: Size;
  radius: number;
  horizonY: number;
  /** The position to show at the height `focusY`, halfway across the canvas. */
  focus: LonLat;
  focusY: number;
  /** The bearing from `focus` to the horizon. */
  headingDeg: number;
}

/** A camera that looks across `focus` to the top edge of the globe. */
export function createHorizonCamera(view: HorizonView): GlobeCamera {
  const {canvas, radius, focus} = view;
  const center = {x: canvas.width / 2, y: view.horizonY + radius};
  const tiltDeg = Math.asin((center.y - view.focusY) / radius) * DEGREES_PER_RADIAN;
  const nadir = movePosition(focus, view.headingDeg + 180, tiltDeg);
  return {canvas, nadir, rollDeg: computeBearingDeg(nadir, focus), center, radius};
}

export function createProjection({nadir, rollDeg, center, radius}: GlobeCamera): GeoProjection {
  return geoOrthographic()
    .rotate([-nadir[0], -nadir[1], rollDeg])
    .translate([center.x, center.y])
    .scale(radius);
}

/** Returns a function that gives the canvas point of a position, or null on the far side. */
export function createPointProjector(
  camera: GlobeCamera,
): (position: LonLat) => CanvasPoint | null {
  const projection = createProjection(camera);
  return function projectPosition(position) {
    // d3 clips paths to the near side, but not single points.
    const point =
      computeAngleDeg(camera.nadir, position) <= HORIZON_ANGLE_DEG ? projection(position) : null;
    return point && {x: point[0], y: point[1]};
  };
}

/** The distance from `point` to the nearest point of `rectangle`, and 0 inside it. */
export function measureClearance({x, y, width, height}: Rectangle, point: CanvasPoint): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}
