import {ERROR_TEXT} from 'content/errorText';
import type {Airport} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {getLocalTime, type LocalTime, resolveLocalTime} from 'utils/addFlight/localTime';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  countMinutesBetween,
  formatCalendarDate,
  formatDuration,
  getAirportDate,
  MINUTE_MS,
} from 'utils/time';

interface ArrivalInput {
  origin: Airport | null;
  destination: Airport | null;
  date: CalendarDate;
  departureTime: LocalTime | null;
  /** Null until the user sets it. */
  arrivalTime: LocalTime | null;
}

export interface ManualArrival {
  date: CalendarDate;
  time: LocalTime;
  /** Calendar days after the departure date. */
  dayOffset: number;
  blockMinutes: number;
}

function findNearestDate(time: LocalTime, timeZone: string, targetMs: number): CalendarDate {
  const targetDate = getAirportDate(targetMs, timeZone);
  const computeGapMs = (date: CalendarDate): number =>
    Math.abs(resolveLocalTime(date, time, timeZone) - targetMs);
  return [-1, 0, 1]
    .map(dayCount => addCalendarDays(targetDate, dayCount))
    .reduce((nearest, date) => (computeGapMs(date) < computeGapMs(nearest) ? date : nearest));
}

/**
 * The arrival that the form shows and saves, or null while an input is missing. It lies
 * `expectedBlockMinutes` after the departure, or on the date that puts `arrivalTime` nearest to that.
 */
export function resolveArrival(
  {origin, destination, date, departureTime, arrivalTime}: ArrivalInput,
  expectedBlockMinutes: number | undefined,
): ManualArrival | null {
  if (!origin || !destination || !departureTime || expectedBlockMinutes === undefined) {
    return null;
  }
  const departureMs = resolveLocalTime(date, departureTime, origin.timeZone);
  const expectedMs = departureMs + expectedBlockMinutes * MINUTE_MS;
  const time = arrivalTime ?? getLocalTime(expectedMs, destination.timeZone);
  const arrivalDate = findNearestDate(time, destination.timeZone, expectedMs);
  const arrivalMs = resolveLocalTime(arrivalDate, time, destination.timeZone);
  return {
    date: arrivalDate,
    time,
    dayOffset: countDaysBetween(date, arrivalDate),
    blockMinutes: countMinutesBetween(departureMs, arrivalMs),
  };
}

export function getArrivalErrorText({blockMinutes}: ManualArrival): string | undefined {
  if (blockMinutes <= 0) {
    return ERROR_TEXT.arrivalBeforeDeparture;
  }
  return blockMinutes > RULES.maxBlockMinutes ? ERROR_TEXT.blockTimeTooLong : undefined;
}

/** "6 h 30 min gate to gate, arriving Sun, Jul 25." */
export function describeArrival({blockMinutes, date, dayOffset}: ManualArrival): string {
  const duration = `${formatDuration(blockMinutes)} gate to gate`;
  return dayOffset === 0 ? `${duration}.` : `${duration}, arriving ${formatCalendarDate(date)}.`;
}
