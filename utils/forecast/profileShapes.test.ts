import fc from 'fast-check';
import {createBandedForecast, FORECAST_ARBITRARY} from 'test/factories/forecastBands';
import {buildProfileShapes, computePitchDeg, CRUISE_Y} from 'utils/forecast/profileShapes';

function parseCoordinates(path) {
  return path
    .split(/[MLQ ]/)
    .slice(1)
    .map(Number);
}

function measureControlOffset(intensity, minutes) {
  const forecast = createBandedForecast([
    [null, 30],
    [intensity, minutes],
    [null, 30],
  ]);
  const {linePath} = buildProfileShapes(forecast, 326).sections[1];
  return CRUISE_Y - Math.min(...parseCoordinates(linePath).filter((_, index) => index % 2 === 1));
}

test('the wave is flat for smooth air and grows with the intensity', () => {
  expect(measureControlOffset('smooth', 30)).toBe(0);
  expect(measureControlOffset('light', 30)).toBeGreaterThan(0);
  expect(measureControlOffset('moderate', 30)).toBeGreaterThan(measureControlOffset('light', 30));
  expect(measureControlOffset('rough', 30)).toBeGreaterThan(measureControlOffset('moderate', 30));
});

test('the wave amplitude does not depend on the duration', () => {
  expect(measureControlOffset('light', 2)).toBe(measureControlOffset('light', 800));
});

test('a patch on the climb has as many half waves as one of the same duration in cruise', () => {
  const forecast = createBandedForecast([
    ['light', 10],
    ['smooth', 100],
    ['light', 10],
    ['smooth', 180],
  ]);
  const [climb, , cruise] = buildProfileShapes(forecast, 326).sections;
  expect(climb.linePath.match(/Q/g)).toEqual(cruise.linePath.match(/Q/g));
});

test('each section starts where the previous one ends', () => {
  const property = fc.property(FORECAST_ARBITRARY, forecast => {
    const {sections} = buildProfileShapes(forecast, 326);
    const lines = sections.map(section => parseCoordinates(section.linePath));
    expect(lines.flat().every(Number.isFinite)).toBe(true);
    expect(lines.slice(1).map(line => line.slice(0, 2))).toEqual(
      lines.slice(0, -1).map(line => line.slice(-2).map(value => expect.closeTo(value, 0))),
    );
  });
  fc.assert(property, {seed: 1});
});

test.each([
  ['climb', 35, 10],
  ['cruise', 0, 160],
  ['descent', 0, 315],
])('the pitch of the plane in the %s is %i degrees', (_, expectedDeg, x) => {
  const {altitudeLine} = buildProfileShapes(createBandedForecast([['smooth', 300]]), 326);
  expect(computePitchDeg(altitudeLine, x)).toBe(expectedDeg);
});
