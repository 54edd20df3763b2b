import {ARC_WIDTH, traceRouteArc} from 'utils/flights/routeArc';

test('halfway, the plane is level at the center', () => {
  expect(traceRouteArc(0.5).plane).toMatchObject({x: ARC_WIDTH / 2, rotationDeg: 0});
});

test('the plane points up in the first half and down in the second', () => {
  expect(traceRouteArc(0.25).plane.rotationDeg).toBeLessThan(0);
  expect(traceRouteArc(0.75).plane.rotationDeg).toBeGreaterThan(0);
});

test.each([0, 1])('at fraction %i, the plane stays inside the drawing', fraction => {
  const {x, size} = traceRouteArc(fraction).plane;
  expect(Math.abs(x - ARC_WIDTH / 2) + size / 2).toBeLessThanOrEqual(ARC_WIDTH / 2);
});

test('at the destination, the plane points down by less than 10 degrees', () => {
  expect(traceRouteArc(1).plane.rotationDeg).toBeLessThan(10);
});
