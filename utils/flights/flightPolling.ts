import type {FlightSummary} from 'types/generated/api';
import {HOUR_MS} from 'utils/time';

const POLL_BEFORE_DEPARTURE_HOURS = 4;
const POLL_AFTER_ARRIVAL_HOURS = 1;

function isForecastPending(
  {forecastState, forecastAvailableAt}: FlightSummary,
  nowMs: number,
): boolean {
  if (forecastState === 'notOpen') {
    return nowMs >= Date.parse(forecastAvailableAt);
  }
  return forecastState === 'building' || forecastState === 'unavailable';
}

/** True while the status or the forecast is about to change. The belt follows the arrival. */
export function shouldPollFlight(flight: FlightSummary, nowMs: number): boolean {
  const startMs = Date.parse(flight.departureAt) - POLL_BEFORE_DEPARTURE_HOURS * HOUR_MS;
  const endMs = Date.parse(flight.arrivalAt) + POLL_AFTER_ARRIVAL_HOURS * HOUR_MS;
  if (flight.status === 'cancelled' || nowMs >= endMs) {
    return false;
  }
  return nowMs >= startMs || isForecastPending(flight, nowMs);
}
