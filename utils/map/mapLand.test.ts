import {BOS, HKG, JFK, LAX, SYD} from 'test/factories/airports';
import {computeSignedDistance} from 'utils/geometry/outline';
import {convertToTrackPoint, createRouteFrame} from 'utils/geometry/routeFrame';
import {projectRouteLand} from 'utils/map/mapLand';

test.each([
  ['Fiji, beside the antimeridian', LAX, SYD, {lat: -17.8, lon: 178}, true],
  ['the Tasman Sea', LAX, SYD, {lat: -35, lon: 160}, false],
  ['Greenland', JFK, HKG, {lat: 78, lon: -50}, true],
  ['the North Pole', JFK, HKG, {lat: 90, lon: 0}, false],
  ['Long Island', JFK, BOS, {lat: 40.83, lon: -73}, true],
  ['Long Island Sound', JFK, BOS, {lat: 41.1, lon: -72.8}, false],
])('the land path tells land from sea at %s', (_, origin, destination, position, isLand) => {
  const frame = createRouteFrame(origin, destination);
  const {alongKm, crossKm} = convertToTrackPoint(frame, position);

  const rings = projectRouteLand(frame, 2000)
    .land.match(/[^MZ]+/g)
    .map(ring => ring.split('L').map(point => point.split(',').map(Number)));

  expect(rings.some(ring => computeSignedDistance(ring, [alongKm, crossKm]) > 0)).toBe(isLand);
});
