import type {Tone} from 'theme/colors';
import type {FlightSummary} from 'types/generated/api';
import {countMinutesBetween, formatDuration} from 'utils/time';

const DEPARTING_SOON_MINUTES = 180;
const MIN_SHOWN_DELAY_MINUTES = 5;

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
  cancelled: {label: 'Cancelled', tone: 'moderate'},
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

function getPunctualityChip({schedDep, estDep}: FlightSummary): StatusChip {
  if (estDep === null) {
    return {label: 'Scheduled', tone: 'neutral'};
  }
  const delayMinutes = countMinutesBetween(schedDep, estDep);
  return delayMinutes >= MIN_SHOWN_DELAY_MINUTES
    ? {label: `Delayed ${formatDuration(delayMinutes)}`, tone: 'moderate'}
    : {label: 'On time', tone: 'smooth'};
}

export function getStatusChip(flight: FlightSummary, nowMs: number): StatusChip {
  const phase = getFlightPhase(flight, nowMs);
  if (!flight.hasLiveStatus && phase !== 'arrivalUnconfirmed' && phase !== 'landed') {
    return {label: 'No live status', tone: 'neutral'};
  }
  const isBeforeBoarding = phase === 'upcoming' || phase === 'departingSoon';
  return isBeforeBoarding ? getPunctualityChip(flight) : CHIP_BY_PHASE[phase];
}
