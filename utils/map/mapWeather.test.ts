import {createForecast, createStorm} from 'test/factories/forecasts';
import {createEdrCodes, createRouteMap} from 'test/factories/routeMaps';
import {computeSignedDistance} from 'utils/geometry/outline';
import {
  adaptMapToForecast,
  buildMapWeather,
  findStormIndexAt,
  selectLayers,
} from 'utils/map/mapWeather';

const FORECAST = createForecast({storms: [createStorm()]});

function buildWeather(frameOverrides) {
  const map = createRouteMap(FORECAST, frameOverrides);
  return buildMapWeather(map, map.frames[0]);
}

function listKinds({areas}) {
  return [...new Set(areas.map(area => area.kind))];
}

test('areas are ordered from clouds at the bottom to storms at the top', () => {
  expect(listKinds(buildWeather())).toEqual(['cloud', 'light', 'moderate', 'storm']);
});

test('a grid point ahead and to the right is drawn there', () => {
  const edrCodes = createEdrCodes((column, row) => (column === 4 && row === 2 ? 9 : 0));

  const {outline} = buildWeather({edrCodes, centerAlongKm: 1000}).areas.find(
    area => area.kind === 'rough',
  );

  expect(computeSignedDistance(outline, [1500, 250])).toBeGreaterThan(0);
});

test.each([
  [['turbulence'], ['light', 'moderate'], false],
  [['storms', 'clouds'], ['cloud', 'storm'], false],
  [['winds'], [], true],
])('the layers %j select their own geometry', (layers, expectedKinds, hasArrows) => {
  const weather = selectLayers(buildWeather(), layers);

  expect([listKinds(weather), weather.windArrows.length > 0]).toEqual([expectedKinds, hasArrows]);
});

test('an unknown area is drawn even with every layer off', () => {
  const edrCodes = createEdrCodes(column => (column > 0 ? '!' : 0));

  expect(listKinds(selectLayers(buildWeather({edrCodes}), []))).toEqual(['unknown']);
});

test.each([
  [0, 0],
  [200, null],
])('a touch %d km from a storm finds index %s', (offsetKm, expectedIndex) => {
  const [alongKm, crossKm] = createRouteMap(FORECAST).stormCells[0].outlineKm;

  expect(findStormIndexAt(buildWeather(), [alongKm, crossKm - offsetKm], 100)).toBe(expectedIndex);
});

test('the storms of an earlier forecast’s map open no detail', () => {
  const newerForecast = {...FORECAST, modelRunAt: '2027-07-15T12:00:00Z'};

  expect(adaptMapToForecast(createRouteMap(FORECAST), newerForecast).stormCells).toMatchObject([
    {stormIndex: null},
  ]);
});
