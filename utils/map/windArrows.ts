import type {MapFrame, MapGrid} from 'types/generated/api';
import {type Point, translatePoint} from 'utils/geometry/outline';

const MIN_ARROW_WIND_MS = 2;
const LONGEST_ARROW_WIND_MS = 60;
// Shares of the distance between two arrows.
const MIN_LENGTH_SHARE = 0.16;
const MAX_LENGTH_SHARE = 0.52;
const HEAD_LENGTH_SHARE = 0.075;
const HEAD_HALF_WIDTH_SHARE = 0.06;

/** One line from the tail to the tip, and out to each barb and back. */
function buildArrow(center: Point, windMs: Point, spacingKm: number): Point[] {
  const speedMs = Math.hypot(...windMs);
  const forward: Point = [(windMs[0] / speedMs) * spacingKm, (windMs[1] / speedMs) * spacingKm];
  const sideways: Point = [-forward[1], forward[0]];
  const strength = Math.min(speedMs / LONGEST_ARROW_WIND_MS, 1);
  const lengthShare = MIN_LENGTH_SHARE + strength * (MAX_LENGTH_SHARE - MIN_LENGTH_SHARE);
  const tip = translatePoint(center, forward, lengthShare / 2);
  const headBase = translatePoint(tip, forward, -HEAD_LENGTH_SHARE);
  return [
    translatePoint(tip, forward, -lengthShare),
    tip,
    translatePoint(headBase, sideways, HEAD_HALF_WIDTH_SHARE),
    tip,
    translatePoint(headBase, sideways, -HEAD_HALF_WIDTH_SHARE),
    tip,
  ];
}

/** Arrows that point downwind and grow with the speed. Calm and unknown points have none. */
export function buildWindArrows(grid: MapGrid, frame: MapFrame): Point[][] {
  const {columnCount, rowCount, spacingKm} = grid;
  return frame.alongWindMs.flatMap((alongMs, index) => {
    const windMs: Point = [alongMs ?? NaN, frame.crossWindMs[index] ?? NaN];
    const center: Point = [
      frame.centerAlongKm + ((index % columnCount) - (columnCount - 1) / 2) * spacingKm,
      (Math.floor(index / columnCount) - (rowCount - 1) / 2) * spacingKm,
    ];
    return Math.hypot(...windMs) >= MIN_ARROW_WIND_MS
      ? [buildArrow(center, windMs, spacingKm)]
      : [];
  });
}
