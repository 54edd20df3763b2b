import {BOS, HKG, JFK, LAX, SYD} from 'test/factories/airports';
import {createRouteFrame} from 'utils/geometry/routeFrame';
import {createPreviewScene} from 'utils/map/mapPreview';

test.each([
  [JFK, BOS],
  [LAX, SYD],
  [JFK, HKG],
])('route %# fits inside the preview', (origin, destination) => {
  const frame = createRouteFrame(origin, destination);
  const {projectPoint} = createPreviewScene(frame, 320, 180);

  const points = [0, 0.25, 0.5, 0.75, 1].map(share => projectPoint([share * frame.lengthKm, 0]));

  expect(points.filter(([x, y]) => Math.abs(x - 160) > 130 || Math.abs(y - 90) > 60)).toEqual([]);
});
