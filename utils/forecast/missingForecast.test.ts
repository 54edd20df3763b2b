import {SAMPLE_TIME} from 'dev/sampleLegs';
import {createFlight} from 'test/factories/flights';
import {findWordingViolations} from 'test/support/wording';
import {describeMissingForecast, getMissingForecastReason} from 'utils/forecast/missingForecast';

describe.each([
  ['cancelled', {status: 'cancelled', forecastState: 'cancelled'}],
  ['past', {status: 'landed', forecastState: 'building'}],
  ['notOpen', {forecastState: 'notOpen', forecastAvailableAt: '2027-07-15T15:41:01Z'}],
  ['notDownloaded', {forecastState: 'notOpen', forecastAvailableAt: SAMPLE_TIME}],
  ['building', {forecastState: 'building'}],
  ['unavailable', {forecastState: 'unavailable'}],
])('the reason %s', (reason, overrides) => {
  const flight = createFlight(overrides);

  test('follows from the flight', () => {
    expect(getMissingForecastReason(flight, Date.parse(SAMPLE_TIME))).toBe(reason);
  });

  test('follows the wording rules', () => {
    const texts = Object.values(describeMissingForecast(reason, flight));
    expect(texts.flatMap(findWordingViolations)).toEqual([]);
  });
});
