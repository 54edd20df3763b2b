import fc from 'fast-check';
import {BOS, JFK, LAX, LHR, SYD} from 'test/factories/airports';
import {createAirportAt, createFlownFlight} from 'test/factories/flownFlights';
import {ANY_POSITION, parsePathPoints} from 'test/support/globe';
import {movePosition} from 'utils/geometry/sphere';
import {measureClearance} from 'utils/globe/camera';
import {buildLogbookScene} from 'utils/globe/logbookScene';

const LAYOUT = {canvas: {width: 390, height: 400}, horizonY: 119, bottomY: 364};

function buildScene(...routes) {
  const flights = routes.map(([origin, destination]) => createFlownFlight({origin, destination}));
  return buildLogbookScene(flights, LAYOUT);
}

function createShortRoute(name, position) {
  return [
    createAirportAt(`${name}1`, position),
    createAirportAt(`${name}2`, movePosition(position, 70, 10)),
  ];
}

test('a route flown three times, in both directions, is drawn once', () => {
  const {routesPath} = buildScene([JFK, LHR], [LHR, JFK], [JFK, LHR]);
  expect(routesPath.match(/M/g)).toHaveLength(1);
});

test('the camera faces most of the flights, and one on the far side is not drawn', () => {
  fc.assert(
    fc.property(ANY_POSITION, position => {
      const nearRoute = createShortRoute('near', position);
      const expectedScene = buildScene(nearRoute, nearRoute);
      const farRoute = createShortRoute('far', movePosition(expectedScene.camera.nadir, 0, 180));
      expect(buildScene(farRoute, nearRoute, nearRoute)).toEqual({...expectedScene, routeCount: 2});
    }),
    {seed: 1, numRuns: 50},
  );
});

test.each([
  ['a hop', JFK, BOS],
  ['a flight across the antimeridian', LAX, SYD],
])('%s is one line that is wholly in view', (_, origin, destination) => {
  const {routesPath, airportsPath} = buildScene([origin, destination]);
  const view = {x: 0, y: 0, width: 390, height: LAYOUT.bottomY};
  expect(routesPath.match(/M/g)).toHaveLength(1);
  expect(parsePathPoints(airportsPath).map(point => measureClearance(view, point))).toEqual([0, 0]);
});

test('short flights get a closer view than long ones', () => {
  expect(buildScene([JFK, BOS]).camera.radius).toBeGreaterThan(
    buildScene([LAX, LHR]).camera.radius,
  );
});
