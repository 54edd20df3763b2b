import {createFlight} from 'test/factories/flights';
import {createPilotReport} from 'test/factories/storms';
import {
  describeReportPeriod,
  describeReportRelevance,
  selectCollapsedReports,
} from 'utils/forecast/pilotReportText';
import {MINUTE_MS} from 'utils/time';

/** Reports from the oldest to the newest, whose ids are their indexes. */
function createReports(agreements) {
  return agreements.map((agreement, index) =>
    createPilotReport({id: `${index}`, agreement, observedAt: `2027-07-15T15:0${index}:00Z`}),
  );
}

test('four reports are not collapsed', () => {
  expect(selectCollapsedReports(createReports(Array(4).fill('agrees')))).toHaveLength(4);
});

test('a collapsed list keeps a bumpier report, then the newest', () => {
  const reports = createReports(['stronger', 'agrees', 'weaker', null, 'agrees']);
  expect(selectCollapsedReports(reports).map(report => report.id)).toEqual(['0', '3', '4']);
});

test.each([
  [180, 'last 3 hours'],
  [181, 'as of the last update'],
])('a report aged %d min is under "%s"', (ageMinutes, expected) => {
  const report = createPilotReport();
  const nowMs = Date.parse(report.observedAt) + ageMinutes * MINUTE_MS;
  expect(describeReportPeriod([report], nowMs)).toBe(expected);
});

test.each([
  [120, expect.stringContaining('describe conditions now')],
  [119, null],
])('the caveat applies from two hours before departure: %d min', (minutes, expected) => {
  const flight = createFlight();
  const nowMs = Date.parse(flight.departureAt) - minutes * MINUTE_MS;
  expect(describeReportRelevance(flight, nowMs)).toEqual(expected);
});
