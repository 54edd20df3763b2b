import {createForecast, createStorm} from 'test/factories/forecasts';
import {describeNextStorm} from 'utils/inFlight/nextStormText';

test.each([
  [
    168,
    'Next storm in about 27 minutes, about 18 km to your right. This one is close; pilots route around storms.',
  ],
  [195, 'Next storm around now, about 18 km to your right.'],
  [196, 'You should be leaving the last forecast storm behind.'],
  [203, 'No more storms are forecast near your route.'],
])('the text at minute %i has "%s"', (elapsedMinutes, expectedText) => {
  const forecast = createForecast({storms: [createStorm()]});
  expect(describeNextStorm(forecast, elapsedMinutes, 'metric')).toContain(expectedText);
});

test('the closest of the nearby storms is described', () => {
  const storms = [createStorm({atMin: 192, minDistanceKm: 80}), createStorm()];
  expect(describeNextStorm(createForecast({storms}), 190, 'imperial')).toContain('about 11 mi');
});

test.each([
  [{storms: null}, 'isn’t available'],
  [{isStormCoveragePartial: true}, 'covers only part'],
  [{stormAdvisories: [{endMin: 100}]}, 'being tracked'],
])('a forecast with %j does not read as no storms', (overrides, expectedPhrase) => {
  expect(describeNextStorm(createForecast(overrides), 30, 'metric')).toContain(expectedPhrase);
});

test.each([
  [{isStormCoveragePartial: true}, 'covers only part'],
  [{stormAdvisories: [{startMin: 20, endMin: 100}]}, 'Before it, you pass an area'],
])('a distant storm with %j does not read as none before it', (overrides, expectedPhrase) => {
  const forecast = createForecast({storms: [createStorm()], ...overrides});
  expect(describeNextStorm(forecast, 30, 'metric')).toContain(expectedPhrase);
});

test('an advisory after the next storm is not mentioned', () => {
  const stormAdvisories = [{startMin: 250, endMin: 280}];
  const forecast = createForecast({storms: [createStorm()], stormAdvisories});
  expect(describeNextStorm(forecast, 30, 'metric')).not.toContain('tracked');
});
