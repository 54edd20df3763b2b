// Sentences about all the storms and advisories of a flight. Null data is worded as unknown.
import type {Airport, Forecast, RouteSide, StormAdvisory, Units} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {findClosestStorm} from 'utils/storms/stormGroups';
import {
  describePassingPeriod,
  describePassingTime,
  describeStormMotion,
  describeStormPosition,
  isOnRoute,
} from 'utils/storms/stormText';
import {capitalizeText} from 'utils/text';
import {formatAirportTime} from 'utils/time';
import {formatAltitude, formatCount, formatDistance} from 'utils/units';

export interface StormSummary {
  status: 'unknown' | 'none' | 'nearby';
  title: string;
  text: string;
}

function summarizeWithoutCells(forecast: Forecast, units: Units): StormSummary {
  if (forecast.storms === null) {
    return {
      status: 'unknown',
      title: 'Storm forecast not available',
      text: 'We don’t know whether there will be storms near this route.',
    };
  }
  if (forecast.isStormCoveragePartial) {
    return {
      status: 'unknown',
      title: 'Storms unknown for part of the way',
      text: 'None are forecast near the part that the weather model covers.',
    };
  }
  return {
    status: 'none',
    title: 'No storms forecast nearby',
    text: `None within ${formatDistance(RULES.stormReportRadiusKm, units)} as you pass`,
  };
}

/** The conclusion about storms. An advisory takes precedence over a model that shows none. */
export function summarizeStorms(forecast: Forecast, units: Units): StormSummary {
  const storms = forecast.storms ?? [];
  const closest = findClosestStorm(storms);
  if (closest) {
    const text = `${storms.length > 1 ? 'closest ' : ''}${describeStormPosition(closest, units)}`;
    const coverageText = forecast.isStormCoveragePartial ? '. Part of the way is unknown.' : '';
    return {
      status: 'nearby',
      title: `${formatCount(storms.length, 'storm')} near your route`,
      text: capitalizeText(text) + coverageText,
    };
  }
  if (forecast.stormAdvisories?.length) {
    return {
      status: 'nearby',
      title: 'Storms are being tracked nearby',
      text: `${formatCount(forecast.stormAdvisories.length, 'advisory area')} near your route`,
    };
  }
  return summarizeWithoutCells(forecast, units);
}

/** Explains why the Thunderstorms section lists no storm. */
export function explainEmptyStormList(forecast: Forecast): StormSummary {
  if (forecast.storms === null) {
    return {
      status: 'unknown',
      title: 'We can’t say either way',
      text: 'We have no storm data for the hours when you fly. Crews have their own forecasts, and radar on board.',
    };
  }
  if (forecast.isStormCoveragePartial) {
    return {
      status: 'unknown',
      title: 'Only partly known',
      text: 'Storm data covers part of this flight and shows none there. We don’t know about the rest.',
    };
  }
  if (forecast.stormAdvisories?.length) {
    return {
      status: 'nearby',
      title: 'No exact positions',
      text: 'The weather model doesn’t place a storm near your route, but forecasters are tracking some, as listed below.',
    };
  }
  return {
    status: 'none',
    title: 'None in the forecast',
    text: 'Small storms can still form, and crews watch for them on radar.',
  };
}

/** The spoken form of the cross-track chart. */
export function describeStormChart(forecast: Forecast, units: Units): string {
  const storms = forecast.storms ?? [];
  const closest = findClosestStorm(storms);
  const countSides = (...sides: RouteSide[]): number =>
    storms.filter(storm => sides.includes(storm.routeSide)).length;
  const sideCounts = [
    {count: countSides('left'), phrase: 'on your left'},
    {count: countSides('right'), phrase: 'on your right'},
    {count: countSides('onRoute'), phrase: 'on the direct route'},
    {count: countSides('ahead', 'behind'), phrase: 'beyond an airport'},
  ]
    .filter(({count}) => count > 0)
    .map(({count, phrase}) => `${count} ${phrase}`);
  const closestText = closest
    ? ` The closest is ${describeStormPosition(closest, units)}, ${describePassingTime(closest.atMin, forecast, 'after takeoff')}.`
    : '';
  return `Storm chart: ${sideCounts.join(', ')}.${closestText}`;
}

/** Advisories last only hours, so an empty list says nothing about a later flight. */
export function explainAdvisories(advisories: StormAdvisory[] | null): string {
  if (advisories === null) {
    return 'We don’t know whether official storm advisories cover this route.';
  }
  return advisories.length === 0
    ? 'No official storm advisory covers this flight so far. They are issued only a few hours ahead.'
    : 'An advisory marks a wide area, and storms usually fill only part of it. Crews get the same advisories.';
}

function describeAdvisoryPosition(advisory: StormAdvisory, units: Units): string {
  if (isOnRoute(advisory)) {
    return `The direct route ${advisory.minDistanceKm === 0 ? 'crosses' : 'skirts'} this area`;
  }
  return `The area starts ${describeStormPosition(advisory, units)}`;
}

export function describeAdvisory(
  advisory: StormAdvisory,
  forecast: Forecast,
  origin: Airport,
  units: Units,
): Record<'title' | 'period' | 'text', string> {
  const {startMin, endMin, motion, topAltitudeFt, validUntil} = advisory;
  const sentences = [
    `${describeAdvisoryPosition(advisory, units)}.`,
    motion && `Its storms are ${describeStormMotion(motion, advisory.routeSide, units)}.`,
    topAltitudeFt !== null && `Cloud tops reach ${formatAltitude(topAltitudeFt)}.`,
    `In effect until ${formatAirportTime(validUntil, origin.timeZone)} ${origin.city} time.`,
  ];
  return {
    title: `Storms are being tracked ${advisory.locationText}`,
    period: capitalizeText(describePassingPeriod(startMin, endMin, forecast)),
    text: sentences.filter(Boolean).join(' '),
  };
}
