import type {FlightSummary} from 'types/generated/api';
import {formatFlightNumber, getArrivalAirport} from 'utils/flights';
import {formatAirportTime, formatCalendarDate, getAirportDate, HOUR_MS} from 'utils/time';

export const SHARE_HOURS_AFTER_ARRIVAL = 24;

export function getShareExpiryMs(flight: FlightSummary): number {
  return Date.parse(flight.arrivalAt) + SHARE_HOURS_AFTER_ARRIVAL * HOUR_MS;
}

/** "Expires Jul 16, 9:05 PM New York time". */
export function formatShareExpiry(flight: FlightSummary): string {
  const {city, timeZone} = getArrivalAirport(flight);
  const expiryMs = getShareExpiryMs(flight);
  const date = formatCalendarDate(getAirportDate(expiryMs, timeZone), 'MMM d');
  return `Expires ${date}, ${formatAirportTime(expiryMs, timeZone)} ${city} time`;
}

export function formatShareMessage(flight: FlightSummary): string {
  const flightNumber = formatFlightNumber(flight);
  const name = flightNumber ? `flight ${flightNumber}` : 'flight';
  return `Follow my ${name} to ${getArrivalAirport(flight).city}:`;
}
