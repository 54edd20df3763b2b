import type {StormProximity} from 'types/generated/api';

const MAX_UNGROUPED_STORM_COUNT = 4;
const LIST_GROUP_SPAN_KM = 500;

/** A storm with its index in `Forecast.storms`. */
export interface IndexedStorm extends StormProximity {
  index: number;
}

/** Consecutive storms along the route. */
export interface StormGroup {
  storms: IndexedStorm[];
  first: IndexedStorm;
  last: IndexedStorm;
  closest: IndexedStorm;
}

export function indexStorms(storms: readonly StormProximity[]): IndexedStorm[] {
  return storms.map((storm, index) => ({...storm, index}));
}

/** Splits `storms`, in passing order, into groups. `canJoin` compares with a group's first storm. */
export function groupStorms(
  storms: readonly StormProximity[],
  canJoin: (first: IndexedStorm, storm: IndexedStorm) => boolean,
): StormGroup[] {
  const groups: StormGroup[] = [];
  for (const storm of indexStorms(storms)) {
    const group = groups.at(-1);
    if (group && canJoin(group.first, storm)) {
      group.storms.push(storm);
      group.last = storm;
      group.closest = storm.minDistanceKm < group.closest.minDistanceKm ? storm : group.closest;
    } else {
      groups.push({storms: [storm], first: storm, last: storm, closest: storm});
    }
  }
  return groups;
}

/** The rows of the storm list. A short list has one storm in each group. */
export function groupStormsForList(storms: readonly StormProximity[]): StormGroup[] {
  const isLong = storms.length > MAX_UNGROUPED_STORM_COUNT;
  return groupStorms(
    storms,
    (first, storm) => isLong && storm.alongTrackKm - first.alongTrackKm <= LIST_GROUP_SPAN_KM,
  );
}

export function findClosestStorm(storms: readonly StormProximity[]): IndexedStorm | undefined {
  return groupStorms(storms, () => true)[0]?.closest;
}

/** The numbers that the chart and the list show: "3" or "9–16". */
export function formatStormNumbers({first, last}: StormGroup): string {
  return first.index === last.index ? `${first.index + 1}` : `${first.index + 1}–${last.index + 1}`;
}
