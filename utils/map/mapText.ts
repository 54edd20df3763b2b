import {INTENSITY_LABELS} from 'content/intensityText';
import type {CloudPosition, Forecast, MapFrame, Units} from 'types/generated/api';
import type {LabeledValue} from 'types/text';
import type {MapRoute} from 'utils/map/mapRoute';
import type {MapMoment} from 'utils/map/mapTimeline';
import type {MapWeather} from 'utils/map/mapWeather';
import {describePassingTime} from 'utils/storms/stormText';
import {capitalizeText} from 'utils/text';
import {formatAltitude, formatSpeed} from 'utils/units';

const ALTITUDE_STEP_FT = 100;
const WIND_STEP_KMH = 5;
const MAX_MINUTES_WITHOUT_HOURS = 90;
const UNKNOWN_VALUE = 'Unknown';

export interface MomentText {
  title: string;
  location: string;
  /** Null on the ground. */
  altitude: string | null;
}

export function describeMap({origin, destination}: MapRoute): string {
  return `Map of the route from ${origin.city} to ${destination.city}`;
}

export function describeMoment(moment: MapMoment, route: MapRoute, forecast: Forecast): MomentText {
  if (moment.phase === 'taxiOut') {
    return {
      title: 'Before takeoff',
      location: `On the ground at ${route.origin.iata}`,
      altitude: null,
    };
  }
  if (moment.phase === 'taxiIn') {
    return {
      title: 'After landing',
      location: `On the ground at ${route.destination.iata}`,
      altitude: null,
    };
  }
  return {
    title: capitalizeText(describePassingTime(moment.minute, forecast)),
    location: capitalizeText(moment.locationText),
    altitude: formatAltitude(
      Math.max(0, Math.round(moment.altitudeFt / ALTITUDE_STEP_FT)) * ALTITUDE_STEP_FT,
    ),
  };
}

/** What a screen reader says for the scrubber's value. */
export function formatSpokenMoment({phase, intensity}: MapMoment, text: MomentText): string {
  const intensityText = intensity ? INTENSITY_LABELS[intensity] : 'No forecast';
  return [text.title, text.location, text.altitude, phase === 'airborne' && intensityText]
    .filter(Boolean)
    .join(', ');
}

export function describeWind(tailwindKmh: number | null, units: Units): LabeledValue {
  if (tailwindKmh === null) {
    return {value: UNKNOWN_VALUE, label: 'wind'};
  }
  const speedKmh = Math.round(Math.abs(tailwindKmh) / WIND_STEP_KMH) * WIND_STEP_KMH;
  return {
    value: formatSpeed(speedKmh, units),
    label: tailwindKmh < 0 ? 'headwind' : 'tailwind',
  };
}

const CLOUD_VALUES: Record<CloudPosition, string> = {
  few: 'Few',
  below: 'Below you',
  around: 'Around you',
  above: 'Above you',
};

export function describeClouds({clouds, phase}: Pick<MapMoment, 'clouds' | 'phase'>): LabeledValue {
  const position = clouds && clouds !== 'few' && phase !== 'airborne' ? 'above' : clouds;
  return {value: position ? CLOUD_VALUES[position] : UNKNOWN_VALUE, label: 'clouds'};
}

/** Missing storm data never reads as "none". */
export function describeStormAhead(forecast: Forecast, minute: number): LabeledValue {
  const {storms, stormAdvisories, isStormCoveragePartial, airborneMinutes} = forecast;
  const airborneMinute = Math.max(0, Math.min(minute, airborneMinutes));
  const remainingStorms = storms?.filter(storm => storm.endMin >= airborneMinute) ?? [];
  const [nextStorm] = remainingStorms;
  if (remainingStorms.some(storm => storm.startMin <= airborneMinute)) {
    return {value: 'Nearby', label: 'storm'};
  }
  if (nextStorm) {
    const minutesAway = nextStorm.atMin - minute;
    const isSoon = minutesAway <= MAX_MINUTES_WITHOUT_HOURS;
    const value = isSoon ? `In ${minutesAway} min` : `In ${Math.round(minutesAway / 60)} h`;
    return {value, label: 'next storm'};
  }
  if (stormAdvisories?.some(advisory => advisory.endMin >= airborneMinute)) {
    return {value: 'Possible', label: 'storms ahead'};
  }
  return storms === null || isStormCoveragePartial
    ? {value: UNKNOWN_VALUE, label: 'storms ahead'}
    : {value: 'No storms', label: 'forecast ahead'};
}

/** Says what the map does not know at the time of `frame`. Null when nothing is missing. */
export function describeMissingWeather(weather: MapWeather, frame: MapFrame): string | null {
  if (weather.areas.some(area => area.kind === 'unknown')) {
    return frame.areStormsKnown
      ? 'Shaded areas have no forecast for this time.'
      : 'Shaded areas have no forecast, and storms are unknown.';
  }
  return frame.areStormsKnown ? null : 'Storms are unknown for this time.';
}
