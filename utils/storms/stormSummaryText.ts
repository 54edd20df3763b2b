// Sentences about all the storms of a flight. Null data is worded as unknown.
import type {Forecast, RouteSide, Units} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import type {TitledText} from 'types/text';
import {findClosestStorm} from 'utils/storms/stormGroups';
import {describePassingTime, describeStormPosition} from 'utils/storms/stormText';
import {capitalizeText} from 'utils/text';
import {formatCount, formatDistance} from 'utils/units';

export interface StormSummary extends TitledText {
  status: 'unknown' | 'none' | 'nearby';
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
