import type {Point} from 'utils/geometry/outline';
import {DEGREES_PER_RADIAN} from 'utils/geometry/sphere';

const SAMPLE_SPACING = 2;

/** Points of the graph of `getY`, from `startX` to `endX` inclusive. */
export function sampleCurve(startX: number, endX: number, getY: (x: number) => number): Point[] {
  const intervalCount = Math.ceil((endX - startX) / SAMPLE_SPACING);
  return Array.from({length: intervalCount + 1}, (_, index) => {
    const x = startX + ((endX - startX) * index) / intervalCount;
    return [x, getY(x)];
  });
}

/** A Gaussian that is 1 at `center` and 1/e at a distance of `width`. */
export function computeGaussian(x: number, center: number, width: number): number {
  return Math.exp(-(((x - center) / width) ** 2));
}

/** The direction of the curve at its last point, clockwise from the positive x axis. */
export function getEndAngleDeg(points: readonly Point[]): number {
  const [start, end] = points.slice(-2);
  if (!start || !end) {
    throw new Error(`points must hold at least 2 points, got ${points.length}`);
  }
  return Math.atan2(end[1] - start[1], end[0] - start[0]) * DEGREES_PER_RADIAN;
}
