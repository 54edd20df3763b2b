import {createForecast} from 'test/factories/forecasts';
import {convertToTrackPoint, createRouteFrame} from 'utils/geometry/routeFrame';

const ALPHABET = '0123456789';
const EDR_GRID = {columnCount: 29, rowCount: 25, spacingKm: 125};
const WIND_GRID = {columnCount: 15, rowCount: 13, spacingKm: 250};
const FRAME_COUNT = 10;

/** `getCode` receives the column and row offsets from the center. */
function fillGrid({columnCount, rowCount}, getCode) {
  return Array.from({length: columnCount * rowCount}, (_, index) =>
    getCode(
      (index % columnCount) - (columnCount - 1) / 2,
      Math.floor(index / columnCount) - (rowCount - 1) / 2,
    ),
  );
}

/** A digit is tenths of EDR: 0 is smooth, 1 light, 2 moderate and 4 rough. "!" is unknown. */
export function createEdrCodes(getCode) {
  return fillGrid(EDR_GRID, getCode).join('');
}

function createStormCells({origin, destination, storms}) {
  const frame = createRouteFrame(origin, destination);
  return (storms ?? []).map(({outline}, stormIndex) => ({
    stormIndex,
    outlineKm: outline.flatMap(([lon, lat]) =>
      Object.values(convertToTrackPoint(frame, {lon, lat})),
    ),
  }));
}

/** Each frame has a moderate patch and a cloud at its center, a tailwind, and every storm. */
export function createRouteMap(forecast = createForecast(), frameOverrides = {}) {
  const {modelRunAt, takeoffAt, airborneMinutes, distanceKm, cruiseFl} = forecast;
  const stormCells = createStormCells(forecast);
  const shares = Array.from({length: FRAME_COUNT + 1}, (_, index) => index / FRAME_COUNT);
  return {
    modelRunAt,
    takeoffAt,
    airborneMinutes,
    distanceKm,
    cruiseFl,
    edrGrid: EDR_GRID,
    edrScale: {alphabet: ALPHABET, step: 0.1},
    edrThresholds: {light: 0.1, moderate: 0.2, rough: 0.35},
    cloudGrid: WIND_GRID,
    cloudPercentScale: {alphabet: ALPHABET, step: 10},
    windGrid: WIND_GRID,
    stormCells,
    track: shares.map(share => ({
      atMin: share * airborneMinutes,
      alongKm: share * distanceKm,
      altitudeFt: share % 1 === 0 ? 0 : 37_000,
      locationText: share < 0.5 ? 'over Colorado' : 'over Iowa',
      tailwindKmh: 141,
      clouds: 'below',
    })),
    frames: shares.slice(1).map(share => ({
      endMin: share * airborneMinutes,
      centerAlongKm: Math.round((share - 0.5 / FRAME_COUNT) * distanceKm),
      edrCodes: createEdrCodes((column, row) => (Math.hypot(column, row) <= 1 ? 2 : 0)),
      cloudCodes: fillGrid(WIND_GRID, (column, row) => (column === 0 && row === 0 ? 9 : 0)).join(
        '',
      ),
      alongWindMs: fillGrid(WIND_GRID, () => 40),
      crossWindMs: fillGrid(WIND_GRID, () => 0),
      stormCellIndices: [...stormCells.keys()],
      areStormsKnown: true,
      ...frameOverrides,
    })),
  };
}

/** A map with the server's grid sizes, and a rough patch and a cloud every `wavelengthKm`. */
export function createFullSizeRouteMap(forecast, wavelengthKm) {
  const edrGrid = {columnCount: 71, rowCount: 61, spacingKm: 50};
  const cloudGrid = {columnCount: 36, rowCount: 31, spacingKm: 100};

  function createCodes(grid, maxCode) {
    const computeWave = offset => Math.cos((Math.PI * offset * grid.spacingKm) / wavelengthKm) ** 2;
    return fillGrid(grid, (column, row) =>
      Math.floor(maxCode * computeWave(column) * computeWave(row)),
    ).join('');
  }

  const codes = {edrCodes: createCodes(edrGrid, 4), cloudCodes: createCodes(cloudGrid, 9)};
  return {...createRouteMap(forecast, codes), edrGrid, cloudGrid};
}
