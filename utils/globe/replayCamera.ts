import {DEGREES_PER_RADIAN, movePosition} from 'utils/geometry/sphere';
import {createHorizonCamera, type GlobeCamera, type Rectangle, type Size} from 'utils/globe/camera';
import type {ReplayRoute} from 'utils/globe/replayRoute';

/** The length of a route in a close view, as a share of the viewport's shorter side. */
const ROUTE_SHARE = 0.62;
const MAX_WHOLE_GLOBE_WIDTH_SHARE = 1.12;
const AIRPORT_MARGIN = 34;
const HORIZON_MARGIN = 24;
const MAX_ROUTE_Y_SHARE = 0.62;
/** The tilt is the angle between the nadir and the route. It makes the arc's height visible. */
const MIN_TILT_DEG = 24;
const MAX_TILT_DEG = 67;
/** A close view rotates until the route is this far from vertical, where it would look short. */
const MIN_ROUTE_SLANT_DEG = 45;

export interface ReplayLayout {
  canvas: Size;
  /** The part of the canvas between the top bar and the controls. */
  viewport: Rectangle;
}

/** The bearing of the route's northern end, from −90 to 90. */
function getSlantDeg({bearingDeg}: ReplayRoute): number {
  return ((bearingDeg + 90) % 180) - 90;
}

/** The tilt is across the route, so both airports stay on the near side at any distance. */
function createWholeGlobeCamera(
  route: ReplayRoute,
  {canvas, viewport}: ReplayLayout,
  radius: number,
): GlobeCamera {
  const slantDeg = getSlantDeg(route);
  const southernSideDeg = slantDeg < 0 ? slantDeg - 90 : slantDeg + 90;
  const nadir = movePosition(route.midpoint, southernSideDeg, MIN_TILT_DEG);
  const center = {x: canvas.width / 2, y: viewport.y + viewport.height / 2};
  return {canvas, nadir, rollDeg: 0, center, radius};
}

/** The horizon stays in view, so that even a hop far inland reads as part of a globe. */
function createCloseCamera(
  route: ReplayRoute,
  {canvas, viewport}: ReplayLayout,
  fittedRadius: number,
): GlobeCamera {
  const getDepthShare = (tiltDeg: number): number => 1 - Math.sin(tiltDeg / DEGREES_PER_RADIAN);
  const horizonY = viewport.y + HORIZON_MARGIN;
  const maxDepth = viewport.height * MAX_ROUTE_Y_SHARE - HORIZON_MARGIN;
  const radius = Math.min(fittedRadius, maxDepth / getDepthShare(MAX_TILT_DEG));
  const focusY = horizonY + Math.min(maxDepth, radius * getDepthShare(MIN_TILT_DEG));
  const slantDeg = getSlantDeg(route);
  const rotationDeg = Math.max(0, MIN_ROUTE_SLANT_DEG - Math.abs(slantDeg));
  const headingDeg = slantDeg < 0 ? rotationDeg : -rotationDeg;
  return createHorizonCamera({canvas, radius, horizonY, focus: route.midpoint, focusY, headingDeg});
}

export function createReplayCamera(route: ReplayRoute, layout: ReplayLayout): GlobeCamera {
  const {width, height} = layout.viewport;
  const shorterSide = Math.min(width, height);
  const chordRadii = 2 * Math.sin(route.spanDeg / 2 / DEGREES_PER_RADIAN);
  const fittedRadius = (shorterSide * ROUTE_SHARE) / chordRadii;
  const wholeGlobeRadius = Math.min(
    (width * MAX_WHOLE_GLOBE_WIDTH_SHARE) / 2,
    height / 2 - HORIZON_MARGIN,
    (shorterSide - 2 * AIRPORT_MARGIN) / chordRadii,
  );
  return fittedRadius > wholeGlobeRadius
    ? createCloseCamera(route, layout, fittedRadius)
    : createWholeGlobeCamera(route, layout, wholeGlobeRadius);
}
