// The status and user-facing text of each notification of one flight.
import {NOTIFICATION_KIND_ORDER, NOTIFICATION_KINDS} from 'content/notificationKinds';
import type {
  FlightDetail,
  FlightSummary,
  NotificationKind,
  NotificationToggles,
} from 'types/generated/api';
import {getArrivalAirport, isFlightListed} from 'utils/flights/flightSummary';
import {formatAirportTime, formatRelativeDate, getAirportDate} from 'utils/time';

const MESSAGE_COUNT_TEXT = ['One message', 'Two messages', 'Three messages'];

export type RowStatus = 'upcoming' | 'sent' | 'passed' | 'skipped' | 'off' | 'locked';

export interface NotificationRow {
  kind: NotificationKind;
  status: RowStatus;
  /** "3 hours before departure". */
  ruleText: string;
  /** "Today at 9:40 AM", when the row has a time. */
  timeText?: string;
  contentText?: string;
}

interface RowContext {
  detail: FlightDetail;
  toggles: NotificationToggles;
  isPro: boolean;
  shownIds: string[];
  nowMs: number;
}

function isUpcoming(kind: NotificationKind, {detail, nowMs}: RowContext): boolean {
  if (kind === 'landed' || kind === 'alert') {
    return detail.flight.status !== 'landed' && isFlightListed(detail.flight, nowMs);
  }
  const message = detail.notifications.find(other => other.kind === kind);
  return message?.state === 'pending' && Date.parse(message.scheduledFor) > nowMs;
}

function getRowStatus(kind: NotificationKind, context: RowContext): RowStatus {
  const {detail, toggles, isPro, shownIds} = context;
  const message = detail.notifications.find(other => other.kind === kind);
  if (message && (message.state === 'sent' || shownIds.includes(message.id))) {
    return 'sent';
  }
  if (detail.flight.status === 'cancelled') {
    return 'skipped';
  }
  if (!isUpcoming(kind, context)) {
    return 'passed';
  }
  if (kind === 'alert' && !isPro) {
    return 'locked';
  }
  return toggles[kind] ? 'upcoming' : 'off';
}

function getRuleText(kind: NotificationKind, flight: FlightSummary): string {
  if (kind !== 'landed') {
    return NOTIFICATION_KINDS[kind].subtitle;
  }
  return flight.hasLiveStatus
    ? `When you arrive in ${getArrivalAirport(flight).city}`
    : 'When you tap “Mark as landed”';
}

function formatDay(time: string, timeZone: string, nowMs: number): string {
  return formatRelativeDate(getAirportDate(time, timeZone), getAirportDate(nowMs, timeZone));
}

function getTimeText(kind: NotificationKind, {detail, nowMs}: RowContext): string | undefined {
  const {flight, notifications} = detail;
  if (kind === 'landed') {
    const {timeZone} = getArrivalAirport(flight);
    const day = formatDay(flight.arrivalAt, timeZone, nowMs);
    const time = formatAirportTime(flight.arrivalAt, timeZone);
    return flight.hasLiveStatus ? `${day}, around ${time}` : undefined;
  }
  const {timeZone} = flight.origin;
  const time = notifications.find(message => message.kind === kind)?.scheduledFor;
  return time && `${formatDay(time, timeZone, nowMs)} at ${formatAirportTime(time, timeZone)}`;
}

function getContentText(kind: NotificationKind, flight: FlightSummary): string | undefined {
  const {hasLiveStatus, destination} = flight;
  return {
    preflight: 'How the ride looks, and any storms.',
    reminder: hasLiveStatus
      ? 'Your terminal, gate and latest time.'
      : 'Your airport and departure time.',
    landed: hasLiveStatus
      ? 'Local weather and your baggage belt.'
      : `The weather in ${destination.city}.`,
    alert: undefined,
  }[kind];
}

export function listNotificationRows(context: RowContext): NotificationRow[] {
  const {flight} = context.detail;
  return NOTIFICATION_KIND_ORDER.filter(kind => kind !== 'alert' || flight.hasLiveStatus).map(
    kind => ({
      kind,
      status: getRowStatus(kind, context),
      ruleText: getRuleText(kind, flight),
      timeText: getTimeText(kind, context),
      contentText: getContentText(kind, flight),
    }),
  );
}

/** Counts what is still to be sent, in a sentence. Null when nothing is. */
export function summarizeUpcomingRows(rows: NotificationRow[]): string | null {
  const kinds = rows.filter(row => row.status === 'upcoming').map(row => row.kind);
  const hasAlerts = kinds.includes('alert');
  const countText = MESSAGE_COUNT_TEXT[kinds.filter(kind => kind !== 'alert').length - 1];
  if (!countText) {
    return hasAlerts ? 'Live alerts for this flight, and nothing else.' : null;
  }
  return `${countText} for this flight, ${hasAlerts ? 'plus live alerts' : 'and nothing else'}.`;
}
