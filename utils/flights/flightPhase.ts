import type {Tone} from 'theme/colors';
import type {FlightSummary} from 'types/generated/api';
import {countMinutesBetween, formatDuration} from 'utils/time';

const DEPARTING_SOON_MINUTES = 180;
const MIN_SHOWN_DELAY_MINUTES = 5;
// Further from the departure, an estimate only repeats the timetable.
const LIVE_ESTIMATE_MINUTES = 24 * 60;

/**
 * What a screen shows for a flight. The clock never implies a departure or a landing: when either
 * time passes without a report, as in airplane mode or for a manual flight, it is unconfirmed.
 */
export type FlightPhase =
  | 'upcoming'
  | 'departingSoon'
  | 'boarding'
  | 'departureUnconfirmed'
  | 'departed'
  | 'airborne'
  | 'diverted'
  | 'arrivalUnconfirmed'
  | 'landed'
  | 'cancelled';

export interface StatusChip {
  label: string;
  tone: Tone;
}

const CHIP_BY_PHASE: Record<Exclude<FlightPhase, 'upcoming' | 'departingSoon'>, StatusChip> = {
  boarding: {label: 'Boarding', tone: 'primary'},
  departureUnconfirmed: {label: 'Awaiting update', tone: 'neutral'},
  departed: {label: 'Departed', tone: 'primary'},
  airborne: {label: 'In the air', tone: 'primary'},
  diverted: {label: 'Diverted', tone: 'moderate'},
  arrivalUnconfirmed: {label: 'Arrival not confirmed yet', tone: 'neutral'},
  landed: {label: 'Landed', tone: 'smooth'},
  cancelled: {label: 'Canceled', tone: 'moderate'},
};

export function getFlightPhase(flight: FlightSummary, nowMs: number): FlightPhase {
  const {status} = flight;
  if (status === 'cancelled' || status === 'landed') {
    return status;
  }
  if (nowMs >= Date.parse(flight.arrivalAt)) {
    return 'arrivalUnconfirmed';
  }
  if (status === 'departed' || status === 'airborne' || status === 'diverted') {
    return status;
  }
  if (nowMs >= Date.parse(flight.takeoffAt)) {
    return 'departureUnconfirmed';
  }
  if (status === 'boarding') {
    return status;
  }
  const isSoon = countMinutesBetween(nowMs, flight.departureAt) <= DEPARTING_SOON_MINUTES;
  return isSoon ? 'departingSoon' : 'upcoming';
}

function getPunctualityChip({schedDep, estDep}: FlightSummary, nowMs: number): StatusChip {
  const delayMinutes = countMinutesBetween(schedDep, estDep ?? schedDep);
  if (delayMinutes >= MIN_SHOWN_DELAY_MINUTES) {
    return {label: `Delayed ${formatDuration(delayMinutes)}`, tone: 'moderate'};
  }
  const hasLiveEstimate =
    estDep !== null && countMinutesBetween(nowMs, estDep) <= LIVE_ESTIMATE_MINUTES;
  return hasLiveEstimate
    ? {label: 'On time', tone: 'smooth'}
    : {label: 'Scheduled', tone: 'neutral'};
}

export function getStatusChip(flight: FlightSummary, nowMs: number): StatusChip {
  const phase = getFlightPhase(flight, nowMs);
  if (!flight.hasLiveStatus && phase !== 'arrivalUnconfirmed' && phase !== 'landed') {
    return {label: 'No live status', tone: 'neutral'};
  }
  const isBeforeBoarding = phase === 'upcoming' || phase === 'departingSoon';
  return isBeforeBoarding ? getPunctualityChip(flight, nowMs) : CHIP_BY_PHASE[phase];
}
