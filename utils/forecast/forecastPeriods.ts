import type {Forecast, Intensity, Segment} from 'types/generated/api';

export const INTENSITIES: Intensity[] = ['smooth', 'light', 'moderate', 'rough'];

const MAX_GROUPED_LIGHT_MINUTES = 20;
const MAX_GROUPED_SMOOTH_MINUTES = 30;
const MIN_GROUPED_LIGHT_COUNT = 3;

/** Minutes after takeoff. */
export interface MinuteRange {
  startMin: number;
  endMin: number;
}

/** A segment, or a coverage gap, whose intensity is null. */
export type ForecastPeriod = Segment | (MinuteRange & {intensity: null});

/** Consecutive periods that are presented as one. */
export interface PeriodGroup extends MinuteRange {
  intensity: Intensity | null;
  periods: ForecastPeriod[];
}

/** The segments and the coverage gaps, in order from takeoff to landing. */
export function listPeriods({segments, coverageGaps}: Forecast): ForecastPeriod[] {
  const gaps = coverageGaps.map(gap => ({...gap, intensity: null}));
  return [...segments, ...gaps].sort((first, second) => first.startMin - second.startMin);
}

export function isBumpy({intensity}: {intensity: Intensity | null}): boolean {
  return intensity !== null && intensity !== 'smooth';
}

export function countMinutes({startMin, endMin}: MinuteRange): number {
  return endMin - startMin;
}

export function sumIntensityMinutes(
  periods: ForecastPeriod[],
  intensity: Intensity | null,
): number {
  return periods
    .filter(period => period.intensity === intensity)
    .reduce((totalMinutes, period) => totalMinutes + countMinutes(period), 0);
}

/** The duration of each intensity that occurs, from smooth to rough, then that of the gaps. */
export function listIntensityTotals(
  forecast: Forecast,
): {intensity: Intensity | null; minutes: number}[] {
  const periods = listPeriods(forecast);
  return [...INTENSITIES, null]
    .map(intensity => ({intensity, minutes: sumIntensityMinutes(periods, intensity)}))
    .filter(total => total.minutes > 0);
}

/** Joins adjacent periods that have the same intensity and differ only in their cause. */
export function groupByIntensity(periods: ForecastPeriod[]): PeriodGroup[] {
  const groups: PeriodGroup[] = [];
  for (const period of periods) {
    const {startMin, endMin, intensity} = period;
    const lastGroup = groups.at(-1);
    if (lastGroup?.intensity === intensity) {
      lastGroup.endMin = endMin;
      lastGroup.periods.push(period);
    } else {
      groups.push({startMin, endMin, intensity, periods: [period]});
    }
  }
  return groups;
}

function isShortLight(period: ForecastPeriod): boolean {
  return period.intensity === 'light' && countMinutes(period) <= MAX_GROUPED_LIGHT_MINUTES;
}

function isShortSmooth(period: ForecastPeriod): boolean {
  return period.intensity === 'smooth' && countMinutes(period) <= MAX_GROUPED_SMOOTH_MINUTES;
}

/** The run of short light segments at the start of `periods`, if it is long enough to group. */
function findLeadingLightRun(periods: ForecastPeriod[]): PeriodGroup | null {
  const endIndex = periods.findIndex(period => !isShortLight(period) && !isShortSmooth(period));
  const lightPeriods = (endIndex < 0 ? periods : periods.slice(0, endIndex)).filter(isShortLight);
  const [first] = lightPeriods;
  const last = lightPeriods.at(-1);
  if (!first || !last || first !== periods[0] || lightPeriods.length < MIN_GROUPED_LIGHT_COUNT) {
    return null;
  }
  return {
    startMin: first.startMin,
    endMin: last.endMin,
    intensity: 'light',
    periods: periods.slice(0, periods.indexOf(last) + 1),
  };
}

/** Replaces each run of short light segments, with the smooth ones between them, by a group. */
export function groupShortLightRuns(periods: ForecastPeriod[]): (ForecastPeriod | PeriodGroup)[] {
  const [first] = periods;
  if (!first) {
    return [];
  }
  const group = findLeadingLightRun(periods);
  return [group ?? first, ...groupShortLightRuns(periods.slice(group?.periods.length ?? 1))];
}
