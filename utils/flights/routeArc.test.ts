import {ARC_WIDTH, traceRouteArc} from 'utils/flights/routeArc';

test('halfway, the plane is level at the center', () => {
  expect(traceRouteArc(0.5).plane).toMatchObject({x: ARC_WIDTH / 2, rotationDeg: 0});
});

test('the plane points up in the first half and down in the second', () => {
  expect(traceRouteArc(0.25).plane.rotationDeg).toBeLessThan(0);
  expect(traceRouteArc(0.75).plane.rotationDeg).toBeGreaterThan(0);
});

test.each([0, 1])('at share %i, the plane stays inside the drawing', share => {
  const {x, size} = traceRouteArc(share).plane;
  expect(Math.abs(x - ARC_WIDTH / 2) + size / 2).toBeLessThanOrEqual(ARC_WIDTH / 2);
});
