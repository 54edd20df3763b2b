// The status and position of the aircraft on the leg before the user's flight.
import type {FlightSummary, InboundLeg} from 'types/generated/api';
import type {TitledText} from 'types/text';
import type {StatusChip} from 'utils/flights/flightPhase';
import {convertToTrackPoint, createRouteFrame} from 'utils/geometry/routeFrame';
import {describeTimeShift, formatTimeBeside} from 'utils/status/statusText';
import {countMinutesBetween, formatDuration} from 'utils/time';

const MAX_POSITION_AGE_MINUTES = 10;
const REPLACEMENT_TEXT = 'Airlines usually update the time or assign another aircraft.';

export interface InboundPosition {
  /** The flown fraction of the route, from 0 to 1. */
  fraction: number;
  /** Where an airborne position comes from. */
  note?: string;
}

/** True while the inbound leg matters. The server stops following it at the departure. */
export function isAwaitingDeparture({status, arrivalAt}: FlightSummary, nowMs: number): boolean {
  return (status === 'scheduled' || status === 'boarding') && nowMs < Date.parse(arrivalAt);
}

function describeTiming(inbound: InboundLeg, flight: FlightSummary, nowMs: number): string {
  const time = formatTimeBeside(inbound.arrivalAt, nowMs, flight.origin.timeZone);
  const isPast = nowMs >= Date.parse(inbound.arrivalAt);
  if (isPast && inbound.status !== 'landed') {
    return `It was due in ${flight.origin.city} at ${time}.`;
  }
  const prefix = `${isPast ? 'Arrived' : 'Due'} ${time}`;
  const groundMinutes = countMinutesBetween(inbound.arrivalAt, flight.departureAt);
  return groundMinutes >= 1
    ? `${prefix}, ${formatDuration(groundMinutes)} before you leave.`
    : `${prefix}, too late for your current departure time. ${REPLACEMENT_TEXT}`;
}

export function describeInboundLeg(
  inbound: InboundLeg,
  flight: FlightSummary,
  nowMs: number,
): TitledText {
  const {status, origin} = inbound;
  if (status === 'cancelled' || status === 'diverted') {
    const outcome = status === 'cancelled' ? 'canceled' : 'diverted';
    return {title: `Its previous flight was ${outcome}`, text: REPLACEMENT_TEXT};
  }
  const text = describeTiming(inbound, flight, nowMs);
  if (status === 'landed') {
    return {title: `Your plane is in ${flight.origin.city}`, text};
  }
  if (nowMs >= Date.parse(inbound.arrivalAt)) {
    return {title: 'No landing reported yet', text};
  }
  const verb = {
    scheduled: 'Coming from',
    boarding: 'Boarding in',
    departed: 'Leaving',
    airborne: 'On its way from',
  }[status];
  return {title: `${verb} ${origin.city}`, text};
}

/** Null when the leg keeps its schedule or will not arrive. */
export function describeInboundShift({status, schedArr, arrivalAt}: InboundLeg): StatusChip | null {
  return status === 'cancelled' || status === 'diverted'
    ? null
    : describeTimeShift(schedArr, arrivalAt);
}

function clampFraction(fraction: number): number {
  return Math.min(Math.max(fraction, 0), 1);
}

function locateAirborneAircraft(
  inbound: InboundLeg,
  flight: FlightSummary,
  nowMs: number,
): InboundPosition {
  const {position, departureAt, arrivalAt} = inbound;
  if (position && countMinutesBetween(flight.lastRefreshedAt, nowMs) <= MAX_POSITION_AGE_MINUTES) {
    const frame = createRouteFrame(inbound.origin, flight.origin);
    const fraction = convertToTrackPoint(frame, position).alongKm / frame.lengthKm;
    return {
      fraction: clampFraction(fraction),
      note: 'Reported position, shown on the direct route',
    };
  }
  const elapsedMinutes = Math.max(0, countMinutesBetween(departureAt, nowMs));
  const fraction = elapsedMinutes / (elapsedMinutes + countMinutesBetween(nowMs, arrivalAt));
  return {fraction, note: 'Estimated position, based on the flight’s times'};
}

/** Null when nothing says where the aircraft is. */
export function locateInboundAircraft(
  inbound: InboundLeg,
  flight: FlightSummary,
  nowMs: number,
): InboundPosition | null {
  const {status} = inbound;
  if (status === 'landed') {
    return {fraction: 1};
  }
  if (status === 'cancelled' || status === 'diverted' || nowMs >= Date.parse(inbound.arrivalAt)) {
    return null;
  }
  return status === 'airborne' ? locateAirborneAircraft(inbound, flight, nowMs) : {fraction: 0};
}
