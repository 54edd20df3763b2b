// The layout of the cross-track chart, in points from the top left of its plot. The flight runs
// from left to right, so the aircraft's right side is the lower half.
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import type {StormProximity} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {computeDistance, type Point, translatePoint} from 'utils/geometry/outline';
import type {RouteFrame} from 'utils/geometry/routeFrame';
import {computeDisplayOutline, computeEdgeDirection} from 'utils/storms/stormGeometry';
import {
  groupStorms,
  type IndexedStorm,
  indexStorms,
  type StormGroup,
} from 'utils/storms/stormGroups';

export const POINTS_PER_KM = 0.6;
export const PIN_RADIUS = 9;

const SYMBOL_RADIUS = 17;
const CROWDED_SYMBOL_RADIUS = 4;
const TARGET_RADIUS = MIN_TOUCH_SIZE / 2;

export const ROUTE_Y = RULES.stormReportRadiusKm * POINTS_PER_KM + SYMBOL_RADIUS + TARGET_RADIUS;
export const PLOT_HEIGHT = 2 * ROUTE_Y;

export interface ChartCell {
  storm: IndexedStorm;
  /** The aircraft at the closest pass. */
  routePoint: Point;
  nearestEdge: Point;
  /** The center of a symbol of `radius` that touches `nearestEdge`. */
  center: Point;
  radius: number;
  /** True when the full-size symbol would overlap another. The cell is then a dot with no pin. */
  isCrowded: boolean;
  outline?: Point[];
}

/** A full-height touch target over crowded cells. */
export interface ZoomArea {
  left: number;
  right: number;
  first: IndexedStorm;
  stormCount: number;
}

export interface ChartLayout {
  cells: ChartCell[];
  zoomAreas: ZoomArea[];
  /** The airports' positions, which lie outside the plot in most close-ups. */
  originX: number;
  destinationX: number;
}

function createCell(
  frame: RouteFrame,
  storm: IndexedStorm,
  routeX: number,
  radius: number,
): ChartCell {
  const routePoint: Point = [routeX, ROUTE_Y];
  const direction = computeEdgeDirection(frame, storm);
  const nearestEdge = translatePoint(routePoint, direction, storm.minDistanceKm * POINTS_PER_KM);
  const center = translatePoint(nearestEdge, direction, radius);
  return {storm, routePoint, nearestEdge, center, radius, isCrowded: false};
}

/** Areas never overlap. The last one includes a remainder that is narrower than a touch target. */
function findZoomAreas(cells: ChartCell[], width: number): ZoomArea[] {
  const areas: ZoomArea[] = [];
  const crowdedCells = cells.filter(cell => cell.isCrowded);
  for (const {center, storm} of crowdedCells.sort(
    (first, second) => first.center[0] - second.center[0],
  )) {
    const area = areas.at(-1);
    if (area && center[0] <= area.right) {
      area.stormCount += 1;
    } else {
      const left = Math.max(area?.right ?? 0, center[0] - TARGET_RADIUS);
      const right = left + 2 * MIN_TOUCH_SIZE > width ? width : left + MIN_TOUCH_SIZE;
      areas.push({left, right, first: storm, stormCount: 1});
    }
  }
  return areas;
}

/** The whole route. Its length is compressed, but each storm's distance from it is to scale. */
export function computeOverviewLayout(
  frame: RouteFrame,
  proximities: StormProximity[],
  width: number,
): ChartLayout {
  const storms = indexStorms(proximities);
  // A storm beyond an airport needs space past that end of the route line.
  const centerOffsets = storms.map(storm => createCell(frame, storm, 0, SYMBOL_RADIUS).center[0]);
  const originX = TARGET_RADIUS - Math.min(0, ...centerOffsets);
  const destinationX = width - TARGET_RADIUS - Math.max(0, ...centerOffsets);
  const fullSizeCells = storms.map(storm => {
    const routeX = originX + (storm.alongTrackKm / frame.lengthKm) * (destinationX - originX);
    return createCell(frame, storm, routeX, SYMBOL_RADIUS);
  });
  const cells = fullSizeCells.map(cell => {
    const isCrowded = fullSizeCells.some(
      other => other !== cell && computeDistance(other.center, cell.center) < 2 * SYMBOL_RADIUS,
    );
    return isCrowded
      ? {...createCell(frame, cell.storm, cell.routePoint[0], CROWDED_SYMBOL_RADIUS), isCrowded}
      : cell;
  });
  return {cells, zoomAreas: findZoomAreas(cells, width), originX, destinationX};
}

/** The horizontal distance from the origin airport to the pin of `storm` in a close-up. */
function computePinOffset(frame: RouteFrame, storm: IndexedStorm): number {
  return createCell(frame, storm, storm.alongTrackKm * POINTS_PER_KM, PIN_RADIUS).center[0];
}

/** Splits `storms` into groups that each fit one close-up. */
export function groupStormsForCloseUps(
  frame: RouteFrame,
  storms: StormProximity[],
  width: number,
): StormGroup[] {
  return groupStorms(
    storms,
    (first, storm) =>
      computePinOffset(frame, storm) - computePinOffset(frame, first) <= width - MIN_TOUCH_SIZE,
  );
}

/** The part of the route around `group`, with real outlines, at one scale on both axes. */
export function computeCloseUpLayout(
  frame: RouteFrame,
  group: StormGroup,
  width: number,
): ChartLayout {
  const offsets = group.storms.map(storm => computePinOffset(frame, storm));
  const originX = (width - Math.min(...offsets) - Math.max(...offsets)) / 2;
  const cells = group.storms.map(storm => {
    const cell = createCell(frame, storm, originX + storm.alongTrackKm * POINTS_PER_KM, PIN_RADIUS);
    const outline = computeDisplayOutline(frame, storm).map(point =>
      translatePoint(cell.routePoint, point, POINTS_PER_KM),
    );
    return {...cell, outline};
  });
  return {cells, zoomAreas: [], originX, destinationX: originX + frame.lengthKm * POINTS_PER_KM};
}
