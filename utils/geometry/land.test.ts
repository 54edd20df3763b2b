import {geoArea, geoContains} from 'd3-geo';
import {getRegionalGeography, getWorldGeography} from 'utils/geometry/land';
import {computeAngleDeg} from 'utils/geometry/sphere';

const MALTA = [14.45, 35.88];

test.each([
  ['world', getWorldGeography],
  ['regional', () => getRegionalGeography([0, 0], 180)],
])('the %s land covers 29 percent of the sphere', (_, getGeography) => {
  expect(geoArea(getGeography().land) / (4 * Math.PI)).toBeCloseTo(0.29, 2);
});

test('the world is decoded once', () => {
  expect(getWorldGeography()).toBe(getWorldGeography());
});

test('a region has small islands that the world lacks', () => {
  expect(geoContains(getWorldGeography().land, MALTA)).toBe(false);
  expect(geoContains(getRegionalGeography(MALTA, 3).land, MALTA)).toBe(true);
});

test.each([
  ['Kansas, far from any coast', [-98, 38], true],
  ['Chukotka, east of the antimeridian', [-178, 67.5], true],
  ['the South Pole', [0, -89], true],
  ['the North Sea', [3, 56], false],
  ['Lake Michigan', [-87, 43.5], false],
])('a region tells land from water at %s', (_, position, isLand) => {
  expect(geoContains(getRegionalGeography(position, 2).land, position)).toBe(isLand);
});

test('an inland region has state borders', () => {
  const fourCorners = [-109.05, 37];

  const positions = getRegionalGeography(fourCorners, 2).borders.coordinates.flat();

  expect(positions.some(position => computeAngleDeg(position, fourCorners) < 0.1)).toBe(true);
});

test('a small region has few positions', () => {
  expect(getRegionalGeography([2, 51], 4).land.coordinates.flat(2).length).toBeLessThan(4000);
});
