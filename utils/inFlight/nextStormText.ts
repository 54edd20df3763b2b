import type {Forecast, StormProximity, Units} from 'types/generated/api';
import {formatApproximateDuration, joinSentences} from 'utils/inFlight/inFlightText';
import {describeStormPosition} from 'utils/storms/stormText';

const PARTIAL_COVERAGE_TEXT = 'Storm information covers only part of this flight.';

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
  const timing = minutesAway < 1 ? 'around now' : `in ${formatApproximateDuration(minutesAway)}`;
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
  const advisoriesAhead = (stormAdvisories ?? []).filter(({endMin}) => endMin >= elapsedMinutes);
  if (nextStorm) {
    // Without these notes, "Next storm in 3 h" would imply that there is none before it.
    return joinSentences(
      describeStormAhead(nextStorm, elapsedMinutes, units),
      advisoriesAhead.some(({startMin}) => Math.max(startMin, elapsedMinutes) < nextStorm.startMin)
        ? 'Before it, you pass an area where storms are being tracked.'
        : null,
      isStormCoveragePartial ? PARTIAL_COVERAGE_TEXT : null,
    );
  }
  if (advisoriesAhead.length > 0) {
    return 'Storms are being tracked in an area along the rest of your route.';
  }
  if (storms === null) {
    return 'Storm information isn’t available for this flight.';
  }
  if (isStormCoveragePartial) {
    return PARTIAL_COVERAGE_TEXT;
  }
  if (storms.some(storm => storm.endMin >= elapsedMinutes)) {
    return 'You should be leaving the last forecast storm behind.';
  }
  return `No ${storms.length > 0 ? 'more storms' : 'storms'} are forecast near your route.`;
}
