// The schemas of the forms that find, enter and edit a flight.
import {ERROR_TEXT} from 'content/errorText';
import type {Airport, FlightSummary} from 'types/generated/api';
import {
  formatCruiseFl,
  isDateInRange,
  parseCruiseFl,
  parseFlightNumber,
} from 'utils/addFlight/flightInput';
import {getLocalTime, type LocalTime} from 'utils/addFlight/localTime';
import type {CalendarDate} from 'utils/time';
import {z} from 'zod';

const MISSING_AIRPORT_TEXT = 'Choose an airport.';
export const MISSING_TIME_TEXT = 'Set a time.';

/** The fields that every flight form has. */
export interface FlightFormValues {
  flightNumber: string;
  origin: Airport | null;
  destination: Airport | null;
  date: CalendarDate;
}

export interface LegSearchValues extends FlightFormValues {
  mode: 'number' | 'route';
}

export interface ManualFlightValues extends FlightFormValues {
  departureTime: LocalTime | null;
  /** Null while the arrival follows the departure. */
  arrivalTime: LocalTime | null;
  /** The cruising altitude as typed. */
  cruiseFl: string;
}

export interface ValidManualFlight extends ManualFlightValues {
  origin: Airport;
  destination: Airport;
  departureTime: LocalTime;
}

export type LegQuery = {date: CalendarDate} & (
  {flightNumber: string} | {origin: string; destination: string}
);

function requireValue<Value>(errorText: string): z.ZodType<Value, Value | null> {
  // An aborting issue would hide the errors that compare two fields.
  return z.custom<Value>(value => value !== null, {error: errorText, abort: false});
}

function allowBlank(parseText: (text: string) => unknown, errorText: string): z.ZodString {
  return z.string().refine(text => text.trim() === '' || parseText(text) !== null, errorText);
}

function createDateSchema(today: CalendarDate, savedDate?: CalendarDate): z.ZodString {
  return z
    .string()
    .refine(date => date === savedDate || isDateInRange(date, today), ERROR_TEXT.dateOutOfRange);
}

const routeSchema = z
  .object({
    origin: requireValue<Airport>(MISSING_AIRPORT_TEXT),
    destination: requireValue<Airport>(MISSING_AIRPORT_TEXT),
  })
  .refine(route => !isSameAirport(route.origin, route.destination), {
    error: ERROR_TEXT.sameAirport,
    path: ['destination'],
  });

export function isSameAirport(first: Airport | null, second: Airport | null): boolean {
  return first !== null && first.icao === second?.icao;
}

/** Validates the fields of the chosen mode, and gives the query that they describe. */
export function createLegSearchSchema(today: CalendarDate): z.ZodType<LegQuery, LegSearchValues> {
  const numberSearchSchema = z.object({
    mode: z.literal('number'),
    date: createDateSchema(today),
    flightNumber: z
      .string()
      .transform(parseFlightNumber)
      .pipe(z.string(ERROR_TEXT.invalidFlightNumber)),
  });
  const routeSearchSchema = routeSchema.safeExtend({
    mode: z.literal('route'),
    date: createDateSchema(today),
  });
  const querySchema = z
    .discriminatedUnion('mode', [numberSearchSchema, routeSearchSchema])
    .transform(search =>
      search.mode === 'number'
        ? {date: search.date, flightNumber: search.flightNumber}
        : {date: search.date, origin: search.origin.icao, destination: search.destination.icao},
    );
  // This step only types the input: the form holds the fields of both modes at once.
  return z.preprocess((values: LegSearchValues) => values, querySchema);
}

/** `savedDate` stays valid after it has left the range, so that a past flight can be corrected. */
export function createManualFlightSchema(
  today: CalendarDate,
  savedDate?: CalendarDate,
): z.ZodType<ValidManualFlight, ManualFlightValues> {
  return routeSchema.safeExtend({
    date: createDateSchema(today, savedDate),
    departureTime: requireValue<LocalTime>(MISSING_TIME_TEXT),
    arrivalTime: z.string().nullable(),
    flightNumber: allowBlank(parseFlightNumber, ERROR_TEXT.invalidFlightNumber),
    cruiseFl: allowBlank(parseCruiseFl, ERROR_TEXT.cruiseFlOutOfRange),
  });
}

/** The form values that save `flight` unchanged, in whichever time zone the phone is. */
export function getSavedFormValues(flight: FlightSummary): ManualFlightValues {
  return {
    origin: flight.origin,
    destination: flight.destination,
    date: flight.date,
    departureTime: getLocalTime(flight.schedDep, flight.origin.timeZone),
    arrivalTime: null,
    flightNumber: '',
    cruiseFl: flight.isCruiseFlEstimated ? '' : formatCruiseFl(flight.cruiseFl),
  };
}
