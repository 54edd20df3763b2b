import {SFO} from 'test/factories/airports';
import {createForecast} from 'test/factories/forecasts';
import {createAdvisory, createStormAt} from 'test/factories/storms';
import {
  describeAdvisory,
  explainEmptyStormList,
  summarizeStorms,
} from 'utils/storms/stormSummaryText';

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

test.each([
  [0, 'onRoute', 'The direct route crosses this area.'],
  [3, 'onRoute', 'The direct route skirts this area.'],
  [45.5, 'right', 'The area starts about 45 km to your right.'],
])(
  'an advisory at %d km with no motion or top gives its position and expiry',
  (minDistanceKm, routeSide, expected) => {
    const advisory = createAdvisory({minDistanceKm, routeSide, motion: null, topAltitudeFt: null});
    expect(describeAdvisory(advisory, createForecast(), SFO, 'metric').text).toBe(
      `${expected} In effect until 3:00 PM San Francisco time.`,
    );
  },
);
