import {
  describePassingPeriod,
  describeStormMotion,
  describeStormPosition,
} from 'utils/storms/stormText';

test.each([
  [18.9, 'right', 'metric', 'about 18 km to your right'],
  [19.999, 'left', 'metric', 'about 19 km to your left'],
  [18.9, 'right', 'imperial', 'about 11 mi to your right'],
  [5, 'left', 'imperial', 'about 3 mi to your left'],
  [4.999, 'left', 'metric', 'on the direct route'],
  [0, 'onRoute', 'imperial', 'on the direct route'],
  [50.2, 'ahead', 'metric', 'about 50 km beyond your destination'],
  [30, 'behind', 'metric', 'about 30 km behind you as you leave'],
])('%d km, %s, in %s units is "%s"', (minDistanceKm, routeSide, units, expected) => {
  expect(describeStormPosition({minDistanceKm, routeSide}, units)).toBe(expected);
});

test.each([
  [0, 0, 'at takeoff'],
  [75, 75, '1 h 15 min in'],
  [120, 120, 'at landing'],
  [0, 20, 'in the first 20 min'],
  [20, 45, '20–45 min in'],
  [100, 120, 'in the last 20 min'],
  [0, 120, 'from takeoff to landing'],
])('minutes %d to %d of 120 are "%s"', (startMin, endMin, expected) => {
  expect(describePassingPeriod(startMin, endMin, {airborneMinutes: 120})).toBe(expected);
});

test.each([
  ['away', 'left', 'moving away from the route at about 20 mph'],
  ['across', 'onRoute', 'moving across the route at about 20 mph'],
  ['across', 'ahead', 'moving past the airport at about 20 mph'],
  ['stationary', 'left', 'barely moving'],
])('motion %s on side %s is "%s"', (relativeToRoute, side, expected) => {
  expect(describeStormMotion({relativeToRoute, speedKmh: 32}, side, 'imperial')).toBe(expected);
});
