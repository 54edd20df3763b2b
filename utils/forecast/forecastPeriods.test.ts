import fc from 'fast-check';
import {createBandedForecast, FORECAST_ARBITRARY} from 'test/factories/forecastBands';
import {
  groupShortLightRuns,
  listIntensityTotals,
  listPeriods,
} from 'utils/forecast/forecastPeriods';

function countRows(...bands) {
  return groupShortLightRuns(listPeriods(createBandedForecast(bands))).length;
}

test('coverage gaps are ordered among the segments', () => {
  const forecast = createBandedForecast([
    ['smooth', 10],
    [null, 20],
    ['light', 5],
  ]);
  expect(listPeriods(forecast).map(period => period.intensity)).toEqual(['smooth', null, 'light']);
});

test('totals count a coverage gap apart from smooth air', () => {
  const forecast = createBandedForecast([
    ['smooth', 10],
    [null, 20],
    ['smooth', 5],
  ]);
  expect(listIntensityTotals(forecast)).toEqual([
    {intensity: 'smooth', minutes: 15},
    {intensity: null, minutes: 20},
  ]);
});

describe('groupShortLightRuns', () => {
  test('groups three light segments of up to 20 min that are up to 30 min apart', () => {
    expect(countRows(['light', 20], ['smooth', 30], ['light', 5], ['light', 5])).toBe(1);
  });

  test('does not group two light segments', () => {
    expect(countRows(['light', 5], ['smooth', 5], ['light', 5])).toBe(3);
  });

  test('does not group a light segment of 21 min', () => {
    expect(countRows(['light', 5], ['light', 21], ['light', 5])).toBe(3);
  });

  test.each([
    ['smooth', 31],
    ['moderate', 3],
    [null, 3],
  ])('ends a run at %s for %i min', (...band) => {
    expect(countRows(['light', 5], band, ['light', 5], ['light', 5])).toBe(4);
  });

  test('leaves the smooth segments around a run outside it', () => {
    expect(countRows(['smooth', 5], ['light', 5], ['light', 5], ['light', 5], ['smooth', 5])).toBe(
      3,
    );
  });

  test('keeps every period once, in order', () => {
    const property = fc.property(FORECAST_ARBITRARY, forecast => {
      const periods = listPeriods(forecast);
      expect(groupShortLightRuns(periods).flatMap(row => row.periods ?? row)).toEqual(periods);
    });
    fc.assert(property, {seed: 1});
  });
});
