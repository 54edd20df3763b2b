// The sentences of the Status tab.
import type {FlightSummary} from 'types/generated/api';
import type {TitledText} from 'types/text';
import {getPhaseDetail} from 'utils/flights/flightCardStatus';
import {type FlightPhase, getFlightPhase, type StatusChip} from 'utils/flights/flightPhase';
import {isArrivalAirportUnknown} from 'utils/flights/flightSummary';
import {joinWithDots} from 'utils/text';
import {
  countDaysBetween,
  countMinutesBetween,
  formatAirportTime,
  formatAirportWeekdayTime,
  formatDeviceTime,
  formatDuration,
  getAirportDate,
  type Instant,
} from 'utils/time';

const MAX_DURATION_MINUTES = 24 * 60;
const OVERDUE_STATUS_MINUTES = 15;
const RARELY_POLLED_PHASES: FlightPhase[] = ['upcoming', 'landed', 'cancelled'];

/** "15 min later" or "5 min earlier". Null when the times differ by under half a minute. */
export function describeTimeShift(oldTime: Instant, newTime: Instant): StatusChip | null {
  const minutes = Math.round(countMinutesBetween(oldTime, newTime));
  if (minutes === 0) {
    return null;
  }
  return minutes > 0
    ? {label: `${formatDuration(minutes)} later`, tone: 'moderate'}
    : {label: `${formatDuration(-minutes)} earlier`, tone: 'smooth'};
}

/** The airport time of `instant`, with its weekday when `reference` is on another date. */
export function formatTimeBeside(instant: Instant, reference: Instant, timeZone: string): string {
  return getAirportDate(instant, timeZone) === getAirportDate(reference, timeZone)
    ? formatAirportTime(instant, timeZone)
    : formatAirportWeekdayTime(instant, timeZone);
}

function describeCountdown({departureAt, origin}: FlightSummary, nowMs: number): string {
  const minutes = Math.ceil(countMinutesBetween(nowMs, departureAt));
  if (minutes <= 0) {
    return 'Due to depart now';
  }
  if (minutes < MAX_DURATION_MINUTES) {
    return `Departs in ${formatDuration(minutes)}`;
  }
  const dayCount = countDaysBetween(
    getAirportDate(nowMs, origin.timeZone),
    getAirportDate(departureAt, origin.timeZone),
  );
  return dayCount > 1 ? `Departs in ${dayCount} days` : 'Departs tomorrow';
}

/** The time to the departure or the landing, or how the flight ended. */
export function describeProgress(flight: FlightSummary, nowMs: number): string {
  const phase = getFlightPhase(flight, nowMs);
  if (phase === 'departingSoon' || phase === 'boarding') {
    return describeCountdown(flight, nowMs);
  }
  if (isArrivalAirportUnknown(flight)) {
    return 'Landing time not known yet';
  }
  // `describeDiversion` names the new airport, so this line keeps the time remaining.
  const status = phase === 'diverted' ? 'airborne' : flight.status;
  return getPhaseDetail({...flight, status}, nowMs)?.text ?? describeCountdown(flight, nowMs);
}

/** Null unless the flight was diverted. Sources report no reason, so none is given. */
export function describeDiversion(flight: FlightSummary): TitledText | null {
  const {divertedTo, destination, status} = flight;
  if (isArrivalAirportUnknown(flight)) {
    return {
      title: 'Diverted to another airport',
      text: 'The new airport isn’t known yet. Your crew will explain what happens next.',
    };
  }
  if (!divertedTo) {
    return null;
  }
  const airports = `at ${divertedTo.iata} instead of ${destination.iata}`;
  return {
    title: `Diverted to ${divertedTo.city}`,
    text:
      status === 'landed'
        ? `This flight landed ${airports}. Your airline can help with the rest of the trip.`
        : `This flight is landing ${airports}. Your crew will explain what happens next.`,
  };
}

/** The time of the last status reply. The tone is `moderate` when a newer reply is overdue. */
export function describeStatusAge(flight: FlightSummary, nowMs: number): StatusChip {
  const ageMinutes = countMinutesBetween(flight.lastRefreshedAt, nowMs);
  const isOverdue =
    ageMinutes >= OVERDUE_STATUS_MINUTES &&
    !RARELY_POLLED_PHASES.includes(getFlightPhase(flight, nowMs));
  return {
    label: joinWithDots(
      `Status last updated ${formatDeviceTime(flight.lastRefreshedAt, nowMs)}`,
      isOverdue && ageMinutes < MAX_DURATION_MINUTES && `${formatDuration(ageMinutes)} ago`,
    ),
    tone: isOverdue ? 'moderate' : 'neutral',
  };
}
