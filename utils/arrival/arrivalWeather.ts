// Airport weather in the user's units.
import type {Airport, AirportWeather, Units} from 'types/generated/api';
import type {LabeledValue} from 'types/text';
import {formatAirportTime, HOUR_MS} from 'utils/time';
import {convertDistance, DISTANCE_UNITS, formatAltitude, formatSpeed} from 'utils/units';

const MAX_VISIBILITY_KM = 10;
const MIN_WIND_KMH = 1;
const MM_PER_INCH = 25.4;
const MIN_SHOWN_INCHES = 0.01;
const OFFSETS_HOURS = [-2, -1, 0, 1, 2];

export interface WeatherHour {
  offsetHours: number;
  label: string;
  /** Absent for an hour that the model does not cover. */
  weather?: AirportWeather;
}

function formatWind(windKmh: number, units: Units): string {
  return windKmh < MIN_WIND_KMH ? 'Calm' : formatSpeed(windKmh, units);
}

function formatVisibility(visibilityKm: number, units: Units): string {
  const unit = DISTANCE_UNITS[units];
  const distance = Math.floor(convertDistance(Math.min(visibilityKm, MAX_VISIBILITY_KM), units));
  if (distance < 1) {
    return `Under 1 ${unit}`;
  }
  return `${distance}${visibilityKm >= MAX_VISIBILITY_KM ? '+' : ''} ${unit}`;
}

function formatRainfall(rainfallMm: number, units: Units): string {
  return units === 'metric'
    ? `${rainfallMm.toFixed(1)} mm`
    : `${Math.max(rainfallMm / MM_PER_INCH, MIN_SHOWN_INCHES).toFixed(2)} in`;
}

function describePrecipitation(weather: AirportWeather, units: Units): LabeledValue {
  const {condition, precipitationMmPerHour} = weather;
  // The model measures snow as melted water, which would understate its depth.
  if (condition === 'snow') {
    return {value: 'Snow', label: 'expected'};
  }
  if (precipitationMmPerHour > 0) {
    return {value: formatRainfall(precipitationMmPerHour, units), label: 'rain per hour'};
  }
  return condition === 'thunderstorm'
    ? {value: 'Showers', label: 'possible'}
    : {value: 'Dry', label: 'no rain expected'};
}

export function listWeatherFacts(weather: AirportWeather, units: Units): LabeledValue[] {
  return [
    {value: formatWind(weather.windKmh, units), label: 'wind'},
    {value: formatVisibility(weather.visibilityKm, units), label: 'visibility'},
    describePrecipitation(weather, units),
  ];
}

export function listAirportFacts(
  airport: Airport,
  weather: AirportWeather,
  units: Units,
): LabeledValue[] {
  return [
    {value: formatWind(weather.gustKmh, units), label: 'strongest gusts'},
    {value: formatAltitude(airport.elevationFt), label: 'airport elevation'},
  ];
}

/** "8 PM" for 7:40 PM. */
function formatNearestHour(instantMs: number, timeZone: string): string {
  return formatAirportTime(instantMs + HOUR_MS / 2, timeZone).replace(/:\d\d/, '');
}

/** Always five hours, with `arrivalAt` in the middle. */
export function listWeatherHours(
  hourlyWeather: AirportWeather[],
  arrivalAt: string,
  timeZone: string,
): WeatherHour[] {
  return OFFSETS_HOURS.map(offsetHours => {
    const validAtMs = Date.parse(arrivalAt) + offsetHours * HOUR_MS;
    return {
      offsetHours,
      label: offsetHours === 0 ? 'Landing' : formatNearestHour(validAtMs, timeZone),
      weather: hourlyWeather.find(({validAt}) => Date.parse(validAt) === validAtMs),
    };
  });
}
