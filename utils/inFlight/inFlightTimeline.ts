// Where a flight is on its forecast, from the device's clock alone, so it works in airplane mode.
import type {FlightStatus, FlightSummary} from 'types/generated/api';
import {isPastFlight} from 'utils/flights/flightSummary';
import {HOUR_MS, MINUTE_MS} from 'utils/time';

/** A flight can leave a little early, so the view opens this long before the departure time. */
const EARLY_DEPARTURE_MINUTES = 15;
/** A delay after the phone went offline can keep a flight going this long past its estimate. */
const MAX_OVERRUN_HOURS = 6;
const MAX_GROUND_DELAY_HOURS = 3;
const UNDERWAY_STATUSES: FlightStatus[] = ['departed', 'airborne', 'diverted'];

/** A takeoff time that the user set. It never leaves the device. */
export interface LocalTakeoff {
  atMs: number;
  /** It was set after the server reported a takeoff, and so corrects that report. */
  overridesReport: boolean;
}

export interface Takeoff {
  atMs: number;
  source: 'estimate' | 'report' | 'user';
}

export interface TimelinePosition {
  phase: 'beforeStart' | 'enRoute' | 'afterEnd';
  /** Whole minutes after takeoff, within the forecast. */
  elapsedMinutes: number;
}

export function getEarliestTakeoffMs({schedDep, departureAt}: FlightSummary): number {
  const departureMs = Math.min(Date.parse(schedDep), Date.parse(departureAt));
  return departureMs - EARLY_DEPARTURE_MINUTES * MINUTE_MS;
}

/** A report replaces an earlier `localTakeoff`, as does a schedule that moved past it. */
export function resolveTakeoff(flight: FlightSummary, localTakeoff?: LocalTakeoff): Takeoff {
  const isSuperseded = flight.isTakeoffReported && !localTakeoff?.overridesReport;
  if (localTakeoff && !isSuperseded && localTakeoff.atMs >= getEarliestTakeoffMs(flight)) {
    return {atMs: localTakeoff.atMs, source: 'user'};
  }
  const source = flight.isTakeoffReported ? 'report' : 'estimate';
  return {atMs: Date.parse(flight.takeoffAt), source};
}

export function hasInFlightView(flight: FlightSummary, takeoff: Takeoff, nowMs: number): boolean {
  if (flight.status === 'cancelled' || isPastFlight(flight, nowMs)) {
    return false;
  }
  const startMs = Date.parse(flight.departureAt) - EARLY_DEPARTURE_MINUTES * MINUTE_MS;
  const endMs = takeoff.atMs + flight.blockMinutes * MINUTE_MS + MAX_OVERRUN_HOURS * HOUR_MS;
  const isUnderway = takeoff.source !== 'estimate' || UNDERWAY_STATUSES.includes(flight.status);
  return (isUnderway || nowMs >= startMs) && nowMs < endMs;
}

/** True while the plane may still be on the ground. A later takeoff is set by an adjustment. */
export function canMarkTakeoff(takeoff: Takeoff, nowMs: number): boolean {
  return takeoff.source === 'estimate' && nowMs < takeoff.atMs + MAX_GROUND_DELAY_HOURS * HOUR_MS;
}

export function locateOnTimeline(
  takeoff: Takeoff,
  airborneMinutes: number,
  nowMs: number,
): TimelinePosition {
  const elapsedMinutes = Math.floor((nowMs - takeoff.atMs) / MINUTE_MS);
  if (elapsedMinutes >= airborneMinutes) {
    return {phase: 'afterEnd', elapsedMinutes: airborneMinutes};
  }
  if (elapsedMinutes < 0 && takeoff.source === 'estimate') {
    return {phase: 'beforeStart', elapsedMinutes: 0};
  }
  return {phase: 'enRoute', elapsedMinutes: Math.max(0, elapsedMinutes)};
}
