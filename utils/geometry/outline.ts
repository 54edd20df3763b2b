// Plane geometry of points and rings. A storm's hole joins its ring through a zero-width cut.
import {formatLinePath} from 'utils/geometry/svgPath';

export type Point = readonly [x: number, y: number];

const CORNER_FRACTIONS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first[0] - second[0], first[1] - second[1]);
}

/** `point` plus `factor` times `offset`. */
export function translatePoint(point: Point, offset: Point, factor = 1): Point {
  return [point[0] + offset[0] * factor, point[1] + offset[1] * factor];
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Drops the closing vertex and consecutive duplicates. */
function listCorners(ring: readonly (readonly number[])[]): Point[] {
  const points = ring.map(([x = 0, y = 0]): Point => [x, y]);
  const corners = points.filter(
    (point, index) => computeDistance(point, points[(index + 1) % points.length] ?? point) > 0,
  );
  return corners.length > 0 ? corners : points.slice(0, 1);
}

/** Samples the quadratic Bézier curve whose control point is `corner`. */
function roundCorner(previous: Point, corner: Point, next: Point, radius: number): Point[] {
  const findCurveEnd = (neighbor: Point): Point =>
    interpolatePoint(corner, neighbor, Math.min(0.5, radius / computeDistance(corner, neighbor)));
  const start = findCurveEnd(previous);
  const end = findCurveEnd(next);
  return CORNER_FRACTIONS.map(fraction =>
    interpolatePoint(
      interpolatePoint(start, corner, fraction),
      interpolatePoint(corner, end, fraction),
      fraction,
    ),
  );
}

/**
 * Rounds each corner over at most `cornerRadius` of its edges, in the unit of `ring`. The rest of
 * each edge does not move. A vertex that occurs twice, such as the end of a zero-width cut, stays
 * sharp so that no gap opens. The result has no closing vertex.
 */
export function smoothRing(ring: readonly (readonly number[])[], cornerRadius: number): Point[] {
  const corners = listCorners(ring);
  if (corners.length < 3) {
    return corners;
  }
  const countByVertex = new Map<string, number>();
  for (const key of corners.map(String)) {
    countByVertex.set(key, (countByVertex.get(key) ?? 0) + 1);
  }
  return corners.flatMap((corner, index) => {
    const previous = corners.at(index - 1) ?? corner;
    const next = corners[(index + 1) % corners.length] ?? corner;
    const isUnique = countByVertex.get(String(corner)) === 1;
    return isUnique ? roundCorner(previous, corner, next, cornerRadius) : [corner];
  });
}

function computeEdgeDistance(point: Point, start: Point, end: Point): number {
  const [edgeX, edgeY] = translatePoint(end, start, -1);
  const projection = (point[0] - start[0]) * edgeX + (point[1] - start[1]) * edgeY;
  const fraction = projection > 0 ? Math.min(1, projection / (edgeX ** 2 + edgeY ** 2)) : 0;
  return computeDistance(point, interpolatePoint(start, end, fraction));
}

/** The distance from `point` to the nearest edge of `ring`: positive inside, negative outside. */
export function computeSignedDistance(ring: readonly Point[], point: Point): number {
  let distance = Infinity;
  let sign = -1;
  let start = ring.at(-1) ?? point;
  for (const end of ring) {
    const spansRow = start[1] > point[1] !== end[1] > point[1];
    const fraction = (point[1] - start[1]) / (end[1] - start[1]);
    if (spansRow && interpolatePoint(start, end, fraction)[0] > point[0]) {
      sign = -sign;
    }
    distance = Math.min(distance, computeEdgeDistance(point, start, end));
    start = end;
  }
  return sign * distance;
}

/** The SVG path data of a closed ring. */
export function formatRingPath(ring: readonly Point[]): string {
  return `${formatLinePath(ring, 1)}Z`;
}
