// The layout of the range rings, in points from the closest pass. The aircraft faces up.
import type {StormProximity} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {computeSignedDistance, type Point, translatePoint} from 'utils/geometry/outline';
import type {RouteFrame} from 'utils/geometry/routeFrame';
import {
  computeDisplayOutline,
  computeEdgeDirection,
  computeMotionAngleDeg,
} from 'utils/storms/stormGeometry';
import {isOnRoute} from 'utils/storms/stormText';

export const STORM_ICON_RADIUS = 15;

const RING_DISTANCES_KM = [
  RULES.stormRoutingRadiusKm,
  RULES.stormReportRadiusKm / 2,
  RULES.stormReportRadiusKm,
];

/** Beyond this distance, one more ring makes room for the body of the cell. */
const FAR_STORM_DISTANCE_KM = 60;
const FAR_RING_DISTANCE_KM = 150;
const APPROACH_DISTANCE_KM = 75;
const ICON_GRID_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];
const ICON_CLEARANCE = 26;

export interface RingLayout {
  rings: {distanceKm: number; radius: number}[];
  outline: Point[];
  nearestEdge: Point;
  iconCenter: Point;
  /** Clockwise from up; null for a stationary storm. */
  motionAngleDeg: number | null;
  /** Short of a storm on the route, which a real flight goes around; otherwise at the center. */
  aircraftY: number;
  /** The airports' positions on the vertical route line. They may lie outside the rings. */
  originY: number;
  destinationY: number;
}

function sampleVisibleRange(values: number[], radius: number): number[] {
  const min = Math.max(-radius, Math.min(...values));
  const max = Math.min(radius, Math.max(...values));
  return ICON_GRID_FRACTIONS.map(fraction => min + (max - min) * fraction);
}

/** The grid point deepest inside `outline` that is clear of the aircraft and the outer ring. */
function findIconCenter(outline: Point[], radius: number): Point | undefined {
  const [columns = [], rows = []] = ([0, 1] as const).map(axis =>
    sampleVisibleRange(
      outline.map(point => point[axis]),
      radius,
    ),
  );
  let center: Point | undefined;
  let maxDepth = 0;
  for (const point of columns.flatMap(x => rows.map((y): Point => [x, y]))) {
    const range = Math.hypot(...point);
    const clearance = Math.min(range, radius - range) - ICON_CLEARANCE;
    const depth =
      clearance > maxDepth ? Math.min(clearance, computeSignedDistance(outline, point)) : 0;
    if (depth > maxDepth) {
      center = point;
      maxDepth = depth;
    }
  }
  return center;
}

export function computeRingLayout(
  frame: RouteFrame,
  storm: StormProximity,
  radius: number,
): RingLayout {
  const isFar = storm.minDistanceKm > FAR_STORM_DISTANCE_KM;
  const distancesKm = isFar ? [...RING_DISTANCES_KM, FAR_RING_DISTANCE_KM] : RING_DISTANCES_KM;
  const pointsPerKm = radius / Math.max(...distancesKm);
  const projectPoint = ([aheadKm, rightKm]: Point): Point => [
    rightKm * pointsPerKm,
    -aheadKm * pointsPerKm,
  ];
  const outline = computeDisplayOutline(frame, storm).map(projectPoint);
  const outwardPerKm = projectPoint(computeEdgeDirection(frame, storm));
  const nearestEdge = translatePoint([0, 0], outwardPerKm, storm.minDistanceKm);
  const originY = storm.alongTrackKm * pointsPerKm;
  return {
    rings: distancesKm.map(distanceKm => ({distanceKm, radius: distanceKm * pointsPerKm})),
    outline,
    nearestEdge,
    iconCenter:
      findIconCenter(outline, radius) ??
      translatePoint(nearestEdge, outwardPerKm, STORM_ICON_RADIUS / pointsPerKm),
    motionAngleDeg: computeMotionAngleDeg(frame, storm),
    aircraftY: isOnRoute(storm) ? Math.min(originY, APPROACH_DISTANCE_KM * pointsPerKm) : 0,
    originY,
    destinationY: (storm.alongTrackKm - frame.lengthKm) * pointsPerKm,
  };
}
