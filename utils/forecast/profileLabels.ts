// The marks and labels around the profile chart. Each `x` is the center of its mark or label.
import type {Forecast} from 'types/generated/api';
import {countMinutes, groupByIntensity, isBumpy, listPeriods} from 'utils/forecast/forecastPeriods';
import {convertMinuteToX} from 'utils/forecast/profileShapes';
import {formatDuration} from 'utils/time';

export const STORM_MARK_SIZE = 24;

const MARK_GAP = 3;
const LABEL_GAP = 4;
/** An upper estimate for the digits and letters of a caption at a font scale of 1. */
const CHARACTER_WIDTH = 6.4;
const TICK_STEPS_MINUTES = [10, 15, 30, 60, 120, 180, 240, 360];
const MAX_TICK_INTERVAL_COUNT = 5.5;

export interface ChartLabel {
  text: string;
  x: number;
  width: number;
}

export function clampCenter(x: number, itemWidth: number, chartWidth: number): number {
  return Math.min(Math.max(x, itemWidth / 2), chartWidth - itemWidth / 2);
}

function createLabel(text: string, x: number, chartWidth: number, fontScale: number): ChartLabel {
  const width = text.length * CHARACTER_WIDTH * fontScale;
  return {text, width, x: clampCenter(x, width, chartWidth)};
}

function isOverlapping(label: ChartLabel, x: number, width: number): boolean {
  return Math.abs(label.x - x) < (label.width + width) / 2 + LABEL_GAP;
}

/** The centers of the storm marks. A storm whose mark would overlap the previous one shares it. */
export function layOutStormMarks(forecast: Forecast, width: number): number[] {
  const centers: number[] = [];
  for (const storm of forecast.storms ?? []) {
    const x = clampCenter(convertMinuteToX(storm.atMin, forecast, width), STORM_MARK_SIZE, width);
    if (x - (centers.at(-1) ?? -Infinity) >= STORM_MARK_SIZE + MARK_GAP) {
      centers.push(x);
    }
  }
  return centers;
}

/** The duration over the longest of the strongest patches ahead, unless a storm mark is there. */
export function layOutPeakLabel(
  forecast: Forecast,
  width: number,
  fontScale: number,
  elapsedMinutes = 0,
): ChartLabel | null {
  const [patch] = groupByIntensity(listPeriods(forecast))
    .filter(group => isBumpy(group) && group.intensity === forecast.overall)
    .filter(group => group.endMin > elapsedMinutes)
    .sort((first, second) => countMinutes(second) - countMinutes(first));
  if (!patch) {
    return null;
  }
  const x = convertMinuteToX((patch.startMin + patch.endMin) / 2, forecast, width);
  const label = createLabel(formatDuration(countMinutes(patch)), x, width, fontScale);
  const markCenters = layOutStormMarks(forecast, width);
  return markCenters.some(markX => isOverlapping(label, markX, STORM_MARK_SIZE)) ? null : label;
}

/** "Takeoff", the round times that fit, and "Landing". */
export function layOutAxisLabels(
  forecast: Forecast,
  width: number,
  fontScale: number,
): ChartLabel[] {
  const {airborneMinutes} = forecast;
  const labels = [
    createLabel('Takeoff', 0, width, fontScale),
    createLabel('Landing', width, width, fontScale),
  ];

  function createTick(minute: number): ChartLabel {
    const x = convertMinuteToX(minute, forecast, width);
    return createLabel(formatDuration(minute), x, width, fontScale);
  }

  function canAddTick(tick: ChartLabel): boolean {
    return !labels.some(label => isOverlapping(label, tick.x, tick.width));
  }

  const stepMinutes =
    TICK_STEPS_MINUTES.find(
      step => airborneMinutes / step <= MAX_TICK_INTERVAL_COUNT && canAddTick(createTick(step)),
    ) ?? Infinity;
  for (let minute = stepMinutes; minute < airborneMinutes; minute += stepMinutes) {
    const tick = createTick(minute);
    if (canAddTick(tick)) {
      labels.push(tick);
    }
  }
  return labels.sort((first, second) => first.x - second.x);
}
