// The scrubber's range and the flight's state at one of its minutes. Minutes count from takeoff.
import type {
  FlightSummary,
  Forecast,
  Intensity,
  IntensityBand,
  MapFrame,
  MapTrackPoint,
  RouteMap,
} from 'types/generated/api';
import {
  countMinutes,
  groupByIntensity,
  listPeriods,
  type MinuteRange,
} from 'utils/forecast/forecastPeriods';
import {countMinutesBetween} from 'utils/time';

const MAX_STEP_COUNT = 30;
const STEP_UNIT_MINUTES = 5;

/** Block time: `startMin` is the departure from the gate, and so is negative. */
export interface MapTimeline extends MinuteRange {
  airborneMinutes: number;
  /** From takeoff to landing. */
  bands: (IntensityBand & MinuteRange)[];
}

export interface MapMoment extends Omit<MapTrackPoint, 'atMin'> {
  minute: number;
  phase: 'taxiOut' | 'airborne' | 'taxiIn';
  intensity: Intensity | null;
  frame: MapFrame;
}

export function buildMapTimeline(flight: FlightSummary, forecast: Forecast): MapTimeline {
  const {airborneMinutes, blockMinutes} = forecast;
  const taxiMinutes = Math.max(blockMinutes - airborneMinutes, 0);
  const reportedMinutes = Math.round(countMinutesBetween(flight.departureAt, flight.takeoffAt));
  const taxiOutMinutes = Math.max(0, Math.min(reportedMinutes, taxiMinutes));
  return {
    startMin: -taxiOutMinutes,
    endMin: airborneMinutes + taxiMinutes - taxiOutMinutes,
    airborneMinutes,
    bands: groupByIntensity(listPeriods(forecast)).map(group => ({
      ...group,
      minutes: countMinutes(group),
    })),
  };
}

export function clampMinute({startMin, endMin}: MinuteRange, minute: number): number {
  return Math.max(startMin, Math.min(Math.round(minute), endMin));
}

/** One screen reader step from `minute`, or nearer where the intensity changes. */
export function findAdjacentMinute(
  timeline: MapTimeline,
  minute: number,
  direction: 1 | -1,
): number {
  const stepMinutes =
    Math.ceil(countMinutes(timeline) / MAX_STEP_COUNT / STEP_UNIT_MINUTES) * STEP_UNIT_MINUTES;
  const minutesToChanges = timeline.bands
    .map(band => (band.startMin - minute) * direction)
    .filter(minutes => minutes > 0);
  return clampMinute(timeline, minute + direction * Math.min(stepMinutes, ...minutesToChanges));
}

/** The first item that satisfies `isMatch`, or else the last. */
function findOrLast<Item>(items: Item[], isMatch: (item: Item) => boolean): Item {
  const item = items.find(isMatch) ?? items.at(-1);
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}

function interpolateTrack(track: MapTrackPoint[], atMin: number): MapTrackPoint {
  const next = findOrLast(track, point => point.atMin >= atMin);
  const previous = track[track.indexOf(next) - 1] ?? next;
  const fraction =
    next.atMin > previous.atMin ? (atMin - previous.atMin) / (next.atMin - previous.atMin) : 1;
  return {
    ...(fraction < 0.5 ? previous : next),
    alongKm: previous.alongKm + (next.alongKm - previous.alongKm) * fraction,
    altitudeFt: previous.altitudeFt + (next.altitudeFt - previous.altitudeFt) * fraction,
  };
}

export function getMapMoment(map: RouteMap, timeline: MapTimeline, minute: number): MapMoment {
  const {airborneMinutes, bands} = timeline;
  const airborneMinute = clampMinute({startMin: 0, endMin: airborneMinutes}, minute);
  // A saved map can belong to an earlier forecast, whose flight time differs.
  const mapMinute = airborneMinute * (map.airborneMinutes / airborneMinutes);
  const groundPhase = minute < 0 ? 'taxiOut' : 'taxiIn';
  return {
    ...interpolateTrack(map.track, mapMinute),
    minute,
    phase: minute === airborneMinute ? 'airborne' : groundPhase,
    intensity: findOrLast(bands, band => airborneMinute < band.endMin).intensity,
    frame: findOrLast(map.frames, frame => mapMinute < frame.endMin),
  };
}
