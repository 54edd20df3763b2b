// The lines and areas of the profile chart. Coordinates are in points, with y pointing down.
import type {Forecast, Intensity} from 'types/generated/api';
import {groupByIntensity, listPeriods} from 'utils/forecast/forecastPeriods';

export const CRUISE_Y = 14;
export const GROUND_Y = 92;

const SIDE_MARGIN = 6;
const HALF_WAVELENGTH = 5;
const RAMP_STEP_COUNT = 6;
/** Terrain has one scale on every flight, so that it does not loom over a low one. */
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

function convertHeightShareToY(share: number): number {
  return GROUND_Y - Math.max(share, 0) * (GROUND_Y - CRUISE_Y);
}

/** The point of `line` at `position`, where `positions` holds an ascending value per vertex. */
function interpolatePoint(line: Point[], positions: number[], position: number): Point {
  const foundIndex = positions.findIndex(value => value >= position);
  const index = Math.max(1, foundIndex < 0 ? line.length - 1 : foundIndex);
  const [start = {x: 0, y: GROUND_Y}, end = start] = line.slice(index - 1, index + 1);
  const [startPosition = 0, endPosition = 0] = positions.slice(index - 1, index + 1);
  const share =
    endPosition > startPosition ? (position - startPosition) / (endPosition - startPosition) : 0;
  return {x: start.x + share * (end.x - start.x), y: start.y + share * (end.y - start.y)};
}

export function findPointAtX(line: Point[], x: number): Point {
  const positions = line.map(point => point.x);
  return interpolatePoint(line, positions, x);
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
      const remainingShare = 1 - (stepIndex + 1) / stepCount;
      const heightShare = (altitude - remainingShare * climbFt - groundFt) / rangeFt;
      return {
        x: convertMinuteToX(minute - remainingShare * durationMinutes, forecast, width),
        // The sine rounds the top of the climb and of the descent.
        y: convertHeightShareToY(Math.sin((heightShare * Math.PI) / 2)),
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

function measureDistances(line: Point[]): number[] {
  let distance = 0;
  return line.map((point, index) => {
    const previous = line[index - 1] ?? point;
    distance += Math.hypot(point.x - previous.x, point.y - previous.y);
    return distance;
  });
}

/** A wave along `line` with a whole number of half waves, so that it joins its neighbors. */
function buildWavePath(line: Point[], amplitude: number): string {
  const distances = measureDistances(line);
  const length = distances.at(-1) ?? 0;
  const halfWaveCount = Math.max(1, Math.round(length / HALF_WAVELENGTH));
  let start = interpolatePoint(line, distances, 0);
  let path = `M${formatPoint(start)}`;
  for (let index = 1; index <= halfWaveCount; index++) {
    const end = interpolatePoint(line, distances, (length * index) / halfWaveCount);
    const angle = Math.atan2(end.y - start.y, end.x - start.x);
    // A quadratic curve reaches half of the offset of its control point.
    const offset = 2 * amplitude * (index % 2 === 1 ? -1 : 1);
    const control = {
      x: (start.x + end.x) / 2 - offset * Math.sin(angle),
      y: (start.y + end.y) / 2 + offset * Math.cos(angle),
    };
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
