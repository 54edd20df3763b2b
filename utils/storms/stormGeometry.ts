// A storm in the aircraft's frame at the closest pass: kilometers, x ahead and y to the right.
import type {Position, StormProximity} from 'types/generated/api';
import {computeDistance, type Point, smoothRing, translatePoint} from 'utils/geometry/outline';
import {computeCourseDeg, convertToTrackPoint, type RouteFrame} from 'utils/geometry/routeFrame';

const CORNER_RADIUS_KM = 24;

/** Below this distance, the rounding of `lat` and `lon` hides the direction of the edge. */
const MIN_DIRECTION_DISTANCE_KM = 0.1;

function convertToAircraftFrame(
  frame: RouteFrame,
  storm: StormProximity,
  position: Position,
): Point {
  const {alongKm, crossKm} = convertToTrackPoint(frame, position);
  return [alongKm - storm.alongTrackKm, crossKm];
}

/** The unit vector toward the nearest edge. It points ahead when the route enters the cell. */
export function computeEdgeDirection(frame: RouteFrame, storm: StormProximity): Point {
  const [x, y] = convertToAircraftFrame(frame, storm, storm);
  const distanceKm = Math.hypot(x, y);
  return distanceKm < MIN_DIRECTION_DISTANCE_KM ? [1, 0] : [x / distanceKm, y / distanceKm];
}

/** The storm's direction of travel, clockwise from the course; null when it is stationary. */
export function computeMotionAngleDeg(frame: RouteFrame, storm: StormProximity): number | null {
  return storm.motion.relativeToRoute === 'stationary'
    ? null
    : (storm.motion.bearingDeg - computeCourseDeg(frame, storm) + 360) % 360;
}

/**
 * The outline with rounded corners. The nearest point of a cell is usually a corner, which rounding
 * pulls back, so the result is translated until that corner is at `minDistanceKm` again.
 */
export function computeDisplayOutline(frame: RouteFrame, storm: StormProximity): Point[] {
  const ring = smoothRing(
    storm.outline.map(([lon = 0, lat = 0]) => convertToAircraftFrame(frame, storm, {lat, lon})),
    CORNER_RADIUS_KM,
  );
  const edge = convertToAircraftFrame(frame, storm, storm);
  const projectOnEdge = ([x, y]: Point): number => x * edge[0] + y * edge[1];
  const [roundedEdge] = ring
    .filter(point => computeDistance(point, edge) <= CORNER_RADIUS_KM)
    .sort((first, second) =>
      storm.minDistanceKm < MIN_DIRECTION_DISTANCE_KM
        ? computeDistance(first, edge) - computeDistance(second, edge)
        : projectOnEdge(first) - projectOnEdge(second),
    );
  const offset = translatePoint(edge, roundedEdge ?? edge, -1);
  return ring.map(point => translatePoint(point, offset));
}
