// What a screen reader says for a flight card or a search result.
import type {FlightSummary, LegOption} from 'types/generated/api';
import {type CardForecast, getCardForecast} from 'utils/flights/flightCardForecast';
import {formatDepartureDay, getPhaseDetail} from 'utils/flights/flightCardStatus';
import {getStatusChip} from 'utils/flights/flightPhase';
import {formatFlightNumber, getArrivalAirport} from 'utils/flights/flightSummary';
import {formatAirportTime} from 'utils/time';
import {formatCount} from 'utils/units';

export const SAMPLE_DATA_TEXT = 'Sample data';
export const SAVED_FOR_OFFLINE_TEXT = 'Saved for offline';

export function formatOperator({operatedBy}: Pick<FlightSummary, 'operatedBy'>): string | null {
  return operatedBy ? `Operated by ${operatedBy}` : null;
}

/** Joins the clauses that are present, and spells out the units that a screen reader would not. */
function buildSentence(clauses: (string | null | undefined | false)[]): string {
  return `${clauses.filter(Boolean).join(', ')}.`
    .replace(/(\d+) h\b/g, (_, hours: string) => formatCount(Number(hours), 'hour'))
    .replace(/(\d+) min\b/g, (_, minutes: string) => formatCount(Number(minutes), 'minute'));
}

function describeStorms(stormCount: number | null): string {
  if (stormCount === null) {
    return 'storms unknown';
  }
  return stormCount === 0 ? 'no storms nearby' : `${formatCount(stormCount, 'storm')} nearby`;
}

function listForecastClauses(forecast: CardForecast): string[] {
  if (forecast.kind !== 'rated') {
    return [forecast.text];
  }
  const {overall, durationText, stormCount, notes} = forecast;
  const ratingText = overall === 'smooth' ? 'smooth' : `${overall} bumps`;
  return [`${ratingText} ${durationText}`, describeStorms(stormCount), ...notes];
}

export function describeFlightCard(flight: FlightSummary, nowMs: number, isSaved: boolean): string {
  const {origin, departureAt} = flight;
  const name = formatFlightNumber(flight) ?? 'Flight';
  const detail = getPhaseDetail(flight, nowMs);
  const forecast = getCardForecast(flight, nowMs);
  return buildSentence([
    `${name} from ${origin.city} to ${getArrivalAirport(flight).city}`,
    `${formatDepartureDay(flight, nowMs)} at ${formatAirportTime(departureAt, origin.timeZone)}`,
    formatOperator(flight),
    getStatusChip(flight, nowMs).label,
    detail?.text,
    detail?.highlight?.label,
    ...(forecast ? listForecastClauses(forecast) : []),
    forecast?.kind === 'rated' && forecast.isSampleData && SAMPLE_DATA_TEXT,
    isSaved && SAVED_FOR_OFFLINE_TEXT,
  ]);
}

export function describeLegOption(leg: LegOption): string {
  const {origin, destination} = leg;
  return buildSentence([
    `${leg.airlineCode} ${leg.number} from ${origin.city} to ${destination.city}`,
    `departs ${formatAirportTime(leg.schedDep, origin.timeZone)}`,
    `arrives ${formatAirportTime(leg.schedArr, destination.timeZone)}`,
    formatOperator(leg),
  ]);
}
