import {formatCount, formatDistance, formatSpeed, formatTemperature} from 'utils/units';

test.each([
  ['metric', '5,540 km'],
  ['imperial', '3,442 mi'],
])('formats a distance in %s units', (units, expected) => {
  expect(formatDistance(5540, units)).toBe(expected);
});

test.each([
  ['metric', '140 km/h'],
  ['imperial', '87 mph'],
])('formats a speed in %s units', (units, expected) => {
  expect(formatSpeed(140, units)).toBe(expected);
});

test.each([
  [24, 'metric', '24°'],
  [24, 'imperial', '75°'],
  [-7, 'metric', '−7°'],
  [-0.3, 'metric', '0°'],
])('formats %d °C in %s units as %s', (temperatureC, units, expected) => {
  expect(formatTemperature(temperatureC, units)).toBe(expected);
});

test.each([
  [1, '1 storm'],
  [40, '40 storms'],
])('formats a count of %d', (count, expected) => {
  expect(formatCount(count, 'storm')).toBe(expected);
});
