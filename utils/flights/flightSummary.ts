import type {Airport, FlightDetail, FlightSummary} from 'types/generated/api';

/** "UA 523", or null for a flight entered without a number. */
export function formatFlightNumber(
  flight: Pick<FlightSummary, 'airlineCode' | 'number'>,
): string | null {
  return flight.airlineCode && flight.number ? `${flight.airlineCode} ${flight.number}` : null;
}

export function getArrivalAirport(flight: FlightSummary): Airport {
  return flight.divertedTo ?? flight.destination;
}

/** "San Francisco to New York". */
export function formatRouteCities(flight: FlightSummary): string {
  return `${flight.origin.city} to ${getArrivalAirport(flight).city}`;
}

/** "SFO to JFK". */
export function formatRouteCodes(flight: FlightSummary): string {
  return `${flight.origin.iata} to ${getArrivalAirport(flight).iata}`;
}

/** True while the flight belongs on the Flights list. */
export function isFlightListed(flight: FlightSummary, nowMs: number): boolean {
  return nowMs < Date.parse(flight.listedUntil);
}

export function isPastFlight(flight: FlightSummary, nowMs: number): boolean {
  return flight.status === 'landed' || !isFlightListed(flight, nowMs);
}

/** True between the report of a diversion and the report of its airport. */
export function isArrivalAirportUnknown({status, divertedTo}: FlightSummary): boolean {
  return status === 'diverted' && divertedTo === null;
}

export function isSameLeg(first: FlightSummary, second: FlightSummary): boolean {
  return (
    first.airlineCode === second.airlineCode &&
    first.number === second.number &&
    first.date === second.date &&
    first.originIcao === second.originIcao &&
    first.destIcao === second.destIcao
  );
}

/** A detail with no data beyond `flight`. The server recomputes the rest for an upcoming flight. */
export function buildDetailFromSummary(flight: FlightSummary): FlightDetail {
  return {
    flight,
    forecast: null,
    aircraft: null,
    aircraftAgeYears: null,
    arrivalWeather: null,
    notifications: [],
    pro: null,
  };
}
