import {geoRotation} from 'd3-geo';
import type {Airport} from 'types/generated/api';
import type {LonLat} from 'utils/geometry/polyline';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function getAirportPosition({lon, lat}: Airport): LonLat {
  return [lon, lat];
}

/** The central angle. Unlike d3's `geoDistance`, it allocates nothing, which matters in loops. */
export function computeAngleDeg(first: LonLat, second: LonLat): number {
  const lonDeltaRad = (second[0] - first[0]) / DEGREES_PER_RADIAN;
  const firstLatRad = first[1] / DEGREES_PER_RADIAN;
  const secondLatRad = second[1] / DEGREES_PER_RADIAN;
  const haversine =
    Math.sin((secondLatRad - firstLatRad) / 2) ** 2 +
    Math.cos(firstLatRad) * Math.cos(secondLatRad) * Math.sin(lonDeltaRad / 2) ** 2;
  return 2 * Math.asin(Math.min(1, Math.sqrt(haversine))) * DEGREES_PER_RADIAN;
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
