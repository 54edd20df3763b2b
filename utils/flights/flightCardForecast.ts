// The wording of a flight card's forecast, for each state of the forecast.
import type {FlightSummary, ForecastOverview, Intensity} from 'types/generated/api';
import {type FlightPhase, getFlightPhase} from 'utils/flights/flightPhase';
import {getMissingForecastReason} from 'utils/forecast/missingForecast';
import {
  countDaysBetween,
  formatAirportWeekdayTime,
  formatCalendarDate,
  formatDuration,
  getAirportDate,
} from 'utils/time';

// Further ahead, a weekday alone is ambiguous.
const MAX_WEEKDAY_ONLY_DAYS = 6;
const PHASES_WITHOUT_FORECAST: FlightPhase[] = ['arrivalUnconfirmed', 'landed', 'cancelled'];

export interface RatedCardForecast extends Omit<ForecastOverview, 'overallMinutes'> {
  kind: 'rated';
  overall: Intensity;
  durationText: string;
  /** Caveats that qualify the rating. */
  notes: string[];
}

export interface UnratedCardForecast {
  kind: 'notOpen' | 'notDownloaded' | 'building' | 'unavailable';
  text: string;
}

export type CardForecast = RatedCardForecast | UnratedCardForecast;

function formatOpeningTime({forecastAvailableAt, origin}: FlightSummary, nowMs: number): string {
  const date = getAirportDate(forecastAvailableAt, origin.timeZone);
  return countDaysBetween(getAirportDate(nowMs, origin.timeZone), date) > MAX_WEEKDAY_ONLY_DAYS
    ? formatCalendarDate(date)
    : formatAirportWeekdayTime(forecastAvailableAt, origin.timeZone);
}

function getUnratedForecast(flight: FlightSummary, nowMs: number): UnratedCardForecast {
  switch (getMissingForecastReason(flight, nowMs)) {
    case 'notOpen':
      return {kind: 'notOpen', text: `Forecast available from ${formatOpeningTime(flight, nowMs)}`};
    case 'notDownloaded':
      return {kind: 'notDownloaded', text: 'The forecast isn’t on this phone yet'};
    case 'building':
      return {kind: 'building', text: 'Building your forecast'};
    default:
      return {kind: 'unavailable', text: 'No forecast for this route yet'};
  }
}

/** Null when the flight is over or cancelled. */
export function getCardForecast(flight: FlightSummary, nowMs: number): CardForecast | null {
  if (PHASES_WITHOUT_FORECAST.includes(getFlightPhase(flight, nowMs))) {
    return null;
  }
  if (!flight.forecastOverview?.overall) {
    return getUnratedForecast(flight, nowMs);
  }
  const {overall, overallMinutes, bands, stormCount, isSampleData} = flight.forecastOverview;
  const isPartial = bands.some(band => band.intensity === null);
  const durationText =
    overall === 'smooth' && !isPartial
      ? 'from takeoff to landing'
      : `for about ${formatDuration(overallMinutes)}`;
  const notes = [
    isPartial && 'Part of the route has no forecast',
    flight.forecastState === 'outdated' && 'From an earlier weather update',
  ].filter(note => note !== false);
  return {kind: 'rated', overall, bands, stormCount, isSampleData, durationText, notes};
}
