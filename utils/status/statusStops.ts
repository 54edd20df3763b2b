// What the Status tab shows for the departure and the arrival.
import type {Airport, FlightSummary} from 'types/generated/api';
import {type FlightPhase, getFlightPhase, type StatusChip} from 'utils/flights/flightPhase';
import {getArrivalAirport, isArrivalAirportUnknown} from 'utils/flights/flightSummary';
import {describeTimeShift, formatTimeBeside} from 'utils/status/statusText';
import {formatAirportTime, formatCalendarDate, getAirportDate} from 'utils/time';

/** In other phases, an estimate that repeats the timetable is no evidence of punctuality. */
const TRACKED_PHASES: FlightPhase[] = [
  'departingSoon',
  'boarding',
  'departed',
  'airborne',
  'landed',
];

export interface StopTile {
  label: string;
  /** Null when it is not known. */
  value: string | null;
  isChanged?: boolean;
}

interface StopTime {
  time: string;
  /** Whether `time` is scheduled, estimated or actual. */
  timeKind: string;
  scheduledTime?: string;
  punctuality?: StatusChip;
}

export interface StatusStop extends StopTime {
  heading: string;
  date?: string;
  tiles: StopTile[];
}

interface StopRecord {
  airport: Airport;
  verb: string;
  at: string;
  scheduledAt: string;
  hasEstimate: boolean;
  isActual: boolean;
  isDiverted?: boolean;
  tiles: StopTile[];
}

function describeStopTime(flight: FlightSummary, stop: StopRecord, nowMs: number): StopTime {
  const {at, scheduledAt, airport, isActual} = stop;
  const time = formatAirportTime(at, airport.timeZone);
  const timeKind = isActual ? 'Actual' : 'Estimated';
  if (at === flight.markedLandedAt) {
    return {time, timeKind: 'Marked by you'};
  }
  if (stop.isDiverted) {
    return {time, timeKind};
  }
  const shift = describeTimeShift(scheduledAt, at);
  if (shift) {
    const scheduledTime = formatTimeBeside(scheduledAt, at, airport.timeZone);
    return {time, timeKind, scheduledTime, punctuality: shift};
  }
  const isTracked = TRACKED_PHASES.includes(getFlightPhase(flight, nowMs));
  const hasCurrentEstimate = stop.hasEstimate && isTracked && nowMs < Date.parse(at);
  return isActual || hasCurrentEstimate
    ? {time, timeKind, punctuality: {label: 'On time', tone: 'smooth'}}
    : {time, timeKind: 'Scheduled'};
}

function areBothStopsToday(flight: FlightSummary, nowMs: number): boolean {
  const today = getAirportDate(nowMs, flight.origin.timeZone);
  return (
    getAirportDate(flight.departureAt, flight.origin.timeZone) === today &&
    getAirportDate(flight.arrivalAt, getArrivalAirport(flight).timeZone) === today
  );
}

function createDateTile(at: string, timeZone: string): StopTile {
  const date = getAirportDate(at, timeZone);
  return {label: formatCalendarDate(date, 'EEE'), value: formatCalendarDate(date, 'MMM d')};
}

function describeStop(flight: FlightSummary, stop: StopRecord, nowMs: number): StatusStop {
  const {city, timeZone} = stop.airport;
  if (flight.status === 'cancelled') {
    return {
      heading: city,
      time: formatAirportTime(stop.scheduledAt, timeZone),
      timeKind: 'Was scheduled',
      tiles: [createDateTile(stop.scheduledAt, timeZone)],
    };
  }
  const description = {heading: `${stop.verb} ${city}`, ...describeStopTime(flight, stop, nowMs)};
  if (!flight.hasLiveStatus) {
    return {...description, tiles: [createDateTile(stop.at, timeZone)]};
  }
  const date = formatCalendarDate(getAirportDate(stop.at, timeZone));
  return {
    ...description,
    date: areBothStopsToday(flight, nowMs) ? undefined : date,
    tiles: stop.tiles,
  };
}

export function describeDepartureStop(flight: FlightSummary, nowMs: number): StatusStop {
  const isAtGate = flight.status === 'scheduled' || flight.status === 'boarding';
  const isChanged = flight.isGateDepChanged && isAtGate;
  const stop: StopRecord = {
    airport: flight.origin,
    verb: isAtGate ? 'Departs' : 'Departed',
    at: flight.departureAt,
    scheduledAt: flight.schedDep,
    hasEstimate: flight.estDep !== null,
    isActual: flight.actDep !== null,
    tiles: [
      {label: 'Terminal', value: flight.termDep},
      {label: isChanged ? 'New gate' : 'Gate', value: flight.gateDep, isChanged},
    ],
  };
  return describeStop(flight, stop, nowMs);
}

export function describeArrivalStop(flight: FlightSummary, nowMs: number): StatusStop {
  if (isArrivalAirportUnknown(flight)) {
    return {heading: 'Arrival', time: 'Not known yet', timeKind: 'Awaiting update', tiles: []};
  }
  const hasLanded = flight.status === 'landed';
  const stop: StopRecord = {
    airport: getArrivalAirport(flight),
    verb: hasLanded && nowMs >= Date.parse(flight.arrivalAt) ? 'Arrived' : 'Arrives',
    at: flight.arrivalAt,
    scheduledAt: flight.schedArr,
    hasEstimate: flight.estArr !== null,
    isActual: flight.actArr !== null && !flight.markedLandedAt,
    isDiverted: flight.divertedTo !== null,
    tiles: [
      {label: 'Terminal', value: flight.termArr},
      {label: 'Gate', value: flight.gateArr},
      ...(hasLanded || flight.baggageBelt ? [{label: 'Belt', value: flight.baggageBelt}] : []),
    ],
  };
  return describeStop(flight, stop, nowMs);
}
