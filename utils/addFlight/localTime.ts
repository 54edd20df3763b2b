import {fromZonedTime} from 'date-fns-tz';
import {type CalendarDate, formatAirportTime, HOUR_MS, type Instant} from 'utils/time';

/** "19:20": a wall-clock time without a date or a time zone. */
export type LocalTime = string;

/** The time that `formatAirportTime` shows, on the 24-hour clock. */
export function getLocalTime(instant: Instant, timeZone: string): LocalTime {
  const [hours, minutes = '', period] = formatAirportTime(instant, timeZone).split(/[: ]/);
  const hourOfDay = (Number(hours) % 12) + (period === 'PM' ? 12 : 0);
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

/** An instant whose time in UTC is `time`, for APIs that accept no time without a date. */
export function convertToUtcInstant(time: LocalTime): number {
  return Date.parse(`2020-01-15T${time}:00Z`);
}

/** "7:20 PM". */
export function formatLocalTime(time: LocalTime): string {
  return formatAirportTime(convertToUtcInstant(time), 'UTC');
}

/** Milliseconds since the epoch. A time that daylight saving repeats is the earlier of the two. */
export function resolveLocalTime(date: CalendarDate, time: LocalTime, timeZone: string): number {
  const instantMs = fromZonedTime(`${date}T${time}`, timeZone).getTime();
  const isRepeated = getLocalTime(instantMs - HOUR_MS, timeZone) === time;
  return isRepeated ? instantMs - HOUR_MS : instantMs;
}

/** "+1" or "−1", for an arrival on another calendar date than its departure. */
export function formatDayOffset(dayOffset: number): string {
  return `${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
}
