import type {Units} from 'types/generated/api';

export const FEET_PER_FLIGHT_LEVEL = 100;
const KM_PER_MILE = 1.609344;

export const DISTANCE_UNITS: Record<Units, string> = {metric: 'km', imperial: 'mi'};
const SPEED_UNITS: Record<Units, string> = {metric: 'km/h', imperial: 'mph'};

const integerFormat = new Intl.NumberFormat('en-US', {maximumFractionDigits: 0});

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 storm", "2 storms". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function convertDistance(distanceKm: number, units: Units): number {
  return units === 'metric' ? distanceKm : distanceKm / KM_PER_MILE;
}

export function formatDistance(distanceKm: number, units: Units): string {
  return `${formatInteger(convertDistance(distanceKm, units))} ${DISTANCE_UNITS[units]}`;
}

export function formatSpeed(speedKmh: number, units: Units): string {
  return `${formatInteger(convertDistance(speedKmh, units))} ${SPEED_UNITS[units]}`;
}

export function formatTemperature(temperatureC: number, units: Units): string {
  const degrees = Math.round(units === 'metric' ? temperatureC : (temperatureC * 9) / 5 + 32);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}

/** Altitudes are in feet in both unit systems, as crews announce them. */
export function formatAltitude(altitudeFt: number): string {
  return `${formatInteger(altitudeFt)} ft`;
}
