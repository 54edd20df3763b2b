import type {FlightSummary} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {formatFlightNumber, getArrivalAirport} from 'utils/flights/flightSummary';
import {formatAirportTime, formatCalendarDate, getAirportDate, HOUR_MS} from 'utils/time';

export function getShareExpiryMs(flight: FlightSummary): number {
  return Date.parse(flight.arrivalAt) + RULES.shareHoursAfterArrival * HOUR_MS;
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
