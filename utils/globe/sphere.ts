import {geoDistance, geoRotation} from 'd3-geo';
import type {Airport} from 'types/generated/api';
import type {LonLat} from 'utils/geometry/polyline';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function getAirportPosition({lon, lat}: Airport): LonLat {
  return [lon, lat];
}

/** The angle between two positions, as seen from the center of the Earth. */
export function computeAngleDeg(first: LonLat, second: LonLat): number {
  return geoDistance(first, second) * DEGREES_PER_RADIAN;
}

/** The direction of the great circle at `start`, clockwise from north. */
export function computeBearingDeg(start: LonLat, end: LonLat): number {
  const [lon, lat] = geoRotation([-start[0], -start[1]])(end);
  const east = Math.cos(lat / DEGREES_PER_RADIAN) * Math.sin(lon / DEGREES_PER_RADIAN);
  const north = Math.sin(lat / DEGREES_PER_RADIAN);
  return Math.atan2(east, north) * DEGREES_PER_RADIAN;
}

export function movePosition(start: LonLat, bearingDeg: number, angleDeg: number): LonLat {
  return geoRotation([-start[0], -start[1], bearingDeg]).invert([0, angleDeg]);
}
