// The wording of a flight card's status, for each phase of the trip.
import type {FlightSummary} from 'types/generated/api';
import {type FlightPhase, getFlightPhase, type StatusChip} from 'utils/flights/flightPhase';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import {
  countMinutesBetween,
  formatAirportTime,
  formatDuration,
  formatRelativeDate,
  getAirportDate,
} from 'utils/time';

const COUNTDOWN_MINUTES = 12 * 60;
const EN_ROUTE_PHASES: FlightPhase[] = ['departureUnconfirmed', 'departed', 'airborne', 'diverted'];

export interface PhaseDetail {
  text: string;
  /** The emphasized value: a gate or a belt. */
  highlight?: StatusChip;
}

/** The day of departure, relative to today at the origin, so the phone's zone cannot move it. */
export function formatDepartureDay({departureAt, origin}: FlightSummary, nowMs: number): string {
  return formatRelativeDate(
    getAirportDate(departureAt, origin.timeZone),
    getAirportDate(nowMs, origin.timeZone),
  );
}

/** "Sat, Jul 24", or "Today, in 3 h 59 min" close to the departure. */
export function formatDepartureCountdown(flight: FlightSummary, nowMs: number): string {
  const day = formatDepartureDay(flight, nowMs);
  const minutes = Math.ceil(countMinutesBetween(nowMs, flight.departureAt));
  const isAtGate = flight.status === 'scheduled' || flight.status === 'boarding';
  const hasCountdown = isAtGate && minutes > 0 && minutes <= COUNTDOWN_MINUTES;
  return hasCountdown ? `${day}, in ${formatDuration(minutes)}` : day;
}

/** The elapsed fraction of the block time, from 0 to 1, of a flight that is en route or landed. */
export function computeFlightProgress(flight: FlightSummary, nowMs: number): number | undefined {
  if (flight.status === 'landed') {
    return 1;
  }
  if (!EN_ROUTE_PHASES.includes(getFlightPhase(flight, nowMs))) {
    return undefined;
  }
  const elapsedMinutes = Math.max(0, countMinutesBetween(flight.departureAt, nowMs));
  return elapsedMinutes / (elapsedMinutes + countMinutesBetween(nowMs, flight.arrivalAt));
}

function getGateDetail({termDep, gateDep, isGateDepChanged}: FlightSummary): PhaseDetail {
  if (!gateDep) {
    return {text: termDep ? `Terminal ${termDep}, no gate yet` : 'No gate yet'};
  }
  return {
    text: termDep ? `Terminal ${termDep}` : 'Departs from',
    highlight: isGateDepChanged
      ? {label: `New gate ${gateDep}`, tone: 'moderate'}
      : {label: `Gate ${gateDep}`, tone: 'primary'},
  };
}

function getDiversionDetail({divertedTo, destination}: FlightSummary): PhaseDetail {
  return {
    text: divertedTo
      ? `Landing in ${divertedTo.city} instead of ${destination.iata}`
      : 'The new airport isn’t known yet',
  };
}

function getLandingDetail(flight: FlightSummary): PhaseDetail {
  const text = `Welcome to ${getArrivalAirport(flight).city}`;
  return flight.baggageBelt
    ? {text, highlight: {label: `Belt ${flight.baggageBelt}`, tone: 'primary'}}
    : {text};
}

export function getPhaseDetail(flight: FlightSummary, nowMs: number): PhaseDetail | null {
  const remainingTime = formatDuration(Math.ceil(countMinutesBetween(nowMs, flight.arrivalAt)));
  switch (getFlightPhase(flight, nowMs)) {
    case 'upcoming':
      return null;
    case 'departingSoon':
    case 'boarding':
      return flight.hasLiveStatus ? getGateDetail(flight) : null;
    case 'departureUnconfirmed':
      return {text: `Scheduled to arrive in ${remainingTime}`};
    case 'departed':
    case 'airborne':
      return {text: `Lands in about ${remainingTime}`};
    case 'diverted':
      return getDiversionDetail(flight);
    case 'arrivalUnconfirmed': {
      const {city, timeZone} = getArrivalAirport(flight);
      return {text: `Expected in ${city} at ${formatAirportTime(flight.arrivalAt, timeZone)}`};
    }
    case 'landed':
      return getLandingDetail(flight);
    case 'cancelled':
      return {text: 'Your airline can help with another flight'};
  }
}
