import {geoDistance} from 'd3-geo';
import fc from 'fast-check';
import {LAX, SYD} from 'test/factories/airports';
import {
  computeCourseDeg,
  convertToPosition,
  convertToTrackPoint,
  createRouteFrame,
} from 'utils/geometry/routeFrame';

const ZERO = {lat: 0, lon: 0};
const PACIFIC_FRAME = createRouteFrame(LAX, SYD);

test('a point north of an eastbound route is on the left', () => {
  const frame = createRouteFrame(ZERO, {lat: 0, lon: 10});
  const {alongKm, crossKm} = convertToTrackPoint(frame, {lat: 0.16188, lon: 1.12415});
  expect(alongKm).toBeCloseTo(125, 1);
  expect(crossKm).toBeCloseTo(-18, 1);
});

test('the length is the great-circle distance', () => {
  const expectedKm = geoDistance([LAX.lon, LAX.lat], [SYD.lon, SYD.lat]) * 6371;
  expect(PACIFIC_FRAME.lengthKm).toBeCloseTo(expectedKm);
});

test('a longitude beyond 180 equals its wrapped value', () => {
  const {alongKm, crossKm} = convertToTrackPoint(PACIFIC_FRAME, {lat: -15, lon: -178});
  expect(convertToTrackPoint(PACIFIC_FRAME, {lat: -15, lon: 182})).toEqual({
    alongKm: expect.closeTo(alongKm),
    crossKm: expect.closeTo(crossKm),
  });
});

test('the two conversions are inverses', () => {
  const property = fc.property(
    fc.integer({min: -500, max: 13_000}),
    fc.integer({min: -900, max: 900}),
    (alongKm, crossKm) => {
      const position = convertToPosition(PACIFIC_FRAME, {alongKm, crossKm});
      expect(convertToTrackPoint(PACIFIC_FRAME, position)).toEqual({
        alongKm: expect.closeTo(alongKm),
        crossKm: expect.closeTo(crossKm),
      });
    },
  );
  fc.assert(property, {seed: 3});
});

test.each([
  [{lat: 0, lon: 10}, 90],
  [{lat: -10, lon: 0}, 180],
  [{lat: 0, lon: -10}, 270],
  [{lat: 45, lon: 90}, 45],
])('the initial course to %j is %d degrees', (destination, expectedDeg) => {
  expect(computeCourseDeg(createRouteFrame(ZERO, destination), ZERO)).toBeCloseTo(expectedDeg);
});

test('the course is east at the northernmost point of a great circle', () => {
  const vertex = {lat: 45, lon: 90};
  expect(computeCourseDeg(createRouteFrame(ZERO, vertex), vertex)).toBeCloseTo(90);
});
