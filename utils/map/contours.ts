// Marching squares. Coordinates are fractional column and row indices.
import {computeSignedDistance, type Point} from 'utils/geometry/outline';

/** Values row by row, with a border of NaN one point wide, so that every contour closes. */
export interface PaddedGrid {
  values: Float32Array;
  /** The length of a row, including the border. */
  width: number;
}

export interface Area {
  outline: Point[];
  holes: Point[][];
}

/** In grid cells. A smaller ring is about two points wide on the screen. */
const MIN_RING_AREA = 0.04;
const MIN_SMOOTH_VERTEX_COUNT = 32;

/**
 * For each set of corners at or above the threshold (bits 0 to 3, clockwise from the top left),
 * the pairs of sides (0 to 3, clockwise from the top) that a contour joins, inside on its right.
 */
const SIDE_PAIRS = Array.from({length: 16}, (_, cornerBits) => {
  const isInside = (corner: number): boolean => ((cornerBits >> (corner % 4)) & 1) === 1;
  return [0, 1, 2, 3]
    .filter(side => !isInside(side) && isInside(side + 1))
    .map(toSide => {
      const insideCount = [1, 2, 3].find(count => !isInside(toSide + count + 1)) ?? 0;
      return {fromSide: (toSide + insideCount) % 4, toSide};
    });
});

export function createPaddedGrid(
  {columnCount, rowCount}: {columnCount: number; rowCount: number},
  getValue: (index: number) => number,
): PaddedGrid {
  const width = columnCount + 2;
  const values = new Float32Array(width * (rowCount + 2)).fill(NaN);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      values[(row + 1) * width + column + 1] = getValue(row * columnCount + column);
    }
  }
  return {values, width};
}

/** Edge `2 * i` joins point `i` to its right neighbor, and edge `2 * i + 1` to the one below. */
function linkCrossedEdges({values, width}: PaddedGrid, threshold: number): Map<number, number> {
  const edgeOffsets = [0, 3, 2 * width, 1];
  const nextEdgeByEdge = new Map<number, number>();
  let cornerBits = 0;
  for (let index = 0; index < values.length - width - 1; index++) {
    // The right corners of the previous cell are the left corners of this one.
    cornerBits =
      ((cornerBits & 2) >> 1) |
      ((cornerBits & 4) << 1) |
      ((values[index + 1] ?? NaN) >= threshold ? 2 : 0) |
      ((values[index + width + 1] ?? NaN) >= threshold ? 4 : 0);
    if (cornerBits !== 0 && cornerBits !== 15) {
      for (const {fromSide, toSide} of SIDE_PAIRS[cornerBits] ?? []) {
        const fromEdge = 2 * index + (edgeOffsets[fromSide] ?? 0);
        nextEdgeByEdge.set(fromEdge, 2 * index + (edgeOffsets[toSide] ?? 0));
      }
    }
  }
  return nextEdgeByEdge;
}

/** Beside an unknown value or the border, the contour crosses the middle of the edge. */
function locateCrossing({values, width}: PaddedGrid, threshold: number, edge: number): Point {
  const index = edge >> 1;
  const isVertical = edge % 2 === 1;
  const startValue = values[index] ?? NaN;
  const endValue = values[index + (isVertical ? width : 1)] ?? NaN;
  const ratio = (threshold - startValue) / (endValue - startValue);
  const fraction = Number.isNaN(ratio) ? 0.5 : ratio;
  const column = (index % width) - 1;
  const row = Math.floor(index / width) - 1;
  return isVertical ? [column, row + fraction] : [column + fraction, row];
}

function traceRings(grid: PaddedGrid, threshold: number): Point[][] {
  const nextEdgeByEdge = linkCrossedEdges(grid, threshold);
  const rings: Point[][] = [];
  for (const firstEdge of nextEdgeByEdge.keys()) {
    const ring: Point[] = [];
    let edge = firstEdge;
    do {
      ring.push(locateCrossing(grid, threshold, edge));
      const nextEdge = nextEdgeByEdge.get(edge) ?? firstEdge;
      nextEdgeByEdge.delete(edge);
      edge = nextEdge;
    } while (edge !== firstEdge);
    rings.push(ring);
  }
  return rings;
}

/** Positive for an outline and negative for a hole. */
export function computeRingArea(ring: readonly Point[]): number {
  return ring.reduce((area, point, index) => {
    const next = ring[(index + 1) % ring.length] ?? point;
    return area + (point[0] * next[1] - next[0] * point[1]) / 2;
  }, 0);
}

/** Chaikin's corner cutting, which needs far fewer vertices on a dense ring than `smoothRing`. */
function cutCorners(ring: readonly Point[]): Point[] {
  const cutRing: Point[] = [];
  ring.forEach((point, index) => {
    const next = ring[(index + 1) % ring.length] ?? point;
    const stepX = (next[0] - point[0]) / 4;
    const stepY = (next[1] - point[1]) / 4;
    cutRing.push([point[0] + stepX, point[1] + stepY], [next[0] - stepX, next[1] - stepY]);
  });
  return cutRing.length < MIN_SMOOTH_VERTEX_COUNT ? cutCorners(cutRing) : cutRing;
}

/** The smoothed areas where `grid` is at least `threshold`, from the smallest to the largest. */
export function traceAreas(grid: PaddedGrid, threshold: number): Area[] {
  const rings = traceRings(grid, threshold).map(ring => ({ring, size: computeRingArea(ring)}));
  const areas = rings
    .filter(({size}) => size >= MIN_RING_AREA)
    .sort((first, second) => first.size - second.size)
    .map(({ring}): Area => ({outline: ring, holes: []}));
  for (const {ring} of rings.filter(({size}) => size <= -MIN_RING_AREA)) {
    const [vertex] = ring;
    areas
      .find(({outline}) => vertex && computeSignedDistance(outline, vertex) > 0)
      ?.holes.push(ring);
  }
  return areas.map(({outline, holes}) => ({
    outline: cutCorners(outline),
    holes: holes.map(cutCorners),
  }));
}
