// The wording and bar geometry of a flight number's latest arrivals.
import type {RecentArrival} from 'types/generated/api';
import {formatCalendarDate, formatDuration} from 'utils/time';

const MAX_PUNCTUAL_DELAY_MINUTES = 15;
/** The scale is fixed at one point a minute, so that an outlier cannot flatten the other bars. */
const MAX_BAR_MINUTES = 60;
const MIN_BAR_HEIGHT = 4;
const MAX_LABEL_MINUTES = 99;

export interface ArrivalBar {
  label: string;
  height: number;
  isEarly: boolean;
  isPunctual: boolean;
  isTruncated: boolean;
}

function isArrivalPunctual({delayMinutes}: RecentArrival): boolean {
  return delayMinutes <= MAX_PUNCTUAL_DELAY_MINUTES;
}

/** "0", "+22", "−9", or whole hours such as "+3h" where three digits would not fit. */
function formatBarLabel(delayMinutes: number): string {
  const minutes = Math.abs(delayMinutes);
  const amount = minutes > MAX_LABEL_MINUTES ? `${Math.round(minutes / 60)}h` : String(minutes);
  return delayMinutes === 0 ? amount : `${delayMinutes > 0 ? '+' : '−'}${amount}`;
}

export function createArrivalBar(arrival: RecentArrival): ArrivalBar {
  const minutes = Math.abs(arrival.delayMinutes);
  return {
    label: formatBarLabel(arrival.delayMinutes),
    height: MIN_BAR_HEIGHT + Math.min(minutes, MAX_BAR_MINUTES),
    isEarly: arrival.delayMinutes < 0,
    isPunctual: isArrivalPunctual(arrival),
    isTruncated: minutes > MAX_BAR_MINUTES,
  };
}

function formatArrivalDate({departureDate}: RecentArrival): string {
  return formatCalendarDate(departureDate, 'MMM d');
}

/** "Jul 5 – Jul 14", for `arrivals` that are oldest first. */
export function formatArrivalsPeriod(arrivals: RecentArrival[]): string {
  return arrivals
    .filter((_, index) => index === 0 || index === arrivals.length - 1)
    .map(formatArrivalDate)
    .join(' – ');
}

export function formatArrivalsTitle(arrivalCount: number): string {
  return arrivalCount > 1 ? `Last ${arrivalCount} arrivals` : 'Recent arrivals';
}

export function summarizeArrivals(arrivals: RecentArrival[]): string {
  const punctualCount = arrivals.filter(isArrivalPunctual).length;
  return `${punctualCount} of ${arrivals.length} landed early or within ${MAX_PUNCTUAL_DELAY_MINUTES} minutes`;
}

/** "Jul 9: 3 h 5 min late". */
export function describeArrival(arrival: RecentArrival): string {
  const {delayMinutes} = arrival;
  const shift = `${formatDuration(Math.abs(delayMinutes))} ${delayMinutes > 0 ? 'late' : 'early'}`;
  return `${formatArrivalDate(arrival)}: ${delayMinutes === 0 ? 'on time' : shift}`;
}

/** The legend, followed by the exact value of each bar that is truncated. */
export function formatChartCaption(arrivals: RecentArrival[]): string {
  const outliers = arrivals.filter(arrival => createArrivalBar(arrival).isTruncated);
  return `${['Minutes late (+) or early (−)', ...outliers.map(describeArrival)].join('. ')}.`;
}
