// Bundled land, and country and state borders, as spherical GeoJSON for d3-geo. Large lakes are
// holes, and a ring may cross the antimeridian. scripts/generateGeography.mts writes the data.
import regionalData from 'assets/geography/50m.json';
import worldData from 'assets/geography/110m.json';
import type {MultiLineString, MultiPolygon} from 'geojson';
import {decodePolyline, type LonLat} from 'utils/geometry/polyline';
import {computeAngleDeg} from 'utils/geometry/sphere';

/** A bounding circle, and the rings of one polygon or one border as encoded polylines. */
export interface EncodedShape {
  lon: number;
  lat: number;
  radiusDeg: number;
  lines: string[];
}

export type EncodedGeography = Record<keyof Geography, EncodedShape[]>;

export interface Geography {
  land: MultiPolygon;
  borders: MultiLineString;
}

const RUN_POSITION_COUNT = 16;
/** A shorter ring could reverse its winding when it loses positions. */
const MIN_SIMPLIFIED_POSITION_COUNT = 400;
const SIMPLIFICATION_MARGIN_DEG = 2;

let worldGeography: Geography | undefined;

/** The whole world at 1:110 million, which suits a view at least 2,500 km wide. */
export function getWorldGeography(): Geography {
  worldGeography ??= decodeGeography(worldData, shape => shape.lines.map(decodePolyline));
  return worldGeography;
}

/** The surroundings of `center` at 1:50 million. Beyond `radiusDeg` they are coarse or absent. */
export function getRegionalGeography(center: LonLat, radiusDeg: number): Geography {
  return getGeographyInRegion(position => computeAngleDeg(center, position) - radiusDeg);
}

/** The same for a region of any shape, given the angle from a position to its edge. */
export function getGeographyInRegion(measureAngleDeg: (position: LonLat) => number): Geography {
  const isShapeInRegion = ({lon, lat, radiusDeg}: EncodedShape): boolean =>
    measureAngleDeg([lon, lat]) <= radiusDeg;
  const isNearRegion = (position: LonLat): boolean =>
    measureAngleDeg(position) <= SIMPLIFICATION_MARGIN_DEG;
  const shapes = {
    land: regionalData.land.filter(isShapeInRegion),
    borders: regionalData.borders.filter(isShapeInRegion),
  };
  const isOutlineOrNearHole = (line: LonLat[], lineIndex: number): boolean =>
    lineIndex === 0 ||
    line.some((position, index) => isRunEnd(line, index) && isNearRegion(position));
  return decodeGeography(shapes, ({lines}) =>
    lines
      .map(decodePolyline)
      .filter(isOutlineOrNearHole)
      .map(line => simplifyDistantRuns(line, isNearRegion)),
  );
}

function decodeGeography(
  {land, borders}: EncodedGeography,
  decodeShape: (shape: EncodedShape) => LonLat[][],
): Geography {
  return {
    land: {type: 'MultiPolygon', coordinates: land.map(decodeShape)},
    borders: {type: 'MultiLineString', coordinates: borders.flatMap(decodeShape)},
  };
}

function isRunEnd(line: LonLat[], index: number): boolean {
  return index % RUN_POSITION_COUNT === 0 || index === line.length - 1;
}

/** Replaces each run of positions whose two ends are distant with one straight segment. */
function simplifyDistantRuns(line: LonLat[], isNear: (position: LonLat) => boolean): LonLat[] {
  if (line.length < MIN_SIMPLIFIED_POSITION_COUNT) {
    return line;
  }
  const areRunEndsNear = line.filter((_, index) => isRunEnd(line, index)).map(isNear);
  return line.filter((_, index) => {
    const runIndex = Math.floor(index / RUN_POSITION_COUNT);
    return isRunEnd(line, index) || areRunEndsNear[runIndex] || areRunEndsNear[runIndex + 1];
  });
}
