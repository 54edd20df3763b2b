import {HKG, HND, JFK, LAX, LHR, SFO, SYD} from 'test/factories/airports';
import {createForecast} from 'test/factories/forecasts';
import {createEdrCodes, createRouteMap} from 'test/factories/routeMaps';
import {createRouteFrame} from 'utils/geometry/routeFrame';
import {computeZoom, isPolarRoute, limitWeatherShapes} from 'utils/map/googleGeometry';
import {buildMapWeather} from 'utils/map/mapWeather';

function buildWeather(frameOverrides) {
  const map = createRouteMap(createForecast(), {centerAlongKm: 0, ...frameOverrides});
  return buildMapWeather(map, map.frames[0]);
}

test('the ground scale is the same at every latitude', () => {
  const pointsPerKm = 1024 / 40_075;

  expect([0, 60].map(latitude => computeZoom(pointsPerKm, latitude))).toEqual([
    expect.closeTo(2),
    expect.closeTo(1),
  ]);
});

test.each([
  ['JFK to HKG', JFK, HKG, true],
  ['LHR to SFO', LHR, SFO, false],
  ['HND to SYD', HND, SYD, false],
  ['LAX to SYD', LAX, SYD, false],
])('whether %s is polar', (_, origin, destination, expected) => {
  expect(isPolarRoute(createRouteFrame(origin, destination), buildWeather().coverage)).toBe(
    expected,
  );
});

test('sparse weather keeps all of its areas and its coverage', () => {
  const {areas, coverage, ...weather} = buildWeather();

  expect(limitWeatherShapes({...weather, areas, coverage}, 100)).toMatchObject({areas, coverage});
});

test('every area that is dropped lies outside the coverage that is left', () => {
  const weather = buildWeather({
    edrCodes: createEdrCodes((column, row) => (column % 2 || row % 2 ? 0 : 1)),
  });

  const {areas, windArrows, coverage} = limitWeatherShapes(weather, 100);

  const droppedPoints = weather.areas
    .filter(area => !areas.includes(area))
    .flatMap(area => area.outline);
  expect(areas.length + windArrows.length).toBe(100);
  expect(coverage.halfCrossKm).toBeGreaterThan(500);
  expect(
    droppedPoints.filter(
      ([x, y]) => Math.abs(x) < coverage.halfAlongKm && Math.abs(y) < coverage.halfCrossKm,
    ),
  ).toEqual([]);
});
