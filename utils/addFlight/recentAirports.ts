import type {Airport, FlightSummary} from 'types/generated/api';

const MAX_RECENT_AIRPORT_COUNT = 6;

/** The distinct airports of `flights`, starting where the latest flight ends. */
export function listRecentAirports(flights: FlightSummary[]): Airport[] {
  const airports = [...flights]
    .sort((first, second) => Date.parse(second.departureAt) - Date.parse(first.departureAt))
    .flatMap(flight => [flight.destination, flight.origin]);
  const airportByIcao = new Map(airports.map(airport => [airport.icao, airport]));
  return [...airportByIcao.values()].slice(0, MAX_RECENT_AIRPORT_COUNT);
}
