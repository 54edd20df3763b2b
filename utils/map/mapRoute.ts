// The parts of the map that stay the same while the user scrubs.
import type {Airport, FlightDetail, FlightSummary, Forecast, Segment} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import type {Point} from 'utils/geometry/outline';
import {computeCourseDeg, convertToPosition, type RouteFrame} from 'utils/geometry/routeFrame';
import {DEGREES_PER_RADIAN} from 'utils/geometry/sphere';
import {getMapVersion} from 'utils/map/mapWeather';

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
  const computeDirectionY = (alongKm: number): number =>
    Math.sin(getAngleDeg(alongKm) / DEGREES_PER_RADIAN);
  return [
    {code: origin.iata, point: [0, 0], isLabelAbove: computeDirectionY(0) > MIN_STEEP_SINE},
    {
      code: destination.iata,
      point: [frame.lengthKm, 0],
      isLabelAbove: computeDirectionY(frame.lengthKm) < -MIN_STEEP_SINE,
    },
  ];
}

/** The direction of travel at `alongKm`, clockwise from the right of a map that has north up. */
export function computeScreenAngleDeg(frame: RouteFrame, alongKm: number): number {
  return computeCourseDeg(frame, convertToPosition(frame, {alongKm, crossKm: 0})) - 90;
}

/** Linear between the screen angles at the airports. The true angle jumps near a pole. */
export function interpolateScreenAngleDeg(frame: RouteFrame, alongKm: number): number {
  const startDeg = computeScreenAngleDeg(frame, 0);
  const turnDeg = ((computeScreenAngleDeg(frame, frame.lengthKm) - startDeg + 540) % 360) - 180;
  return startDeg + (turnDeg * alongKm) / frame.lengthKm;
}
