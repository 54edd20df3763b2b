// Adapts the map's geometry to Google Maps: coordinates, zoom and the limit on native overlays.
import {type Point, translatePoint} from 'utils/geometry/outline';
import {convertToLonLat, convertToTrackPoint, type RouteFrame} from 'utils/geometry/routeFrame';
import {DEGREES_PER_RADIAN} from 'utils/geometry/sphere';
import {computeRingArea} from 'utils/map/contours';
import {type Coverage, listCoverageCorners, type MapWeather} from 'utils/map/mapWeather';

const EQUATOR_LENGTH_KM = 40_075;
const WORLD_WIDTH_POINTS_AT_ZOOM_0 = 256;
/** Web Mercator ends at 85° of latitude. */
const MIN_POLE_DISTANCE_KM = 560;
const MAX_LINE_STEP_KM = 100;
const MAX_WIND_ARROW_SHARE = 0.35;
const MAX_CLOUD_SHARE = 0.2;

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export function convertToCoordinate(frame: RouteFrame, point: Point): Coordinate {
  const [longitude, latitude] = convertToLonLat(frame, point);
  return {latitude, longitude};
}

/**
 * A line in steps so short that it follows the globe. Google Maps joins two coordinates the
 * shorter way around, so the line crosses the antimeridian.
 */
export function convertToLine(frame: RouteFrame, points: Point[]): Coordinate[] {
  return points.flatMap((point, index) => {
    const offset = translatePoint(points[index + 1] ?? point, point, -1);
    const stepCount = Math.max(1, Math.ceil(Math.hypot(...offset) / MAX_LINE_STEP_KM));
    return Array.from({length: stepCount}, (_, step) =>
      convertToCoordinate(frame, translatePoint(point, offset, step / stepCount)),
    );
  });
}

export function convertCoverageToLine(frame: RouteFrame, coverage: Coverage): Coordinate[] {
  const corners = listCoverageCorners(coverage);
  return convertToLine(frame, [...corners, ...corners.slice(0, 1)]);
}

/** The zoom level at which the ground at `latitude` has the scale `pointsPerKm`. */
export function computeZoom(pointsPerKm: number, latitude: number): number {
  const parallelLengthKm = EQUATOR_LENGTH_KM * Math.cos(latitude / DEGREES_PER_RADIAN);
  return Math.log2((parallelLengthKm * pointsPerKm) / WORLD_WIDTH_POINTS_AT_ZOOM_0);
}

/** True when weather around some part of the route lies beyond the edge of Google's map. */
export function isPolarRoute(frame: RouteFrame, {halfAlongKm, halfCrossKm}: Coverage): boolean {
  return [90, -90].some(lat => {
    const {alongKm, crossKm} = convertToTrackPoint(frame, {lat, lon: 0});
    const alongGapKm = Math.max(-alongKm, alongKm - frame.lengthKm) - halfAlongKm;
    const crossGapKm = Math.abs(crossKm) - halfCrossKm;
    return Math.hypot(Math.max(alongGapKm, 0), Math.max(crossGapKm, 0)) < MIN_POLE_DISTANCE_KM;
  });
}

/** Half the side of the largest square around the center that the bounds of `points` stay out of. */
function measureClearanceKm(points: Point[], {centerAlongKm}: Coverage): number {
  const alongKm = points.map(point => point[0] - centerAlongKm);
  const crossKm = points.map(point => point[1]);
  return Math.max(
    0,
    Math.min(...alongKm),
    -Math.max(...alongKm),
    Math.min(...crossKm),
    -Math.max(...crossKm),
  );
}

function sortByRank<Item>(items: Item[], getRank: (item: Item) => number): Item[] {
  return items
    .map(item => ({item, rank: getRank(item)}))
    .sort((first, second) => first.rank - second.rank)
    .map(({item}) => item);
}

/**
 * Keeps at most `maxCount` shapes: the nearest arrows, the largest clouds, and the nearest other
 * areas. The coverage shrinks to exclude each dropped area, so that none reads as calm air.
 */
export function limitWeatherShapes(weather: MapWeather, maxCount: number): MapWeather {
  const {areas, coverage} = weather;
  const windArrows = sortByRank(weather.windArrows, arrow =>
    measureClearanceKm(arrow, coverage),
  ).slice(0, maxCount * MAX_WIND_ARROW_SHARE);
  const otherAreas = sortByRank(
    areas.filter(area => area.kind !== 'cloud'),
    area => measureClearanceKm(area.outline, coverage),
  );
  const areaCount = maxCount - windArrows.length;
  const clouds = sortByRank(
    areas.filter(area => area.kind === 'cloud'),
    area => -computeRingArea(area.outline),
  ).slice(0, Math.max(maxCount * MAX_CLOUD_SHARE, areaCount - otherAreas.length));
  const keptAreas = new Set([...clouds, ...otherAreas].slice(0, areaCount));
  const nearestDropped = otherAreas.find(area => !keptAreas.has(area));
  const limitKm = nearestDropped ? measureClearanceKm(nearestDropped.outline, coverage) : Infinity;
  return {
    id: weather.id,
    coverage: {
      centerAlongKm: coverage.centerAlongKm,
      halfAlongKm: Math.min(coverage.halfAlongKm, limitKm),
      halfCrossKm: Math.min(coverage.halfCrossKm, limitKm),
    },
    areas: areas.filter(area => keptAreas.has(area)),
    windArrows,
  };
}
