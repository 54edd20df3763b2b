import fc from 'fast-check';
import {
  createFortyStorms,
  createStormAt,
  createStormBeyondAirport,
  SAMPLE_FRAME,
} from 'test/factories/storms';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {
  computeCloseUpLayout,
  computeOverviewLayout,
  groupStormsForCloseUps,
  PLOT_HEIGHT,
  POINTS_PER_KM,
  ROUTE_Y,
} from 'utils/storms/stormChartLayout';

const WIDTH = 210;
const TOLERANCE = 0.001;
const PROPERTY_OPTIONS = {seed: 40, numRuns: 50};

const stormsArbitrary = fc
  .array(fc.tuple(fc.nat(4150), fc.integer({min: 5, max: 100}), fc.constantFrom(-1, 1)), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  })
  .map(placements =>
    placements
      .sort((first, second) => first[0] - second[0])
      .map(([alongKm, distanceKm, sign]) => createStormAt(alongKm, sign * distanceKm)),
  );

function expectTargetInsidePlot({center: [x, y]}) {
  expect(Math.min(x, WIDTH - x, y, PLOT_HEIGHT - y)).toBeGreaterThan(
    MIN_TOUCH_SIZE / 2 - TOLERANCE,
  );
}

test('the nearest edge of every symbol is at its true distance, on its side', () => {
  const property = fc.property(stormsArbitrary, storms => {
    for (const {storm, center, radius} of computeOverviewLayout(SAMPLE_FRAME, storms, WIDTH)
      .cells) {
      const offset = (center[1] - ROUTE_Y) * (storm.routeSide === 'right' ? 1 : -1);
      expect((offset - radius) / POINTS_PER_KM).toBeCloseTo(storm.minDistanceKm);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every crowded cell lies in a full-size zoom area inside the plot', () => {
  const property = fc.property(stormsArbitrary, storms => {
    const {cells, zoomAreas} = computeOverviewLayout(SAMPLE_FRAME, storms, WIDTH);
    for (const {center} of cells.filter(cell => cell.isCrowded)) {
      const {left, right} = zoomAreas.find(
        area => area.left <= center[0] && center[0] <= area.right,
      );
      expect(right - left).toBeGreaterThan(MIN_TOUCH_SIZE - TOLERANCE);
      expect(right).toBeLessThanOrEqual(WIDTH);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the close-ups give every storm a touch target inside the plot', () => {
  const property = fc.property(stormsArbitrary, storms => {
    const cells = groupStormsForCloseUps(SAMPLE_FRAME, storms, WIDTH).flatMap(
      group => computeCloseUpLayout(SAMPLE_FRAME, group, WIDTH).cells,
    );
    expect(cells).toHaveLength(storms.length);
    cells.forEach(expectTargetInsidePlot);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a close-up has room for a storm behind the origin', () => {
  const storms = [createStormBeyondAirport('behind', 90), createStormAt(250, 30)];
  for (const group of groupStormsForCloseUps(SAMPLE_FRAME, storms, WIDTH)) {
    computeCloseUpLayout(SAMPLE_FRAME, group, WIDTH).cells.forEach(expectTargetInsidePlot);
  }
});

test('an isolated storm keeps its pin beside crowded ones', () => {
  const storms = [...createFortyStorms(), createStormAt(4150, 90)];
  const {cells} = computeOverviewLayout(SAMPLE_FRAME, storms, WIDTH);
  expect(cells.filter(cell => !cell.isCrowded).map(cell => cell.storm.index)).toEqual([40]);
});

test('storms beyond the airports lie past the ends of the route, to scale', () => {
  const storms = [createStormBeyondAirport('behind', 30), createStormBeyondAirport('ahead', 50)];
  const {cells, originX, destinationX} = computeOverviewLayout(SAMPLE_FRAME, storms, WIDTH);
  expect(originX - cells[0].nearestEdge[0]).toBeCloseTo(30 * POINTS_PER_KM);
  expect(cells[1].nearestEdge[0] - destinationX).toBeCloseTo(50 * POINTS_PER_KM);
  cells.forEach(expectTargetInsidePlot);
});
