import type {Forecast, StormProximity, Units} from 'types/generated/api';
import {joinSentences, spellApproximateDuration} from 'utils/inFlight/inFlightText';
import {describeStormPosition} from 'utils/storms/stormText';

/** Of the storms near the plane, the closest that is still ahead. Else the next along the route. */
function findNextStorm(
  storms: StormProximity[],
  elapsedMinutes: number,
): StormProximity | undefined {
  const stormsAhead = storms.filter(storm => storm.atMin >= elapsedMinutes);
  const [closestNearby] = stormsAhead
    .filter(storm => storm.startMin <= elapsedMinutes)
    .sort((first, second) => first.minDistanceKm - second.minDistanceKm);
  return closestNearby ?? stormsAhead[0];
}

function describeStormAhead(storm: StormProximity, elapsedMinutes: number, units: Units): string {
  const minutesAway = storm.atMin - elapsedMinutes;
  const timing = minutesAway < 1 ? 'around now' : `in ${spellApproximateDuration(minutesAway)}`;
  return joinSentences(
    `Next storm ${timing}, ${describeStormPosition(storm, units)}.`,
    storm.routingNote,
  );
}

/** The next storm after `elapsedMinutes`. Missing storm data never reads as "no storms". */
export function describeNextStorm(
  forecast: Forecast,
  elapsedMinutes: number,
  units: Units,
): string {
  const {storms, stormAdvisories, isStormCoveragePartial} = forecast;
  const nextStorm = findNextStorm(storms ?? [], elapsedMinutes);
  if (nextStorm) {
    return describeStormAhead(nextStorm, elapsedMinutes, units);
  }
  if (stormAdvisories?.some(advisory => advisory.endMin >= elapsedMinutes)) {
    return 'Storms are being tracked in an area along the rest of your route.';
  }
  if (storms === null) {
    return 'Storm information isn’t available for this flight.';
  }
  if (isStormCoveragePartial) {
    return 'Storm information covers only part of this flight.';
  }
  if (storms.some(storm => storm.endMin >= elapsedMinutes)) {
    return 'You should be leaving the last forecast storm behind.';
  }
  return `No ${storms.length > 0 ? 'more storms' : 'storms'} are forecast near your route.`;
}
