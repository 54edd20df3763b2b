// The geometry of the arc between two airport codes: a symmetric quadratic Bézier curve.
export const ARC_WIDTH = 110;
export const ARC_HEIGHT = 38;

const START = {x: 2, y: 31};
const SPAN = ARC_WIDTH - 2 * START.x;
const CONTROL_RISE = 34;
const PLANE_SIZE = 24;
// Nearer to an end than this share, the plane would be clipped by the edge of the drawing.
const PLANE_MARGIN_SHARE = 0.11;

interface RouteArcTrace {
  path: string;
  plane: {x: number; y: number; size: number; rotationDeg: number};
}

function computePoint(share: number): {x: number; y: number} {
  return {x: START.x + SPAN * share, y: START.y - 2 * CONTROL_RISE * share * (1 - share)};
}

/** The SVG path of the first `share` of the arc, from 0 to 1, and the plane at its end. */
export function traceRouteArc(share: number): RouteArcTrace {
  const control = {x: START.x + (SPAN * share) / 2, y: START.y - CONTROL_RISE * share};
  const end = computePoint(share);
  const planeShare = Math.min(Math.max(share, PLANE_MARGIN_SHARE), 1 - PLANE_MARGIN_SHARE);
  const slopeRad = Math.atan2(2 * CONTROL_RISE * (2 * planeShare - 1), SPAN);
  return {
    path: `M${START.x} ${START.y}Q${control.x} ${control.y} ${end.x} ${end.y}`,
    plane: {...computePoint(planeShare), size: PLANE_SIZE, rotationDeg: (slopeRad * 180) / Math.PI},
  };
}
