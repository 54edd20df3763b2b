// The layer geometry that both maps draw. A point is its along-track and cross-track kilometers.
import type {Forecast, MapFrame, MapGrid, MapScale, RouteMap} from 'types/generated/api';
import {computeSignedDistance, type Point, smoothRing} from 'utils/geometry/outline';
import {type Area, createPaddedGrid, type PaddedGrid, traceAreas} from 'utils/map/contours';
import {buildWindArrows} from 'utils/map/windArrows';

export const MAP_LAYERS = ['turbulence', 'storms', 'clouds', 'winds'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

/** From the bottom of the map to the top. */
export const AREA_KINDS = ['cloud', 'unknown', 'light', 'moderate', 'rough', 'storm'] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

const BUMPY_INTENSITIES = ['light', 'moderate', 'rough'] as const;
/** Each level is translucent, so that together they fade out toward a cloud's edge. */
const CLOUD_LEVEL_PERCENTS = [50, 66, 82];
const STORM_CORNER_RADIUS_KM = 60;

const LAYER_BY_KIND: Record<Exclude<AreaKind, 'unknown'>, MapLayer> = {
  cloud: 'clouds',
  light: 'turbulence',
  moderate: 'turbulence',
  rough: 'turbulence',
  storm: 'storms',
};

export interface WeatherArea extends Area {
  kind: AreaKind;
  /** The index in the forecast's storms, for a storm that has a detail screen. */
  stormIndex: number | null;
}

/** The rectangle for which a frame has weather. */
export interface Coverage {
  centerAlongKm: number;
  halfAlongKm: number;
  halfCrossKm: number;
}

export interface MapWeather {
  /** Changes whenever the geometry does. */
  id: string;
  coverage: Coverage;
  /** In the order of `AREA_KINDS`. */
  areas: WeatherArea[];
  windArrows: Point[][];
}

/** Equal for a forecast and a map that have the same model run, times and path. */
export function getMapVersion(source: Forecast | RouteMap): string {
  const {modelRunAt, takeoffAt, airborneMinutes, distanceKm, cruiseFl} = source;
  return [modelRunAt, takeoffAt, airborneMinutes, distanceKm, cruiseFl].join();
}

/** The storm indices of another forecast's map would open the wrong storms, so they are cleared. */
export function adaptMapToForecast(map: RouteMap, forecast: Forecast): RouteMap {
  return getMapVersion(map) === getMapVersion(forecast)
    ? map
    : {...map, stormCells: map.stormCells.map(cell => ({...cell, stormIndex: null}))};
}

/** Returns the middle of each code's interval, or NaN for an unknown value. */
function createDecoder({alphabet, step}: MapScale, codes: string): (index: number) => number {
  return index => {
    const level = alphabet.indexOf(codes.charAt(index));
    return level < 0 ? NaN : (level + 0.5) * step;
  };
}

function traceKind(
  kind: AreaKind,
  values: PaddedGrid,
  threshold: number,
  convertToKm: (point: Point) => Point,
): WeatherArea[] {
  return traceAreas(values, threshold).map(({outline, holes}) => ({
    kind,
    outline: outline.map(convertToKm),
    holes: holes.map(hole => hole.map(convertToKm)),
    stormIndex: null,
  }));
}

function createKmConverter(grid: MapGrid, {centerAlongKm}: MapFrame): (point: Point) => Point {
  const {columnCount, rowCount, spacingKm} = grid;
  return point => [
    centerAlongKm + (point[0] - (columnCount - 1) / 2) * spacingKm,
    (point[1] - (rowCount - 1) / 2) * spacingKm,
  ];
}

function buildCloudAreas({cloudGrid, cloudPercentScale}: RouteMap, frame: MapFrame): WeatherArea[] {
  const percents = createPaddedGrid(cloudGrid, createDecoder(cloudPercentScale, frame.cloudCodes));
  const convertToKm = createKmConverter(cloudGrid, frame);
  return CLOUD_LEVEL_PERCENTS.flatMap(level => traceKind('cloud', percents, level, convertToKm));
}

function buildTurbulenceAreas(map: RouteMap, frame: MapFrame): WeatherArea[] {
  const decodeEdr = createDecoder(map.edrScale, frame.edrCodes);
  const edr = createPaddedGrid(map.edrGrid, decodeEdr);
  const unknownMask = createPaddedGrid(map.edrGrid, index =>
    Number(Number.isNaN(decodeEdr(index))),
  );
  const convertToKm = createKmConverter(map.edrGrid, frame);
  return [
    ...traceKind('unknown', unknownMask, 0.5, convertToKm),
    ...BUMPY_INTENSITIES.flatMap(kind =>
      traceKind(kind, edr, map.edrThresholds[kind], convertToKm),
    ),
  ];
}

function buildStormAreas({stormCells}: RouteMap, frame: MapFrame): WeatherArea[] {
  return frame.stormCellIndices
    .flatMap(cellIndex => stormCells[cellIndex] ?? [])
    .map(({outlineKm, stormIndex}) => {
      const ring = Array.from({length: outlineKm.length / 2}, (_, index) =>
        outlineKm.slice(2 * index, 2 * index + 2),
      );
      const outline = smoothRing(ring, STORM_CORNER_RADIUS_KM);
      return {kind: 'storm', outline, holes: [], stormIndex};
    });
}

export function buildMapWeather(map: RouteMap, frame: MapFrame): MapWeather {
  const {columnCount, rowCount, spacingKm} = map.edrGrid;
  return {
    id: `${getMapVersion(map)},${frame.endMin}`,
    coverage: {
      centerAlongKm: frame.centerAlongKm,
      halfAlongKm: ((columnCount - 1) / 2) * spacingKm,
      halfCrossKm: ((rowCount - 1) / 2) * spacingKm,
    },
    areas: [
      ...buildCloudAreas(map, frame),
      ...buildTurbulenceAreas(map, frame),
      ...buildStormAreas(map, frame),
    ],
    windArrows: buildWindArrows(map.windGrid, frame),
  };
}

/** Keeps the geometry of `layers`. Unknown areas always stay. */
export function selectLayers(weather: MapWeather, layers: readonly MapLayer[]): MapWeather {
  return {
    id: [weather.id, ...layers].join(),
    coverage: weather.coverage,
    areas: weather.areas.filter(
      ({kind}) => kind === 'unknown' || layers.includes(LAYER_BY_KIND[kind]),
    ),
    windArrows: layers.includes('winds') ? weather.windArrows : [],
  };
}

export function listCoverageCorners({centerAlongKm, halfAlongKm, halfCrossKm}: Coverage): Point[] {
  return [
    [centerAlongKm - halfAlongKm, -halfCrossKm],
    [centerAlongKm + halfAlongKm, -halfCrossKm],
    [centerAlongKm + halfAlongKm, halfCrossKm],
    [centerAlongKm - halfAlongKm, halfCrossKm],
  ];
}

/** The index of the forecast storm that is nearest to `point`, if one is within `toleranceKm`. */
export function findStormIndexAt(
  {areas}: MapWeather,
  point: Point,
  toleranceKm: number,
): number | null {
  const [nearest] = areas
    .filter(area => area.stormIndex !== null)
    .map(({stormIndex, outline}) => ({stormIndex, gapKm: -computeSignedDistance(outline, point)}))
    .sort((first, second) => first.gapKm - second.gapKm);
  return nearest && nearest.gapKm <= toleranceKm ? nearest.stormIndex : null;
}
