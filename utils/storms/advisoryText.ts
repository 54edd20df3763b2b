// Sentences about official storm advisories.
import type {Airport, Forecast, StormAdvisory, Units} from 'types/generated/api';
import {
  describePassingPeriod,
  describeStormMotion,
  describeStormPosition,
  isOnRoute,
} from 'utils/storms/stormText';
import {capitalizeText} from 'utils/text';
import {formatAirportTime} from 'utils/time';
import {formatAltitude} from 'utils/units';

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
