// Why a flight has no forecast, and the sentences that say so.
import type {FlightSummary} from 'types/generated/api';
import type {TitledText} from 'types/text';
import {isPastFlight} from 'utils/flights/flightSummary';
import {formatAirportTime, formatCalendarDate, getAirportDate} from 'utils/time';

export type MissingForecastReason =
  'cancelled' | 'past' | 'notOpen' | 'notDownloaded' | 'building' | 'unavailable';

const TEXT_BY_REASON: Record<Exclude<MissingForecastReason, 'notOpen'>, TitledText> = {
  cancelled: {
    title: 'This flight was canceled',
    text: 'Your airline can help with rebooking. Once you have a new flight, we’ll forecast that one.',
  },
  past: {
    title: 'No forecast for this past flight',
    text: 'Forecasts are made before and during a flight, and we don’t have one saved for this one.',
  },
  notDownloaded: {
    title: 'The forecast isn’t on this phone yet',
    text: 'It opened after this flight was last updated, and needs a connection to download.',
  },
  building: {
    title: 'Building your forecast',
    text: 'We’re reading the weather along your route. It will appear here when it’s ready.',
  },
  unavailable: {
    title: 'The forecast isn’t available right now',
    text: 'We couldn’t get the weather data for your route. That says nothing about how the flight will feel.',
  },
};

export function getMissingForecastReason(
  flight: FlightSummary,
  nowMs: number,
): MissingForecastReason {
  const {status, forecastState, forecastAvailableAt} = flight;
  if (status === 'cancelled') {
    return status;
  }
  if (isPastFlight(flight, nowMs)) {
    return 'past';
  }
  if (forecastState === 'notOpen') {
    // A cached `forecastState` can predate `forecastAvailableAt`.
    return nowMs < Date.parse(forecastAvailableAt) ? forecastState : 'notDownloaded';
  }
  return forecastState === 'building' ? forecastState : 'unavailable';
}

/** `forecastAvailableAt` at the origin: "Thu, Jul 22" and "8:00 PM in San Francisco". */
export function formatAvailability({
  origin: {city, timeZone},
  forecastAvailableAt,
}: FlightSummary): Record<'date' | 'time', string> {
  const date = formatCalendarDate(getAirportDate(forecastAvailableAt, timeZone));
  return {
    date: date.replaceAll(' ', '\u00A0'),
    time: `${formatAirportTime(forecastAvailableAt, timeZone)} in ${city}`,
  };
}

export function describeMissingForecast(
  reason: MissingForecastReason,
  flight: FlightSummary,
): TitledText {
  if (reason !== 'notOpen') {
    return TEXT_BY_REASON[reason];
  }
  const {date, time} = formatAvailability(flight);
  return {
    title: `Forecast available from ${date}`,
    text: `It opens at ${time}. Before that, it’s too early for weather models to tell where the bumps will be.`,
  };
}
