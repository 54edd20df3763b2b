import fc from 'fast-check';
import {createForecast, createSegment, createStorm} from 'test/factories/forecasts';
import {INTENSITIES} from 'utils/forecast/forecastPeriods';

/** A forecast from consecutive `[intensity, minutes]` pairs. A null intensity is a coverage gap. */
export function createBandedForecast(bands, overrides = {}) {
  const segments = [];
  const coverageGaps = [];
  let endMin = 0;
  for (const [intensity, minutes] of bands) {
    const startMin = endMin;
    endMin += minutes;
    if (intensity === null) {
      coverageGaps.push({startMin, endMin});
    } else {
      segments.push(createSegment(startMin, endMin, intensity));
    }
  }
  const rampMinutes = Math.min(20, endMin / 2);
  return createForecast({
    segments,
    coverageGaps,
    airborneMinutes: endMin,
    overall:
      INTENSITIES.findLast(value => bands.some(([intensity]) => intensity === value)) ?? null,
    profile: {
      atMin: [0, rampMinutes, endMin - rampMinutes, endMin],
      altitudeFt: [20, 37_000, 37_000, 20],
      terrainFt: [20, 6000, null, 20],
    },
    ...overrides,
  });
}

const BAND_ARBITRARY = fc.tuple(
  fc.constantFrom(...INTENSITIES, null),
  fc.integer({min: 1, max: 90}),
);

const STORM_ARBITRARY = fc.record({
  routePercent: fc.integer({min: 0, max: 100}),
  minDistanceKm: fc.integer({min: 0, max: 100}),
  routeSide: fc.constantFrom('left', 'right', 'ahead', 'behind'),
});

export const FORECAST_ARBITRARY = fc
  .tuple(
    fc.array(BAND_ARBITRARY, {minLength: 1, maxLength: 16, size: 'max'}),
    fc.option(fc.array(STORM_ARBITRARY, {maxLength: 40, size: 'max'})),
    fc.boolean(),
  )
  .map(([bands, stormFields, isStormCoveragePartial]) => {
    const forecast = createBandedForecast(bands, {isStormCoveragePartial});
    const storms = stormFields
      ?.map(({routePercent, ...fields}) => {
        const atMin = Math.round((routePercent / 100) * forecast.airborneMinutes);
        return createStorm({...fields, atMin, startMin: atMin - 7, endMin: atMin + 7});
      })
      .sort((first, second) => first.atMin - second.atMin);
    return {...forecast, storms: storms ?? null};
  });
