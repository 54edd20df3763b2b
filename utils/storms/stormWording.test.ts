import {SAMPLE_TIME} from 'dev/sampleLegs';
import fc from 'fast-check';
import {createFlight} from 'test/factories/flights';
import {createForecast, createStorm} from 'test/factories/forecasts';
import {createAdvisory, createPilotReport} from 'test/factories/storms';
import {findWordingViolations} from 'test/support/wording';
import {
  describePilotReport,
  describeReportRelevance,
  explainMissingReports,
} from 'utils/forecast/pilotReportText';
import {describeAdvisory, explainAdvisories} from 'utils/storms/advisoryText';
import {
  describeClockTime,
  describeCrewResponse,
  describeFollowingStorm,
  explainMissingStorm,
  listStormStats,
} from 'utils/storms/stormDetailText';
import {
  describeStormChart,
  explainEmptyStormList,
  summarizeStorms,
} from 'utils/storms/stormSummaryText';
import {describeStormMotion} from 'utils/storms/stormText';

const PROPERTY_OPTIONS = {seed: 18, numRuns: 300};
const FLIGHT = createFlight();
const NOW_MS = Date.parse(SAMPLE_TIME);

const unitsArbitrary = fc.constantFrom('metric', 'imperial');
const intensityArbitrary = fc.constantFrom('smooth', 'light', 'moderate', 'rough');
const passArbitrary = fc
  .record({
    minDistanceKm: fc.oneof(fc.nat(6000), fc.nat(100_000)).map(meters => meters / 1000),
    routeSide: fc.constantFrom('left', 'right', 'onRoute', 'ahead', 'behind'),
    atMin: fc.nat(305),
    nearbyMinutes: fc.nat(90),
    atAirport: fc.constantFrom(null, 'departure', 'arrival'),
    topAltitudeFt: fc.option(fc.integer({min: 15_000, max: 60_000})),
    nearbyIntensity: fc.option(intensityArbitrary),
    motion: fc.record({
      relativeToRoute: fc.constantFrom('toward', 'away', 'along', 'across', 'stationary'),
      speedKmh: fc.integer({min: 5, max: 120}),
    }),
  })
  .map(pass => ({...pass, startMin: pass.atMin, endMin: pass.atMin + pass.nearbyMinutes}));

/** Each of `results` is a sentence or a record of sentences. */
function expectValidWording(...results) {
  const texts = results.flatMap(result =>
    typeof result === 'string' ? result : Object.values(result),
  );
  expect(texts.flatMap(findWordingViolations)).toEqual([]);
}

test('storm summaries follow the wording rules', () => {
  const forecastArbitrary = fc
    .record({
      storms: fc.option(fc.array(passArbitrary.map(createStorm), {maxLength: 2})),
      stormAdvisories: fc.option(fc.array(passArbitrary.map(createAdvisory), {maxLength: 2})),
      isStormCoveragePartial: fc.boolean(),
    })
    .map(createForecast);
  const property = fc.property(forecastArbitrary, unitsArbitrary, (forecast, units) =>
    expectValidWording(
      summarizeStorms(forecast, units),
      explainEmptyStormList(forecast),
      explainAdvisories(forecast.stormAdvisories),
      explainMissingStorm(forecast),
    ),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('storm and advisory details follow the wording rules', () => {
  const property = fc.property(passArbitrary, unitsArbitrary, (pass, units) => {
    const storm = createStorm(pass);
    const forecast = createForecast({storms: [storm, {...storm, atMin: storm.endMin}]});
    expectValidWording(
      describeCrewResponse(storm),
      describeClockTime(storm, FLIGHT, NOW_MS, units),
      describeStormMotion(storm.motion, storm.routeSide, units),
      describeFollowingStorm(forecast.storms, 0, units),
      describeStormChart(forecast, units),
      describeAdvisory(createAdvisory(pass), forecast, FLIGHT.origin, units),
      ...listStormStats(storm),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('pilot reports follow the wording rules', () => {
  const reportArbitrary = fc
    .record({
      intensity: intensityArbitrary,
      forecastIntensity: fc.option(intensityArbitrary),
      aircraftType: fc.constantFrom(null, 'Boeing 737'),
      observedAt: fc.constant(SAMPLE_TIME),
    })
    .map(createPilotReport);
  const ageArbitrary = fc.integer({min: -120, max: 20_000});
  const property = fc.property(reportArbitrary, ageArbitrary, (report, ageSeconds) =>
    expectValidWording(describePilotReport(report, NOW_MS + ageSeconds * 1000)),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('notes on pilot reports follow the wording rules', () => {
  expectValidWording(
    explainMissingReports(null),
    explainMissingReports([]),
    describeReportRelevance(FLIGHT, NOW_MS),
  );
});
