import fc from 'fast-check';
import {BOS, HKG, JFK, LAX, SFO, SYD} from 'test/factories/airports';
import {createAirportAt, createFlownFlight} from 'test/factories/flownFlights';
import {ANY_POSITION, measureDistance} from 'test/support/globe';
import {getAirportPosition, movePosition} from 'utils/geometry/sphere';
import {areOverlapping} from 'utils/globe/airportLabels';
import {createPointProjector, measureClearance} from 'utils/globe/camera';
import {buildReplayRoute} from 'utils/globe/replayRoute';
import {buildReplayScene, SIDE_VIEW_HEIGHT_SHARE} from 'utils/globe/replayScene';

const KM_PER_DEGREE = 111.19;

function createLayout(width, height) {
  return {canvas: {width, height: height + 140}, viewport: {x: 0, y: 100, width, height}};
}

function createFlightFrom(position, bearingDeg, spanDeg) {
  const origin = createAirportAt('AAA', position);
  const destination = createAirportAt('BBB', movePosition(position, bearingDeg, spanDeg));
  return createFlownFlight({origin, destination});
}

const LAYOUT = createLayout(390, 520);

function assertForAnyFlight(checkScene) {
  const anyFlight = fc
    .tuple(
      ANY_POSITION,
      fc.integer({min: 0, max: 359}),
      fc.oneof(fc.constantFrom(0.02, 1.8, 179.9, 180), fc.integer({min: 1, max: 180})),
      fc.integer({min: 0, max: 5}),
    )
    .map(([position, bearingDeg, spanDeg, variant]) => {
      const flight = createFlightFrom(position, bearingDeg, spanDeg);
      return {...flight, divertedTo: variant === 5 ? flight.origin : null};
    });
  const anyLayout = fc.constantFrom(LAYOUT, createLayout(320, 240), createLayout(820, 860));
  fc.assert(
    fc.property(anyFlight, anyLayout, (flight, layout) => {
      checkScene(buildReplayScene(flight, layout), flight, layout.viewport);
    }),
    {seed: 1, numRuns: 300},
  );
}

test('no part of any route is on the far side', () => {
  assertForAnyFlight(({camera}, flight) => {
    expect(buildReplayRoute(flight).positions.map(createPointProjector(camera))).not.toContain(
      null,
    );
  });
});

test('any arc stays inside the viewport', () => {
  assertForAnyFlight(({arc}, _, viewport) => {
    expect(Math.max(...arc.map(frame => measureClearance(viewport, frame)))).toBe(0);
  });
});

test('any label stays inside the viewport', () => {
  assertForAnyFlight(({labels}, _, viewport) => {
    const corners = labels.flatMap(({box}) => [box, {x: box.x + box.width, y: box.y + box.height}]);
    expect(Math.max(...corners.map(corner => measureClearance(viewport, corner)))).toBe(0);
  });
});

test('no label reaches the side view of the painted plane', () => {
  assertForAnyFlight(({labels}, _, {y, height}) => {
    const sideViewY = y + height * (1 - SIDE_VIEW_HEIGHT_SHARE);
    expect(Math.max(...labels.map(({box}) => box.y + box.height))).toBeLessThanOrEqual(sideViewY);
  });
});

test('labels never overlap', () => {
  assertForAnyFlight(({labels: [first, second]}) => {
    fc.pre(second !== undefined);
    expect(areOverlapping(first.box, second.box)).toBe(false);
  });
});

test.each([
  [200, 0],
  [200, 90],
  [15_000, 0],
  [15_000, 90],
])(
  'a flight of %d km on bearing %d spans a fifth of the screen or more',
  (distanceKm, bearingDeg) => {
    const flight = createFlightFrom([10, 45], bearingDeg, distanceKm / KM_PER_DEGREE);
    expect(measureDistance(...buildReplayScene(flight, LAYOUT).markers)).toBeGreaterThan(390 / 5);
  },
);

test('Los Angeles to Sydney crosses the Pacific', () => {
  const {positions} = buildReplayRoute(createFlownFlight({origin: LAX, destination: SYD}));
  expect(Math.min(...positions.map(([lon]) => Math.abs(lon)))).toBeCloseTo(-LAX.lon);
});

test.each([
  ['the antimeridian', LAX, SYD],
  ['the Arctic', JFK, HKG],
])('an arc across %s has no jump', (_, origin, destination) => {
  const {arc} = buildReplayScene(createFlownFlight({origin, destination}), LAYOUT);
  const stepLengths = arc.slice(1).map((frame, index) => measureDistance(frame, arc[index]));
  expect(Math.max(...stepLengths)).toBeLessThan(6);
});

test('a diverted flight ends at the actual arrival airport', () => {
  const {arc, camera, labels} = buildReplayScene(createFlownFlight({divertedTo: BOS}), LAYOUT);
  const expectedPoint = createPointProjector(camera)(getAirportPosition(BOS));
  expect(measureDistance(arc.at(-1), expectedPoint)).toBeCloseTo(0);
  expect(labels.map(label => label.code)).toEqual(['SFO', 'BOS']);
});

test('a flight that returned to its origin is a loop with one label', () => {
  const {arc, labels} = buildReplayScene(createFlownFlight({divertedTo: SFO}), LAYOUT);
  expect(measureDistance(arc[0], arc.at(-1))).toBeCloseTo(0);
  expect(arc.at(-1).flownLength).toBeGreaterThan(200);
  expect(labels.map(label => label.code)).toEqual(['SFO']);
});
