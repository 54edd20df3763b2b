// The parts of the map that stay the same while the user scrubs.
import type {
  Airport,
  FlightDetail,
  FlightSummary,
  Forecast,
  Segment,
  StormProximity,
  Units,
} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import {computeDistance, type Point} from 'utils/geometry/outline';
import {
  computeCourseDeg,
  convertToPosition,
  convertToTrackPoint,
  type RouteFrame,
} from 'utils/geometry/routeFrame';
import {DEGREES_PER_RADIAN} from 'utils/globe/sphere';
import {getMapVersion} from 'utils/map/mapWeather';
import {describeStormPosition} from 'utils/storms/stormText';

/** From a storm's nearest edge, so that the pin covers neither the route nor a small cell. */
const PIN_OFFSET_POINTS = 30;
const MIN_PIN_SEPARATION_POINTS = 44;
export const MAX_PIN_COUNT = 16;
const MIN_STEEP_SINE = 0.4;

export interface MapRoute {
  /** Changes whenever the geometry does. */
  id: string;
  frame: RouteFrame;
  origin: Airport;
  destination: Airport;
  /** The parts of the route that no segment covers have no forecast. */
  segments: Segment[];
}

interface AirportPoint {
  code: string;
  point: Point;
  isLabelAbove: boolean;
}

export interface StormPin {
  stormIndex: number;
  point: Point;
  label: string;
}

/** The forecast of a flight that has a map, or else null. */
export function getMappableForecast({
  flight,
  forecast,
}: Pick<FlightDetail, 'flight' | 'forecast'>): Forecast | null {
  const isOpen = flight.forecastState === 'ready' || flight.forecastState === 'outdated';
  return isOpen && forecast?.overall ? forecast : null;
}

export function buildMapRoute(
  frame: RouteFrame,
  flight: FlightSummary,
  forecast: Forecast,
): MapRoute {
  // After a diversion, the forecast ends at the planned destination until it is rebuilt.
  const endsAsPlanned = forecast.destination.lat === flight.destination.lat;
  return {
    id: getMapVersion(forecast),
    frame,
    origin: flight.origin,
    destination: endsAsPlanned ? flight.destination : getArrivalAirport(flight),
    segments: forecast.segments,
  };
}

/** `getAngleDeg` gives the route's direction on the screen, so that no label covers the route. */
export function listAirportPoints(
  {origin, destination, frame}: MapRoute,
  getAngleDeg = (alongKm: number): number => computeScreenAngleDeg(frame, alongKm),
): AirportPoint[] {
  const getDescent = (alongKm: number): number =>
    Math.sin(getAngleDeg(alongKm) / DEGREES_PER_RADIAN);
  return [
    {code: origin.iata, point: [0, 0], isLabelAbove: getDescent(0) > MIN_STEEP_SINE},
    {
      code: destination.iata,
      point: [frame.lengthKm, 0],
      isLabelAbove: getDescent(frame.lengthKm) < -MIN_STEEP_SINE,
    },
  ];
}

/** The direction of travel at `alongKm`, clockwise from the right of a map that has north up. */
export function computeScreenAngleDeg(frame: RouteFrame, alongKm: number): number {
  return computeCourseDeg(frame, convertToPosition(frame, {alongKm, crossKm: 0})) - 90;
}

/** Like `computeScreenAngleDeg` at both airports, but even in between, so no pole spins the map. */
export function computeSteadyAngleDeg(frame: RouteFrame, alongKm: number): number {
  const startDeg = computeScreenAngleDeg(frame, 0);
  const turnDeg = ((computeScreenAngleDeg(frame, frame.lengthKm) - startDeg + 540) % 360) - 180;
  return startDeg + (turnDeg * alongKm) / frame.lengthKm;
}

/** Pins in route order. Where they would crowd, the storm that passes closest gets one. */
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
