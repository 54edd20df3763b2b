// The geometry of the arc between two airport codes: a symmetric quadratic Bézier curve.
export const ARC_WIDTH = 110;
export const ARC_HEIGHT = 38;

const START = {x: 2, y: 31};
const SPAN = ARC_WIDTH - 2 * START.x;
const CONTROL_RISE = 34;
const PLANE_SIZE = 24;
// Nearer to an end than this fraction, the plane would be clipped by the edge of the drawing.
const PLANE_MARGIN_FRACTION = 0.11;
// The full slope of the arc would draw the plane in a steep descent.
const PLANE_SLOPE_FACTOR = 0.35;

interface RouteArcTrace {
  path: string;
  plane: {x: number; y: number; size: number; rotationDeg: number};
}

function computePoint(fraction: number): {x: number; y: number} {
  return {x: START.x + SPAN * fraction, y: START.y - 2 * CONTROL_RISE * fraction * (1 - fraction)};
}

/** The SVG path of the first `fraction` of the arc, from 0 to 1, and the plane at its end. */
export function traceRouteArc(fraction: number): RouteArcTrace {
  const control = {x: START.x + (SPAN * fraction) / 2, y: START.y - CONTROL_RISE * fraction};
  const end = computePoint(fraction);
  const planeFraction = Math.min(
    Math.max(fraction, PLANE_MARGIN_FRACTION),
    1 - PLANE_MARGIN_FRACTION,
  );
  const slopeRad = Math.atan2(2 * CONTROL_RISE * (2 * planeFraction - 1), SPAN);
  const rotationDeg = (PLANE_SLOPE_FACTOR * slopeRad * 180) / Math.PI;
  return {
    path: `M${START.x} ${START.y}Q${control.x} ${control.y} ${end.x} ${end.y}`,
    plane: {
      ...computePoint(planeFraction),
      size: PLANE_SIZE,
      rotationDeg,
    },
  };
}
