import {createFlight} from 'test/factories/flights';
import {createForecast, createSegment} from 'test/factories/forecasts';
import {createRouteMap} from 'test/factories/routeMaps';
import {buildMapTimeline, findAdjacentMinute, getMapMoment} from 'utils/map/mapTimeline';

const MAP = createRouteMap();
const TIMELINE = buildMapTimeline(createFlight(), createForecast());

test('the timeline spans block time, and counts from takeoff', () => {
  expect(TIMELINE).toMatchObject({startMin: -15, endMin: 310});
});

test('a taxi longer than the forecast allows for leaves the whole flight on the timeline', () => {
  const flight = createFlight({takeoffAt: '2027-07-15T20:20:00Z'});

  expect(buildMapTimeline(flight, createForecast())).toMatchObject({startMin: -20, endMin: 305});
});

test.each([
  [-15, {phase: 'taxiOut', alongKm: 0, frame: MAP.frames[0]}],
  [0, {phase: 'airborne', altitudeFt: 0}],
  [87, {intensity: 'smooth'}],
  [88, {intensity: 'moderate', alongKm: expect.closeTo(1198, 0), frame: MAP.frames[2]}],
  [310, {phase: 'taxiIn', alongKm: 4152, frame: MAP.frames[9]}],
])('the moment at minute %d', (minute, expected) => {
  expect(getMapMoment(MAP, TIMELINE, minute)).toMatchObject(expected);
});

test('a coverage gap has no intensity', () => {
  const forecast = createForecast({
    segments: [createSegment(0, 200, 'smooth')],
    coverageGaps: [{startMin: 200, endMin: 305}],
  });

  expect(getMapMoment(MAP, buildMapTimeline(createFlight(), forecast), 305).intensity).toBeNull();
});

test('a map saved for another flight time still ends at the destination', () => {
  const timeline = buildMapTimeline(createFlight(), createForecast({airborneMinutes: 280}));

  expect(getMapMoment(MAP, timeline, 280).alongKm).toBeCloseTo(4152);
});

test.each([
  [0, 1, 15],
  [75, 1, 88],
  [110, -1, 104],
  [305, 1, 310],
  [-15, -1, -15],
])(
  'a screen reader steps from minute %d in direction %d to minute %d',
  (minute, direction, expectedMinute) => {
    expect(findAdjacentMinute(TIMELINE, minute, direction)).toBe(expectedMinute);
  },
);
