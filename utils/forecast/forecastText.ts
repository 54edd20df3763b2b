import {INTENSITY_LABELS} from 'content/intensityText';
import type {FlightSummary, Forecast, Intensity} from 'types/generated/api';
import {isPastFlight} from 'utils/flights/flightSummary';
import {
  countMinutes,
  type ForecastPeriod,
  listIntensityTotals,
  type MinuteRange,
} from 'utils/forecast/forecastPeriods';
import {formatDeviceTime, formatDuration} from 'utils/time';
import {FEET_PER_FLIGHT_LEVEL, formatAltitude, formatCount} from 'utils/units';

export function getIntensityLabel(intensity: Intensity | null): string {
  return intensity === null ? 'No forecast' : INTENSITY_LABELS[intensity];
}

/** The words beside the overall badge, or null when there is no rating. */
export function describeOverallDuration(forecast: Forecast): string | null {
  if (forecast.overall === null) {
    return null;
  }
  return `for ${formatDuration(forecast.overallMinutes)}`;
}

export function describeCruiseAltitude({cruiseFl, isCruiseFlEstimated}: Forecast): string {
  const altitude = formatAltitude(cruiseFl * FEET_PER_FLIGHT_LEVEL);
  return `Cruising at ${altitude}${isCruiseFlEstimated ? ' (estimate)' : ''}`;
}

/** The summary without its first sentence, which is the headline. */
export function getSummaryBody({summary, headline}: Forecast): string {
  return summary.replace(`${headline}.`, '').trim();
}

function formatElapsedTime(totalMinutes: number): string {
  const minutes = totalMinutes % 60;
  if (totalMinutes < 60 || minutes === 0) {
    return formatDuration(totalMinutes);
  }
  return `${Math.floor(totalMinutes / 60)} h ${String(minutes).padStart(2, '0')}`;
}

/** "First 9 min", "12–40 min", "48 min–1 h 04" or "1 h 28–1 h 44". */
export function formatMinuteRange({startMin, endMin}: MinuteRange): string {
  if (startMin === 0) {
    return `First ${formatDuration(endMin)}`;
  }
  return `${endMin < 60 ? startMin : formatElapsedTime(startMin)}–${formatElapsedTime(endMin)}`;
}

export function describeStartTime({startMin}: MinuteRange): string {
  return startMin === 0 ? 'from takeoff' : `starting ${formatDuration(startMin)} after takeoff`;
}

/** What a screen reader says for a row of the segment list. It starts with the intensity. */
export function describePeriod(period: ForecastPeriod): string {
  const duration = formatDuration(countMinutes(period));
  const timing = `${getIntensityLabel(period.intensity)} for ${duration}, ${describeStartTime(period)}`;
  if (period.intensity === null || period.causeText === null) {
    return `${timing}.`;
  }
  return `${timing}, ${period.locationText}. ${period.feelText} Why: ${period.causeText}.`;
}

/** What a screen reader says for the profile chart. */
export function describeProfile(forecast: Forecast): string {
  const totals = listIntensityTotals(forecast).map(
    ({intensity, minutes}) => `${formatDuration(minutes)} ${intensity ?? 'with no forecast'}`,
  );
  const stormCount = forecast.storms?.length ?? 0;
  const storms = stormCount > 0 ? ` ${formatCount(stormCount, 'storm')} near the route.` : '';
  return `Chart of the flight from takeoff to landing: ${totals.join(', ')}.${storms}`;
}

export function describeModelRun(modelRunAt: string, nowMs: number): string {
  return `Weather model run ${formatDeviceTime(modelRunAt, nowMs)}`;
}

export function listFooterNotes({modelRunAt, builtAt}: Forecast, nowMs: number): string[] {
  return [
    `${describeModelRun(modelRunAt, nowMs)} · updated ${formatDeviceTime(builtAt, nowMs)}`,
    'This forecast follows the direct route; real routes bend.',
  ];
}

/** Says that the forecast is for a past flight or from an older run. Null when it is current. */
export function describeForecastAge(
  flight: FlightSummary,
  modelRunAt: string,
  nowMs: number,
): string | null {
  if (isPastFlight(flight, nowMs)) {
    const prefix = flight.status === 'landed' ? 'This flight has landed' : 'This is a past flight';
    return `${prefix}. Here is the last forecast we made for it.`;
  }
  if (flight.forecastState === 'outdated') {
    const modelTime = formatDeviceTime(modelRunAt, nowMs);
    return `Newer weather data hasn’t arrived, so this forecast is from the model run of ${modelTime}.`;
  }
  return null;
}
