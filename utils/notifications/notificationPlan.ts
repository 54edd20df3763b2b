// Decides what the device schedules, displays and cancels, so that each message id shows once.
import type {FlightSummary, NotificationMessage, NotificationToggles} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {isFlightListed} from 'utils/flights/flightSummary';
import {HOUR_MS} from 'utils/time';

/** iOS keeps at most 64 pending notifications per app. */
export const MAX_SCHEDULE_COUNT = 60;

export interface NotificationSnapshot {
  nowMs: number;
  hasPermission: boolean;
  toggles: NotificationToggles;
  flights: FlightSummary[];
  /** The messages of the cached flight details. */
  plannedMessages: NotificationMessage[];
  /** The messages that the server has sent, oldest first. */
  sentMessages: NotificationMessage[];
  /** A sent message from before this time is not shown. Null shows none. */
  receivingSinceMs: number | null;
  /** What the app has scheduled, whether or not it has fired since. */
  scheduledMessages: NotificationMessage[];
  /** The schedules that the OS has not fired. */
  pendingIds: string[];
  shownIds: string[];
}

export interface NotificationPlan {
  /** The schedules that the OS has shown since the last reconciliation. */
  firedIds: string[];
  cancelledIds: string[];
  /** Every schedule that the OS should hold, earliest first. */
  schedules: NotificationMessage[];
  dueMessages: NotificationMessage[];
}

function getScheduledMs(message: NotificationMessage): number {
  return Date.parse(message.scheduledFor);
}

/** Keeps the first message with each id. */
function removeDuplicates(messages: NotificationMessage[]): NotificationMessage[] {
  return messages.filter(({id}, index) => messages.findIndex(other => other.id === id) === index);
}

function isRelevant(message: NotificationMessage, flight: FlightSummary, nowMs: number): boolean {
  if (message.kind === 'alert') {
    return isFlightListed(flight, nowMs);
  }
  if (message.kind === 'landed') {
    return nowMs < getScheduledMs(message) + RULES.welcomeMaxAgeHours * HOUR_MS;
  }
  const isAtGate = flight.status === 'scheduled' || flight.status === 'boarding';
  return isAtGate && nowMs < Date.parse(flight.departureAt);
}

function isAllowed(message: NotificationMessage, snapshot: NotificationSnapshot): boolean {
  const {flights, hasPermission, toggles, nowMs} = snapshot;
  const flight = flights.find(({id}) => id === message.flightId);
  if (!hasPermission || !toggles[message.kind] || !flight?.notifyEnabled) {
    return false;
  }
  return isRelevant(message, flight, nowMs);
}

function listFiredIds({scheduledMessages, pendingIds, nowMs}: NotificationSnapshot): string[] {
  return scheduledMessages
    .filter(message => getScheduledMs(message) <= nowMs && !pendingIds.includes(message.id))
    .map(message => message.id);
}

/** A schedule can be due and still pending: Android delays inexact alarms, and clocks differ. */
function isDue(message: NotificationMessage, {pendingIds, nowMs}: NotificationSnapshot): boolean {
  if (message.kind === 'landed') {
    return message.state === 'pending';
  }
  const hasTimePassed = message.state === 'sent' || getScheduledMs(message) <= nowMs;
  return hasTimePassed && pendingIds.includes(message.id);
}

export function reconcileNotifications(snapshot: NotificationSnapshot): NotificationPlan {
  const {nowMs, receivingSinceMs} = snapshot;
  const firedIds = listFiredIds(snapshot);
  const shownIds = new Set([...snapshot.shownIds, ...firedIds]);
  const canShow = (message: NotificationMessage): boolean =>
    !shownIds.has(message.id) && isAllowed(message, snapshot);

  // A flight whose detail is not cached keeps its schedules.
  const localMessages = removeDuplicates([
    ...snapshot.plannedMessages,
    ...snapshot.scheduledMessages,
  ]).filter(canShow);
  const receivedMessages = snapshot.sentMessages
    .filter(message => receivingSinceMs !== null && getScheduledMs(message) >= receivingSinceMs)
    .filter(canShow);
  const dueMessages = removeDuplicates([
    ...receivedMessages,
    ...localMessages.filter(message => isDue(message, snapshot)),
  ]);
  const schedules = localMessages
    .filter(message => message.state === 'pending' && getScheduledMs(message) > nowMs)
    .filter(message => !dueMessages.some(({id}) => id === message.id))
    .sort((first, second) => getScheduledMs(first) - getScheduledMs(second))
    .slice(0, MAX_SCHEDULE_COUNT);
  const cancelledIds = snapshot.pendingIds.filter(id => !schedules.some(other => other.id === id));
  return {firedIds, cancelledIds, schedules, dueMessages};
}
