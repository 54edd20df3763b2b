import {buildReplayArc, getArcFrame, getReplayDurationMs} from 'utils/globe/replayArc';

function buildArc(...coordinates) {
  return buildReplayArc(coordinates.map(([x, y]) => ({x, y})));
}

test.each([
  [0, 10_000],
  [7500, 20_000],
  [15_000, 30_000],
  [20_000, 30_000],
])('a flight of %d km replays in %d ms', (distanceKm, expectedMs) => {
  expect(getReplayDurationMs(distanceKm)).toBe(expectedMs);
});

test.each([
  [0, {x: 0, y: 0, flownLength: 0}],
  [0.25, {x: 15, y: 20, flownLength: 25}],
  [1, {x: 40, y: 40, flownLength: 60}],
])('the frame at progress %d is interpolated along the arc', (progress, expectedFrame) => {
  expect(getArcFrame(buildArc([0, 0], [30, 40], [40, 40]), progress)).toMatchObject(expectedFrame);
});

test('a westbound plane does not spin where its heading passes 180°', () => {
  const arc = buildArc([90, 10], [60, 0], [30, 0], [0, 10]);
  expect(Math.cos(getArcFrame(arc, 0.5).rotationRad)).toBeCloseTo(-1);
});
