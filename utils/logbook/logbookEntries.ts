import type {FlightSummary, Units} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import {convertDistance} from 'utils/units';

export interface LogbookTotals {
  flightCount: number;
  /** In the user's units. */
  distance: number;
  blockMinutes: number;
}

/** The shape of a `SectionList` section. */
export interface LogbookYear {
  key: string;
  data: FlightSummary[];
}

export function hasReturnedToOrigin(flight: FlightSummary): boolean {
  return getArrivalAirport(flight).icao === flight.origin.icao;
}

/** The flights that belong in the logbook at `nowMs`, latest departure first. */
export function selectFlownFlights(flights: FlightSummary[], nowMs: number): FlightSummary[] {
  return flights
    .filter(({logbookFrom}) => logbookFrom !== null && Date.parse(logbookFrom) <= nowMs)
    .map(flight => ({flight, departureMs: Date.parse(flight.departureAt)}))
    .sort((first, second) => second.departureMs - first.departureMs)
    .map(({flight}) => flight);
}

/** Each distance is rounded first, so that a total equals the sum of the distances shown. */
export function computeTotals(flights: readonly FlightSummary[], units: Units): LogbookTotals {
  const totals = {flightCount: flights.length, distance: 0, blockMinutes: 0};
  for (const flight of flights) {
    totals.distance += Math.round(convertDistance(flight.distanceKm, units));
    totals.blockMinutes += flight.blockMinutes;
  }
  return totals;
}

/** Groups by the year of the origin's calendar date, which needs no time zone. Latest first. */
export function groupFlightsByYear(flights: FlightSummary[]): LogbookYear[] {
  const sectionByYear = new Map<string, LogbookYear>();
  for (const flight of flights) {
    const year = flight.date.slice(0, 4);
    const section = sectionByYear.get(year) ?? {key: year, data: []};
    section.data.push(flight);
    sectionByYear.set(year, section);
  }
  return [...sectionByYear.values()].sort(
    (first, second) => Number(second.key) - Number(first.key),
  );
}
