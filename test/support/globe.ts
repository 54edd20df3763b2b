import fc from 'fast-check';

function createDegrees(limitDeg) {
  return fc.integer({min: -limitDeg * 100, max: limitDeg * 100}).map(value => value / 100);
}

/** Any longitude and latitude, at a precision of 0.01°. */
export const ANY_POSITION = fc.tuple(createDegrees(180), createDegrees(90));

/** The points that the move and line commands of SVG path data reach. */
export function parsePathPoints(pathData) {
  return [...pathData.matchAll(/[ML](-?[\d.]+),(-?[\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

export function measureDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
