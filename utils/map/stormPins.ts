import type {StormProximity, Units} from 'types/generated/api';
import {computeDistance, type Point} from 'utils/geometry/outline';
import {convertToTrackPoint, type RouteFrame} from 'utils/geometry/routeFrame';
import {describeStormPosition} from 'utils/storms/stormText';

/** From a storm's nearest edge, so that the pin covers neither the route nor a small cell. */
const PIN_OFFSET_POINTS = 30;
const MIN_PIN_SEPARATION_POINTS = 44;
export const MAX_PIN_COUNT = 16;

export interface StormPin {
  stormIndex: number;
  point: Point;
  label: string;
}

/** Pins in route order. Where they would overlap, the storm that passes closest gets one. */
export function layOutStormPins(
  frame: RouteFrame,
  storms: StormProximity[],
  pointsPerKm: number,
  units: Units,
): StormPin[] {
  const pins: StormPin[] = [];
  const closestFirst = [...storms.entries()].sort(
    ([, first], [, second]) => first.minDistanceKm - second.minDistanceKm,
  );
  for (const [stormIndex, storm] of closestFirst) {
    const {alongKm, crossKm} = convertToTrackPoint(frame, storm);
    const offsetKm = ((storm.routeSide === 'left' ? -1 : 1) * PIN_OFFSET_POINTS) / pointsPerKm;
    const point: Point = [alongKm, crossKm + offsetKm];
    const minSeparationKm = MIN_PIN_SEPARATION_POINTS / pointsPerKm;
    if (pins.every(pin => computeDistance(pin.point, point) >= minSeparationKm)) {
      const label = `Storm ${stormIndex + 1}, ${describeStormPosition(storm, units)}`;
      pins.push({stormIndex, point, label});
    }
  }
  return pins.slice(0, MAX_PIN_COUNT).sort((first, second) => first.stormIndex - second.stormIndex);
}
