import fc from 'fast-check';
import {createBandedForecast, FORECAST_ARBITRARY} from 'test/factories/forecastBands';
import {createForecast, createStorm} from 'test/factories/forecasts';
import {
  layOutAxisLabels,
  layOutPeakLabel,
  layOutStormMarks,
  STORM_MARK_SIZE,
} from 'utils/forecast/profileLabels';

const WIDTH = 326;
const WIDTH_ARBITRARY = fc.integer({min: 256, max: 700});

function expectDisjointWithin(items, chartWidth) {
  const itemEdges = items.flatMap(({x, width}) => [x - width / 2, x + width / 2]);
  const edges = [0, ...itemEdges, chartWidth].map(Math.round);
  expect(edges).toEqual([...edges].sort((first, second) => first - second));
}

test('storm marks stay inside the chart and never overlap', () => {
  const property = fc.property(FORECAST_ARBITRARY, WIDTH_ARBITRARY, (forecast, width) => {
    const marks = layOutStormMarks(forecast, width).map(x => ({x, width: STORM_MARK_SIZE}));
    expect(marks.length > 0).toBe(forecast.storms?.length > 0);
    expectDisjointWithin(marks, width);
  });
  fc.assert(property, {seed: 1});
});

test('axis labels stay inside the chart and never overlap with large text', () => {
  const property = fc.property(FORECAST_ARBITRARY, WIDTH_ARBITRARY, (forecast, width) => {
    expectDisjointWithin(layOutAxisLabels(forecast, width, 1.4), width);
  });
  fc.assert(property, {seed: 1});
});

test.each([
  [25, ['Takeoff', '10 min', '20 min', 'Landing']],
  [900, ['Takeoff', '3 h', '6 h', '9 h', '12 h', 'Landing']],
])('a flight of %i min has the axis labels %j', (minutes, expectedTexts) => {
  const labels = layOutAxisLabels(createBandedForecast([['smooth', minutes]]), WIDTH, 1);
  expect(labels.map(label => label.text)).toEqual(expectedTexts);
});

test('the peak label is the duration of the longest of the strongest patches', () => {
  const forecast = createBandedForecast([
    ['moderate', 5],
    ['light', 50],
    ['moderate', 12],
  ]);
  expect(layOutPeakLabel(forecast, WIDTH, 1).text).toBe('12 min');
});

test('the peak label is omitted after its patch', () => {
  expect(layOutPeakLabel(createForecast(), WIDTH, 1, 104)).toBeNull();
});

test('the peak label is omitted under a storm mark', () => {
  const forecast = createForecast({storms: [createStorm({atMin: 96})]});
  expect(layOutPeakLabel(forecast, WIDTH, 1)).toBeNull();
});
