// The sentences of the Arrival tab.
import type {FlightSummary} from 'types/generated/api';
import type {TitledText} from 'types/text';
import {getLocalTime} from 'utils/addFlight/localTime';
import {getArrivalAirport, isArrivalAirportUnknown} from 'utils/flights/flightSummary';
import {
  formatAvailability,
  getMissingForecastReason,
  type MissingForecastReason,
} from 'utils/forecast/missingForecast';
import {formatTimeBeside} from 'utils/status/statusText';
import {countMinutesBetween, formatAirportTime, formatDuration, getAirportDate} from 'utils/time';

export type MissingWeatherReason = MissingForecastReason | 'unknownAirport';

const TEXT_BY_REASON: Record<Exclude<MissingWeatherReason, 'notOpen'>, TitledText> = {
  cancelled: {
    title: 'No arrival to forecast',
    text: 'This flight was canceled. Once you add a new one, we’ll show the weather for its arrival.',
  },
  unknownAirport: {
    title: 'Waiting for the new airport',
    text: 'This flight was diverted. The weather will appear once we know where it’s landing.',
  },
  past: {
    title: 'No weather for this past flight',
    text: 'We don’t have a forecast saved for this arrival.',
  },
  notDownloaded: {
    title: 'The weather isn’t on this phone yet',
    text: 'It opened after this flight was last updated, and needs a connection to download.',
  },
  building: {
    title: 'Getting the arrival weather',
    text: 'We’re reading the weather at your destination. It will appear here when it’s ready.',
  },
  unavailable: {
    title: 'Arrival weather isn’t available',
    text: 'We have no weather data for your arrival time right now. That says nothing about the weather itself.',
  },
};

export function getMissingWeatherReason(
  flight: FlightSummary,
  nowMs: number,
): MissingWeatherReason {
  const reason = getMissingForecastReason(flight, nowMs);
  return reason !== 'past' && isArrivalAirportUnknown(flight) ? 'unknownAirport' : reason;
}

export function describeMissingWeather(
  reason: MissingWeatherReason,
  flight: FlightSummary,
): TitledText {
  if (reason !== 'notOpen') {
    return TEXT_BY_REASON[reason];
  }
  const {date, time} = formatAvailability(flight);
  return {
    title: `Weather available from ${date}`,
    text: `It opens at ${time}, together with your turbulence forecast.`,
  };
}

/** "New York · 9:05 PM", with the weekday when `validAt` is not today at that airport. */
export function describeArrivalTime(flight: FlightSummary, validAt: string, nowMs: number): string {
  const {city, timeZone} = getArrivalAirport(flight);
  return `${city} · ${formatTimeBeside(validAt, nowMs, timeZone)}`;
}

/** The wall-clock reading as if it were UTC, so that the readings of two zones can be subtracted. */
function readWallClock(instant: string, timeZone: string): string {
  return `${getAirportDate(instant, timeZone)}T${getLocalTime(instant, timeZone)}:00Z`;
}

/** The difference holds at the arrival, which can lie beyond a daylight saving change. */
export function describeTimeDifference(flight: FlightSummary, nowMs: number): TitledText {
  const {origin, arrivalAt} = flight;
  const {city, timeZone} = getArrivalAirport(flight);
  const minutes = countMinutesBetween(
    readWallClock(arrivalAt, origin.timeZone),
    readWallClock(arrivalAt, timeZone),
  );
  const difference = `${formatDuration(Math.abs(minutes))} ${minutes > 0 ? 'ahead of' : 'behind'}`;
  return {
    title: `${minutes === 0 ? 'Same time as' : difference} ${origin.city}`,
    text: `It’s ${formatAirportTime(nowMs, timeZone)} in ${city} now`,
  };
}
