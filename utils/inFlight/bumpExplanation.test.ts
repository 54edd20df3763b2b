import {createBandedForecast} from 'test/factories/forecastBands';
import {createForecast, createStorm} from 'test/factories/forecasts';
import {explainBumps, selectExplainers} from 'utils/inFlight/bumpExplanation';

test.each([
  [72, 'These bumps weren’t in the forecast', 'too small for a weather model'],
  [73, 'Bumps were forecast near here', 'the moderate patch, a little early'],
  [
    94,
    'Bumps were forecast here',
    'wind over mountains. Expect moderate bumps for about 10 minutes',
  ],
  [110, 'Bumps were forecast near here', 'the moderate patch, a little late'],
  [305, 'Bumps are common late in a flight', 'unknown'],
])('bumps at minute %i are explained as "%s"', (elapsedMinutes, headline, expectedPhrase) => {
  expect(explainBumps(createForecast(), elapsedMinutes)).toEqual({
    headline,
    text: expect.stringContaining(expectedPhrase),
  });
});

test('bumps inside a coverage gap have an unknown cause', () => {
  expect(explainBumps(createBandedForecast([[null, 60]]), 30).text).toContain('unknown');
});

test.each([
  [19, ['sounds', 'mountains']],
  [20, ['mountains', 'stormAvoidance']],
  [150, ['stormAvoidance', 'wingFlex']],
  [250, ['wingFlex', 'turbulence']],
  [285, ['sounds', 'circling']],
])('the explainers at minute %i are %j', (elapsedMinutes, expectedIds) => {
  const forecast = createForecast({storms: [createStorm()]});
  expect(selectExplainers(forecast, elapsedMinutes)).toEqual(expectedIds);
});
