import {INTENSITY_LABELS} from 'content/intensityText';
import type {FlightSummary, Intensity, Units} from 'types/generated/api';
import type {LabeledValue} from 'types/text';
import {formatFlightNumber, getArrivalAirport} from 'utils/flights/flightSummary';
import {hasReturnedToOrigin, type LogbookTotals} from 'utils/logbook/logbookEntries';
import {joinWithDots} from 'utils/text';
import {formatCalendarDate, formatDuration} from 'utils/time';
import {DISTANCE_UNITS, formatCount, formatDistance, formatInteger} from 'utils/units';

/** "New York to London", to the actual arrival airport. */
export function formatFlownRoute(flight: FlightSummary): string {
  return hasReturnedToOrigin(flight)
    ? `Returned to ${flight.origin.city}`
    : `${flight.origin.city} to ${getArrivalAirport(flight).city}`;
}

/** "BA 178 · Jun 2". */
export function formatNumberAndDate(flight: FlightSummary): string {
  return joinWithDots(formatFlightNumber(flight), formatCalendarDate(flight.date, 'MMM d'));
}

/** "5,540 km · 6 h 50 min", and a second line for a diversion. */
export function formatFlightFacts(flight: FlightSummary, units: Units): string[] {
  // The distance of a flight that turned back is 0, which is not what it flew.
  const distance = flight.distanceKm > 0 && formatDistance(flight.distanceKm, units);
  const length = joinWithDots(distance, formatDuration(flight.blockMinutes));
  const diversion = `Diverted on the way to ${flight.destination.city}`;
  return flight.divertedTo ? [length, diversion] : [length];
}

export function formatSpokenRating(rating: Intensity | null): string {
  return rating ? `${INTENSITY_LABELS[rating]} forecast` : 'No forecast';
}

/** "3 flights · 12,400 km". */
export function formatYearTotals({flightCount, distance}: LogbookTotals, units: Units): string {
  return joinWithDots(
    formatCount(flightCount, 'flight'),
    `${formatInteger(distance)} ${DISTANCE_UNITS[units]}`,
  );
}

function formatCountTotal(count: number, singularNoun: string): LabeledValue {
  return {value: formatInteger(count), label: count === 1 ? singularNoun : `${singularNoun}s`};
}

export function formatTotals(totals: LogbookTotals, units: Units): LabeledValue[] {
  const {flightCount, distance, blockMinutes} = totals;
  return [
    formatCountTotal(flightCount, 'flight'),
    {value: formatInteger(distance), label: DISTANCE_UNITS[units]},
    blockMinutes < 60
      ? formatCountTotal(blockMinutes, 'minute')
      : formatCountTotal(Math.round(blockMinutes / 60), 'hour'),
  ];
}
