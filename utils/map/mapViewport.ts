// What part of the route is on the screen. Screen lengths are in points.
import type {MapGrid} from 'types/generated/api';
import type {Point} from 'utils/geometry/outline';
import {DEGREES_PER_RADIAN} from 'utils/geometry/sphere';

/** The corners of the visible area reach this share of the way to the edge of the weather. */
const VISIBLE_COVERAGE_SHARE = 0.9;
const MIN_SCALE_SHARE = 0.8;
const AIRPORT_MARGIN_POINTS = 56;
const LABEL_MARGIN_POINTS = 36;
const MIN_VISIBLE_HEIGHT_POINTS = 140;

interface MapLayout {
  width: number;
  height: number;
  /** The heights that controls cover. The area between them is the visible area. */
  topInset: number;
  bottomInset: number;
}

export interface MapViewport extends MapLayout {
  pointsPerKm: number;
}

function computeVisibleHeight({height, topInset, bottomInset}: MapLayout): number {
  return Math.max(height - topInset - bottomInset, MIN_VISIBLE_HEIGHT_POINTS);
}

/**
 * Chooses the scale at which the weather of `grid` fills the visible area at any route angle, or a
 * slightly smaller one that shows the whole route with both airport codes.
 */
export function createViewport(layout: MapLayout, grid: MapGrid, lengthKm: number): MapViewport {
  const visibleHeight = computeVisibleHeight(layout);
  const visibleDiameterKm = (grid.rowCount - 1) * grid.spacingKm * VISIBLE_COVERAGE_SHARE;
  const weatherScale = Math.hypot(layout.width, visibleHeight) / visibleDiameterKm;
  const routeScale = (Math.min(layout.width, visibleHeight) - 2 * LABEL_MARGIN_POINTS) / lengthKm;
  const canFitRoute = routeScale >= weatherScale * MIN_SCALE_SHARE;
  return {...layout, pointsPerKm: canFitRoute ? Math.min(routeScale, weatherScale) : weatherScale};
}

/** The camera follows the aircraft, and stops when an airport is in view. A short route fits. */
export function computeCameraAlongKm(
  viewport: MapViewport,
  lengthKm: number,
  aircraftAlongKm: number,
): number {
  const maxOffset =
    Math.min(viewport.width, computeVisibleHeight(viewport)) / 2 - AIRPORT_MARGIN_POINTS;
  const offsetKm = Math.min(maxOffset / viewport.pointsPerKm, lengthKm / 2);
  return Math.max(offsetKm, Math.min(aircraftAlongKm, lengthKm - offsetKm));
}

export function isInVisibleArea(layout: MapLayout, [x, y]: Point): boolean {
  return (
    x >= 0 && x <= layout.width && y >= layout.topInset && y <= layout.height - layout.bottomInset
  );
}

interface ScreenProjection {
  projectPoint: (trackPoint: Point) => Point;
  invertPoint: (screenPoint: Point) => Point;
}

/** Puts `cameraAlongKm` in the middle of the visible area, with the route pointing at `angleDeg`. */
export function createScreenProjection(
  {width, height, topInset, bottomInset, pointsPerKm}: MapViewport,
  angleDeg: number,
  cameraAlongKm: number,
): ScreenProjection {
  const centerX = width / 2;
  const centerY = (topInset + height - bottomInset) / 2;
  const cosine = Math.cos(angleDeg / DEGREES_PER_RADIAN);
  const sine = Math.sin(angleDeg / DEGREES_PER_RADIAN);
  return {
    projectPoint: ([alongKm, crossKm]) => [
      centerX + ((alongKm - cameraAlongKm) * cosine - crossKm * sine) * pointsPerKm,
      centerY + ((alongKm - cameraAlongKm) * sine + crossKm * cosine) * pointsPerKm,
    ],
    invertPoint: ([x, y]) => [
      cameraAlongKm + ((x - centerX) * cosine + (y - centerY) * sine) / pointsPerKm,
      ((y - centerY) * cosine - (x - centerX) * sine) / pointsPerKm,
    ],
  };
}
