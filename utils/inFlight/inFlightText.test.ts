import fc from 'fast-check';
import {createBandedForecast, FORECAST_ARBITRARY} from 'test/factories/forecastBands';
import {createForecast} from 'test/factories/forecasts';
import {findWordingViolations} from 'test/support/wording';
import {listPeriods} from 'utils/forecast/forecastPeriods';
import {describePeriod, describeProfile} from 'utils/forecast/forecastText';
import {CREW_RESPONSE_TEXT, explainBumps} from 'utils/inFlight/bumpExplanation';
import {
  describePosition,
  describeRide,
  describeStart,
  formatApproximateDuration,
} from 'utils/inFlight/inFlightText';
import {describeNextStorm} from 'utils/inFlight/nextStormText';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 30};

function listMinutes(startMin, endMin) {
  return Array.from({length: endMin - startMin}, (_, index) => startMin + index);
}

function listSentences(forecast) {
  const timedSentences = listMinutes(0, forecast.airborneMinutes + 1).flatMap(elapsedMinutes => [
    describePosition({phase: 'enRoute', elapsedMinutes}),
    ...Object.values(describeRide(forecast, elapsedMinutes)),
    ...Object.values(explainBumps(forecast, elapsedMinutes)),
    describeNextStorm(forecast, elapsedMinutes, 'metric'),
    describeNextStorm(forecast, elapsedMinutes, 'imperial'),
  ]);
  return [
    ...new Set(timedSentences),
    ...Object.values(describeStart(forecast, {atMs: 0}, 'UTC')),
    ...listPeriods(forecast).map(describePeriod),
    describeProfile(forecast),
    CREW_RESPONSE_TEXT,
  ];
}

test.each([
  [1, 'about a minute'],
  [29, 'about 29 minutes'],
  [33, 'about 35 minutes'],
  [59, 'about 1 h'],
  [81, 'about 1 h 20 min'],
])('%i min is formatted as "%s"', (minutes, expectedText) => {
  expect(formatApproximateDuration(minutes)).toBe(expectedText);
});

test.each([
  [67, 'Looking smooth for about 21 minutes'],
  [68, 'Bumps expected in about 20 minutes'],
  [88, 'Moderate bumps for about 16 minutes'],
  [103, 'Moderate bumps for about a minute'],
  [104, 'Looking smooth from here to landing'],
  [305, 'That’s as far as the forecast goes'],
])('the headline at minute %i is "%s"', (elapsedMinutes, expectedHeadline) => {
  expect(describeRide(createForecast(), elapsedMinutes).headline).toBe(expectedHeadline);
});

test('the next patch has its duration, its cause and what follows it', () => {
  expect(describeRide(createForecast(), 76).text).toBe(
    'Moderate bumps for about 16 minutes, from wind over mountains. Then smooth to landing.',
  );
});

test('rough air is named when it lies behind lighter bumps in the same patch', () => {
  const forecast = createBandedForecast([
    ['smooth', 10],
    ['light', 5],
    ['moderate', 5],
    ['rough', 5],
  ]);
  expect(describeRide(forecast, 0).text).toContain('rough air');
});

test('smooth air before a coverage gap is not extended to landing', () => {
  expect(
    describeRide(
      createBandedForecast([
        ['smooth', 10],
        [null, 50],
      ]),
      0,
    ),
  ).toEqual({
    headline: 'Looking smooth for about 10 minutes',
    text: 'After that, we have no forecast for about 50 minutes.',
  });
});

test('every minute of a coverage gap is described as unknown', () => {
  const property = fc.property(FORECAST_ARBITRARY, forecast => {
    const texts = forecast.coverageGaps
      .flatMap(gap => listMinutes(gap.startMin, gap.endMin))
      .map(elapsedMinutes => describeRide(forecast, elapsedMinutes).text);
    expect(texts.filter(text => !text.startsWith('How it will feel is unknown'))).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the sentences of every minute follow the wording rules', () => {
  const property = fc.property(FORECAST_ARBITRARY, forecast => {
    expect(listSentences(forecast).flatMap(findWordingViolations)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no sentence claims a takeoff or a landing, or counts seconds', () => {
  const text = listSentences(createForecast()).join(' ');
  expect(text).not.toMatch(/taken off|took off|landed|arrived|seconds/);
});
