// The lines and areas of the profile chart. Coordinates are in points, with y pointing down.
import type {Forecast, Intensity} from 'types/generated/api';
import {groupByIntensity, listPeriods} from 'utils/forecast/forecastPeriods';

export const CRUISE_Y = 14;
export const GROUND_Y = 92;

const SIDE_MARGIN = 6;
const HALF_WAVELENGTH = 5;
const RAMP_STEP_COUNT = 6;
const MAX_PITCH_DEG = 35;
/** Terrain has one scale on every flight, so that a low cruise altitude does not enlarge it. */
const TERRAIN_SCALE_FT = 40_000;
const WAVE_AMPLITUDES: Record<Intensity, number> = {smooth: 0, light: 1.6, moderate: 3.6, rough: 6};

export interface Point {
  x: number;
  y: number;
}

export interface ProfileSection {
  intensity: Intensity | null;
  linePath: string;
  areaPath: string;
}

export interface ProfileShapes {
  altitudeLine: Point[];
  sections: ProfileSection[];
  terrainPath: string;
}

export function convertMinuteToX(minute: number, forecast: Forecast, width: number): number {
  return SIDE_MARGIN + (minute / forecast.airborneMinutes) * (width - 2 * SIDE_MARGIN);
}

function convertHeightShareToY(fraction: number): number {
  return GROUND_Y - Math.max(fraction, 0) * (GROUND_Y - CRUISE_Y);
}

/** The point of `line` at `x`. The vertices of `line` ascend in x. */
export function findPointAtX(line: Point[], x: number): Point {
  const foundIndex = line.findIndex(point => point.x >= x);
  const index = Math.max(1, foundIndex < 0 ? line.length - 1 : foundIndex);
  const [start = {x, y: GROUND_Y}, end = start] = line.slice(index - 1, index + 1);
  const fraction = end.x > start.x ? (x - start.x) / (end.x - start.x) : 0;
  return {x, y: start.y + fraction * (end.y - start.y)};
}

/** The upward angle of the plane at `x`. It follows the climb, and is level in the descent. */
export function computePitchDeg(line: Point[], x: number): number {
  const slope = findPointAtX(line, x).y - findPointAtX(line, x + 1).y;
  return Math.min(Math.max((Math.atan(slope) * 180) / Math.PI, 0), MAX_PITCH_DEG);
}

function buildAltitudeLine(forecast: Forecast, width: number, groundFt: number): Point[] {
  const {atMin, altitudeFt} = forecast.profile;
  const rangeFt = Math.max(1, Math.max(...altitudeFt) - groundFt);
  return atMin.flatMap((minute, index) => {
    const altitude = altitudeFt[index] ?? 0;
    const durationMinutes = minute - (atMin[index - 1] ?? minute);
    const climbFt = altitude - (altitudeFt[index - 1] ?? altitude);
    const stepCount = climbFt === 0 ? 1 : RAMP_STEP_COUNT;
    return Array.from({length: stepCount}, (_, stepIndex) => {
      const remainingFraction = 1 - (stepIndex + 1) / stepCount;
      const heightFraction = (altitude - remainingFraction * climbFt - groundFt) / rangeFt;
      return {
        x: convertMinuteToX(minute - remainingFraction * durationMinutes, forecast, width),
        // The sine rounds the top of the climb and of the descent.
        y: convertHeightShareToY(Math.sin((heightFraction * Math.PI) / 2)),
      };
    });
  });
}

function sliceLine(line: Point[], startX: number, endX: number): Point[] {
  const innerPoints = line.filter(({x}) => x > startX && x < endX);
  return [findPointAtX(line, startX), ...innerPoints, findPointAtX(line, endX)];
}

function formatPoint({x, y}: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildLinePath(line: Point[]): string {
  return `M${line.map(formatPoint).join('L')}`;
}

function buildAreaPath(line: Point[]): string {
  return `${buildLinePath(line)}V${GROUND_Y}H${(line[0]?.x ?? 0).toFixed(1)}Z`;
}

/**
 * A wave along `line` with a whole number of half waves, so that it joins its neighbors. Its
 * wavelength is horizontal and its offset vertical, so a steep climb has no more waves than cruise.
 */
function buildWavePath(line: Point[], amplitude: number): string {
  const startX = line[0]?.x ?? 0;
  const width = (line.at(-1)?.x ?? 0) - startX;
  const halfWaveCount = Math.max(1, Math.round(width / HALF_WAVELENGTH));
  let start = findPointAtX(line, startX);
  let path = `M${formatPoint(start)}`;
  for (let index = 1; index <= halfWaveCount; index++) {
    const end = findPointAtX(line, startX + (width * index) / halfWaveCount);
    const middle = findPointAtX(line, (start.x + end.x) / 2);
    const peakY = middle.y + (index % 2 === 1 ? -amplitude : amplitude);
    // This control point makes the quadratic curve pass through `peakY` at its middle.
    const control = {x: middle.x, y: 2 * peakY - (start.y + end.y) / 2};
    path += `Q${formatPoint(control)} ${formatPoint(end)}`;
    start = end;
  }
  return path;
}

export function buildProfileShapes(forecast: Forecast, width: number): ProfileShapes {
  const {atMin, altitudeFt, terrainFt} = forecast.profile;
  const groundFt = Math.min(...altitudeFt);
  const altitudeLine = buildAltitudeLine(forecast, width, groundFt);
  const terrainLine = atMin.map((minute, index) => ({
    x: convertMinuteToX(minute, forecast, width),
    y: convertHeightShareToY(((terrainFt[index] ?? groundFt) - groundFt) / TERRAIN_SCALE_FT),
  }));
  const sections = groupByIntensity(listPeriods(forecast)).map(({startMin, endMin, intensity}) => {
    const startX = convertMinuteToX(startMin, forecast, width);
    const line = sliceLine(altitudeLine, startX, convertMinuteToX(endMin, forecast, width));
    const amplitude = intensity === null ? 0 : WAVE_AMPLITUDES[intensity];
    const linePath = amplitude > 0 ? buildWavePath(line, amplitude) : buildLinePath(line);
    return {intensity, linePath, areaPath: buildAreaPath(line)};
  });
  return {altitudeLine, sections, terrainPath: buildAreaPath(terrainLine)};
}
