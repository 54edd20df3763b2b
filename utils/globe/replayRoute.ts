import type {FlightSummary} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import type {LonLat} from 'utils/geometry/polyline';
import {
  computeAngleDeg,
  computeBearingDeg,
  getAirportPosition,
  movePosition,
} from 'utils/geometry/sphere';
import {hasReturnedToOrigin} from 'utils/logbook/logbookEntries';

const SEGMENT_COUNT = 96;
const RETURN_LOOP_LENGTH_DEG = 3;
const RETURN_LOOP_SWEEP_DEG = 70;

export interface ReplayRoute {
  /** From takeoff to landing, at equal intervals of time. */
  positions: LonLat[];
  midpoint: LonLat;
  /** The direction of travel at `midpoint`. */
  bearingDeg: number;
  /** The angle from the origin to the farthest position. */
  spanDeg: number;
}

/** The direct route to the actual arrival airport, or a loop for a flight that turned back. */
export function buildReplayRoute(flight: FlightSummary): ReplayRoute {
  const isLoop = hasReturnedToOrigin(flight);
  const origin = getAirportPosition(flight.origin);
  const target = getAirportPosition(isLoop ? flight.destination : getArrivalAirport(flight));
  const initialBearingDeg = computeBearingDeg(origin, target);
  const spanDeg = isLoop ? RETURN_LOOP_LENGTH_DEG : computeAngleDeg(origin, target);

  function getPosition(fraction: number): LonLat {
    if (!isLoop) {
      return movePosition(origin, initialBearingDeg, spanDeg * fraction);
    }
    const bearingDeg = initialBearingDeg + (fraction - 0.5) * RETURN_LOOP_SWEEP_DEG;
    return movePosition(origin, bearingDeg, spanDeg * Math.sin(Math.PI * fraction));
  }

  const midpoint = movePosition(origin, initialBearingDeg, spanDeg / 2);
  return {
    positions: Array.from({length: SEGMENT_COUNT + 1}, (_, index) =>
      getPosition(index / SEGMENT_COUNT),
    ),
    midpoint,
    bearingDeg: computeBearingDeg(midpoint, origin) + 180,
    spanDeg,
  };
}
