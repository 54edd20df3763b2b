import type {ErrorCode} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {FEET_PER_FLIGHT_LEVEL, formatInteger} from 'utils/units';

const minAltitude = formatInteger(RULES.minCruiseFl * FEET_PER_FLIGHT_LEVEL);
const maxAltitude = formatInteger(RULES.maxCruiseFl * FEET_PER_FLIGHT_LEVEL);

export const OFFLINE_TEXT = "You're offline. Try again when you have a connection.";
export const STORAGE_FAILURE_TEXT =
  'Your phone couldn’t save this. Free up some space and try again.';

/** The user-facing text for each error code of the API. */
export const ERROR_TEXT: Record<ErrorCode, string> = {
  invalidRequest: 'Something there didn’t look right. Check it and try again.',
  invalidEmail: 'Enter an email address, like name@example.com.',
  invalidFlightNumber: 'Enter an airline code and 1 to 4 digits, like UA 523.',
  unknownAirport: 'We don’t know that airport. Search by city, name or code.',
  sameAirport: 'Choose two different airports.',
  dateOutOfRange: `Choose a date from yesterday to ${RULES.maxDaysAhead} days ahead.`,
  nonexistentLocalTime: 'The clocks skip that time on this date. Check your ticket.',
  arrivalBeforeDeparture: 'The arrival needs to be after the departure.',
  blockTimeTooLong: `A flight can last ${RULES.maxBlockMinutes / 60} hours at most. Check the arrival time.`,
  cruiseFlOutOfRange: `Enter a cruising altitude from ${minAltitude} to ${maxAltitude} ft.`,
  scheduleNotEditable: 'The airline sets the times of this flight.',
  notDeparted: 'This flight hasn’t reached its departure time yet.',
  codeWrongOrExpired: 'That didn’t work: code wrong or expired. Check it, or send a new one.',
  unauthorized: 'Sign in again to continue. Your flights are kept.',
  proRequired: 'This is part of Lullwing Pro.',
  purchaseRejected: 'The store didn’t confirm this purchase.',
  purchaseAlreadyUsed: 'This purchase already unlocks another Lullwing account.',
  notFound: 'This is no longer available.',
  flightNotFound: "We couldn't find that flight — check the number and date.",
  payloadTooLarge: 'That was too much to send at once.',
  rateLimited: 'That’s a lot of tries. Wait a little and try again.',
  sourceUnavailable: 'Flight search isn’t available right now.',
  forecastUnavailable: 'There’s no weather data for this flight yet.',
  storeUnavailable: 'The store can’t be reached right now.',
  mailFailed: 'We couldn’t send the email. Try again in a moment.',
  serviceUnavailable: 'Lullwing can’t be reached right now. Try again in a moment.',
  internalError: 'Something went wrong on our side. Try again in a moment.',
};
