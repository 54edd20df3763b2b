import {createForecast, createStorm} from 'test/factories/forecasts';
import {
  describeClouds,
  describeMissingWeather,
  describeStormAhead,
  describeWind,
} from 'utils/map/mapText';

function joinStat({value, label}) {
  return `${value} ${label}`;
}

test.each([
  [141, 'metric', '140 km/h tailwind'],
  [-80, 'imperial', '50 mph headwind'],
  [-2, 'metric', '0 km/h headwind'],
  [null, 'metric', 'Unknown wind'],
])('a tailwind of %s km/h in %s units reads "%s"', (tailwindKmh, units, expected) => {
  expect(joinStat(describeWind(tailwindKmh, units))).toBe(expected);
});

test.each([
  ['below', 'airborne', 'Below you'],
  ['around', 'taxiOut', 'Above you'],
  ['few', 'taxiIn', 'Few'],
  [null, 'airborne', 'Unknown'],
])('clouds %s during %s read "%s"', (clouds, phase, expected) => {
  expect(describeClouds({clouds, phase}).value).toBe(expected);
});

test.each([
  ['In 2 h next storm', {storms: [createStorm()]}, 104],
  ['In 90 min next storm', {storms: [createStorm()]}, 105],
  ['Nearby storm', {storms: [createStorm()]}, 202],
  ['Nearby storm', {storms: [createStorm({atMin: 305, endMin: 305})]}, 310],
  ['No storms forecast ahead', {storms: [createStorm()]}, 203],
  ['Possible storms ahead', {stormAdvisories: [{endMin: 50}]}, 0],
  ['Unknown storms ahead', {storms: null}, 0],
  ['Unknown storms ahead', {isStormCoveragePartial: true}, 0],
])('the storm stat reads "%s"', (expected, overrides, minute) => {
  expect(joinStat(describeStormAhead(createForecast(overrides), minute))).toBe(expected);
});

test.each([
  [[], true, null],
  [[], false, 'Storms are unknown for this time.'],
  [[{kind: 'unknown'}], true, 'Shaded areas have no forecast for this time.'],
  [[{kind: 'unknown'}], false, 'Shaded areas have no forecast, and storms are unknown.'],
])('areas %j with known storms %s give the notice %s', (areas, areStormsKnown, expected) => {
  expect(describeMissingWeather({areas}, {areStormsKnown})).toBe(expected);
});
