// A great circle on a spherical Earth, as a coordinate frame whose equator is the route.
import type {Position} from 'types/generated/api';
import type {Point} from 'utils/geometry/outline';
import type {LonLat} from 'utils/geometry/polyline';
import {DEGREES_PER_RADIAN} from 'utils/geometry/sphere';

const EARTH_RADIUS_KM = 6371;

type Vector = readonly [x: number, y: number, z: number];

export interface RouteFrame {
  lengthKm: number;
  /** Earth-centered unit vectors: the origin, the initial direction and the pole on its right. */
  axes: readonly [start: Vector, forward: Vector, right: Vector];
}

export interface TrackPoint {
  /** From the origin toward the destination. */
  alongKm: number;
  /** Positive on the right of the direction of travel. */
  crossKm: number;
}

function computeDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

function computeCrossProduct([ax, ay, az]: Vector, [bx, by, bz]: Vector): Vector {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

function createUnitVector(latRad: number, lonRad: number): Vector {
  const cosLat = Math.cos(latRad);
  return [cosLat * Math.cos(lonRad), cosLat * Math.sin(lonRad), Math.sin(latRad)];
}

function convertToVector({lat, lon}: Position): Vector {
  return createUnitVector(lat / DEGREES_PER_RADIAN, lon / DEGREES_PER_RADIAN);
}

/** `origin` and `destination` must be distinct and not antipodal. */
export function createRouteFrame(origin: Position, destination: Position): RouteFrame {
  const start = convertToVector(origin);
  const end = convertToVector(destination);
  const [x, y, z] = computeCrossProduct(end, start);
  const sine = Math.hypot(x, y, z);
  const right: Vector = [x / sine, y / sine, z / sine];
  return {
    lengthKm: Math.atan2(sine, computeDotProduct(start, end)) * EARTH_RADIUS_KM,
    axes: [start, computeCrossProduct(start, right), right],
  };
}

export function convertToTrackPoint({axes}: RouteFrame, position: Position): TrackPoint {
  const vector = convertToVector(position);
  const start = computeDotProduct(vector, axes[0]);
  const forward = computeDotProduct(vector, axes[1]);
  const right = computeDotProduct(vector, axes[2]);
  return {
    alongKm: Math.atan2(forward, start) * EARTH_RADIUS_KM,
    crossKm: Math.atan2(right, Math.hypot(start, forward)) * EARTH_RADIUS_KM,
  };
}

/** The inverse of `convertToTrackPoint`. The longitude is between -180 and 180. */
export function convertToPosition({axes}: RouteFrame, {alongKm, crossKm}: TrackPoint): Position {
  const [start, forward, right] = axes;
  const weights = createUnitVector(crossKm / EARTH_RADIUS_KM, alongKm / EARTH_RADIUS_KM);
  const x = computeDotProduct(weights, [start[0], forward[0], right[0]]);
  const y = computeDotProduct(weights, [start[1], forward[1], right[1]]);
  const z = computeDotProduct(weights, [start[2], forward[2], right[2]]);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) * DEGREES_PER_RADIAN,
    lon: Math.atan2(y, x) * DEGREES_PER_RADIAN,
  };
}

/** `convertToPosition` for tuples. `point` is the along-track and cross-track kilometers. */
export function convertToLonLat(frame: RouteFrame, point: Point): LonLat {
  const {lon, lat} = convertToPosition(frame, {alongKm: point[0], crossKm: point[1]});
  return [lon, lat];
}

/** The direction of the route at or abeam `position`, from 0 to 360 clockwise from true north. */
export function computeCourseDeg({axes}: RouteFrame, {lat, lon}: Position): number {
  const eastward = computeDotProduct(convertToVector({lat: 0, lon: lon + 90}), axes[2]);
  const northward = computeDotProduct(convertToVector({lat: lat + 90, lon}), axes[2]);
  const rightPoleBearingDeg = Math.atan2(eastward, northward) * DEGREES_PER_RADIAN;
  return (rightPoleBearingDeg + 270) % 360;
}
