import {BOS, HKG, JFK, LAX, SFO, SYD} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {createForecast, createStorm} from 'test/factories/forecasts';
import {computeSignedDistance} from 'utils/geometry/outline';
import {convertToPosition, convertToTrackPoint, createRouteFrame} from 'utils/geometry/routeFrame';
import {projectRouteLand} from 'utils/map/mapLand';
import {createPreviewScene} from 'utils/map/mapPreview';
import {
  buildMapRoute,
  computeSteadyAngleDeg,
  layOutStormPins,
  listAirportPoints,
} from 'utils/map/mapRoute';

const FRAME = createRouteFrame(SFO, JFK);

function createStormAt(alongKm, crossKm) {
  return createStorm({...convertToPosition(FRAME, {alongKm, crossKm}), minDistanceKm: crossKm});
}

test('of two crowded storms, the one that passes closer gets the pin', () => {
  const storms = [createStormAt(1000, 60), createStormAt(1030, 20), createStormAt(2000, 90)];

  expect(layOutStormPins(FRAME, storms, 0.2, 'metric').map(pin => pin.label)).toEqual([
    'Storm 2, about 20 km to your right',
    'Storm 3, about 90 km to your right',
  ]);
});

test.each([JFK, BOS])(
  'a diverted flight’s route ends where its forecast does, at $iata',
  airport => {
    const forecast = createForecast({destination: {lat: airport.lat, lon: airport.lon}});

    expect(buildMapRoute(FRAME, createFlight({divertedTo: BOS}), forecast).destination).toBe(
      airport,
    );
  },
);

test('an airport’s code is on the side away from the route', () => {
  const route = {origin: SFO, destination: LAX, frame: createRouteFrame(SFO, LAX)};

  expect(listAirportPoints(route).map(airport => airport.isLabelAbove)).toEqual([true, false]);
});

test('a polar flight points up at departure and down at arrival', () => {
  const frame = createRouteFrame(JFK, HKG);

  const descents = [0, frame.lengthKm].map(alongKm =>
    Math.sin((computeSteadyAngleDeg(frame, alongKm) * Math.PI) / 180),
  );

  expect(descents.map(Math.round)).toEqual([-1, 1]);
});

test.each([
  ['Fiji, beside the antimeridian', LAX, SYD, {lat: -17.8, lon: 178}, true],
  ['the Tasman Sea', LAX, SYD, {lat: -35, lon: 160}, false],
  ['Greenland', JFK, HKG, {lat: 78, lon: -50}, true],
  ['the North Pole', JFK, HKG, {lat: 90, lon: 0}, false],
  ['Long Island', JFK, BOS, {lat: 40.83, lon: -73}, true],
  ['Long Island Sound', JFK, BOS, {lat: 41.1, lon: -72.8}, false],
])('%s is drawn as it is', (_, origin, destination, position, isLand) => {
  const frame = createRouteFrame(origin, destination);
  const {alongKm, crossKm} = convertToTrackPoint(frame, position);

  const rings = projectRouteLand(frame, 2000)
    .land.match(/[^MZ]+/g)
    .map(ring => ring.split('L').map(point => point.split(',').map(Number)));

  expect(rings.some(ring => computeSignedDistance(ring, [alongKm, crossKm]) > 0)).toBe(isLand);
});

test.each([
  [JFK, BOS],
  [LAX, SYD],
  [JFK, HKG],
])('the preview holds route %# whole', (origin, destination) => {
  const frame = createRouteFrame(origin, destination);
  const {projectPoint} = createPreviewScene(frame, 320, 180);

  const points = [0, 0.25, 0.5, 0.75, 1].map(share => projectPoint([share * frame.lengthKm, 0]));

  expect(points.filter(([x, y]) => Math.abs(x - 160) > 130 || Math.abs(y - 90) > 60)).toEqual([]);
});
