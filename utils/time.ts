import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {formatInTimeZone} from 'date-fns-tz';

/** An ISO 8601 time with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

/** "2027-07-15". A calendar date has no time zone and never passes through one. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';
const RELATIVE_DAY_NAMES: Record<number, string> = {[-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

const timeFormatByZone = new Map<string, Intl.DateTimeFormat>();

/** "7:20 PM". `formatInTimeZone` is an hour off for a time that the device's own zone skips. */
export function formatAirportTime(instant: Instant, timeZone: string): string {
  const timeFormat =
    timeFormatByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {timeZone, hour: 'numeric', minute: '2-digit', hour12: true});
  timeFormatByZone.set(timeZone, timeFormat);
  // Some platforms put a narrow no-break space before "PM", which Lato lacks.
  return timeFormat.format(new Date(instant)).replace(/\s/, ' ');
}

/** "Fri, 7:20 PM". */
export function formatAirportWeekdayTime(instant: Instant, timeZone: string): string {
  return `${formatInTimeZone(instant, timeZone, 'EEE')}, ${formatAirportTime(instant, timeZone)}`;
}

/** The time of a refresh, on the phone's clock: "8:20 AM", or "Jul 14, 8:20 AM" on another day. */
export function formatDeviceTime(instant: Instant, nowMs: number): string {
  const isToday = differenceInCalendarDays(instant, nowMs) === 0;
  return format(instant, isToday ? 'h:mm a' : 'MMM d, h:mm a');
}

export function getAirportDate(instant: Instant, timeZone: string): CalendarDate {
  return formatInTimeZone(instant, timeZone, CALENDAR_DATE_FORMAT);
}

export function getDeviceDate(nowMs: number): CalendarDate {
  return format(nowMs, CALENDAR_DATE_FORMAT);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return format(addDays(parseISO(date), dayCount), CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

export function countMinutesBetween(start: Instant, end: Instant): number {
  return (new Date(end).getTime() - new Date(start).getTime()) / MINUTE_MS;
}

/** "Sat, Jul 24" with the default `pattern`. */
export function formatCalendarDate(date: CalendarDate, pattern = 'EEE, MMM d'): string {
  return format(parseISO(date), pattern);
}

/** "Today", "Tomorrow", "Yesterday" or "Sat, Jul 24". */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  return RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatCalendarDate(date);
}

/** "45 min", "2 h" or "5 h 25 min". */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
