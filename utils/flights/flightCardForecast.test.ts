import {SAMPLE_TIME} from 'dev/sampleLegs';
import {createFlight} from 'test/factories/flights';
import {createForecastOverview} from 'test/factories/forecasts';
import {getCardForecast} from 'utils/flights/flightCardForecast';

const SMOOTH_BAND = {minutes: 200, intensity: 'smooth'};
const UNCOVERED_BAND = {minutes: 105, intensity: null};

function getForecast(overrides) {
  return getCardForecast(createFlight(overrides), Date.parse(SAMPLE_TIME));
}

function getSmoothForecast(bands) {
  return getForecast({
    forecastOverview: createForecastOverview({overall: 'smooth', overallMinutes: 200, bands}),
  });
}

test('a fully covered smooth flight is smooth from takeoff to landing', () => {
  expect(getSmoothForecast([SMOOTH_BAND])).toMatchObject({
    durationText: 'from takeoff to landing',
    notes: [],
  });
});

test('a partly covered smooth flight claims only the covered minutes', () => {
  expect(getSmoothForecast([SMOOTH_BAND, UNCOVERED_BAND])).toMatchObject({
    durationText: 'for about 3 h 20 min',
    notes: ['Part of the route has no forecast'],
  });
});

test('a forecast without a covered sample has no rating', () => {
  const forecastOverview = createForecastOverview({overall: null, bands: [UNCOVERED_BAND]});
  expect(getForecast({forecastOverview}).kind).toBe('unavailable');
});

test.each([
  ['2027-07-21T14:20:00Z', 'Forecast available from Wed, 7:20 AM'],
  ['2027-07-22T14:20:00Z', 'Forecast available from Thu, Jul 22'],
])('a forecast that opens at %s reads "%s"', (forecastAvailableAt, expectedText) => {
  const overrides = {forecastState: 'notOpen', forecastOverview: null, forecastAvailableAt};
  expect(getForecast(overrides).text).toBe(expectedText);
});

test('a cached flight whose forecast has since opened names no past time', () => {
  const overrides = {
    forecastState: 'notOpen',
    forecastOverview: null,
    forecastAvailableAt: SAMPLE_TIME,
  };
  expect(getForecast(overrides).text).toBe('The forecast isn’t on this phone yet');
});

test.each(['landed', 'cancelled'])('a %s flight shows no forecast', status => {
  expect(getForecast({status})).toBeNull();
});
