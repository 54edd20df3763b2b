import {createForecast} from 'test/factories/forecasts';
import {createAdvisory, createStormAt} from 'test/factories/storms';
import {explainEmptyStormList, summarizeStorms} from 'utils/storms/stormSummaryText';

test.each([
  ['no storm data', {storms: null}, 'unknown'],
  ['partial storm data', {isStormCoveragePartial: true}, 'unknown'],
  ['an advisory', {stormAdvisories: [createAdvisory()]}, 'nearby'],
  ['complete storm data', {}, 'none'],
])('a forecast without cells and with %s has the matching status', (_, overrides, expected) => {
  const forecast = createForecast(overrides);
  expect(summarizeStorms(forecast, 'metric').status).toBe(expected);
  expect(explainEmptyStormList(forecast).status).toBe(expected);
});

test('the summary names the closest storm, not the first', () => {
  const forecast = createForecast({storms: [createStormAt(500, -74), createStormAt(900, 18.6)]});
  expect(summarizeStorms(forecast, 'metric').text).toBe('Closest about 18 km to your right');
});

test('the summary of a partial list says that part is unknown', () => {
  const forecast = createForecast({
    storms: [createStormAt(500, -74)],
    isStormCoveragePartial: true,
  });
  expect(summarizeStorms(forecast, 'metric').text).toBe(
    'About 74 km to your left. Part of the way is unknown.',
  );
});
