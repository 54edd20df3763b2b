import type {FlightSummary} from 'types/generated/api';
import {HOUR_MS} from 'utils/time';

const POLL_BEFORE_DEPARTURE_HOURS = 4;
const POLL_AFTER_ARRIVAL_HOURS = 1;

/** True while `flight` is near or under way. The time after the arrival is for the belt. */
export function shouldPollFlight(flight: FlightSummary, nowMs: number): boolean {
  return (
    flight.status !== 'cancelled' &&
    nowMs >= Date.parse(flight.departureAt) - POLL_BEFORE_DEPARTURE_HOURS * HOUR_MS &&
    nowMs < Date.parse(flight.arrivalAt) + POLL_AFTER_ARRIVAL_HOURS * HOUR_MS
  );
}
