import {INTENSITY_LABELS} from 'content/intensityText';
import type {Agreement, FlightSummary, PilotReport} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {capitalizeText, joinWithDots} from 'utils/text';
import {countMinutesBetween, formatDuration} from 'utils/time';
import {formatAltitude} from 'utils/units';

const DISTANT_DEPARTURE_MINUTES = 120;
const COLLAPSED_REPORT_COUNT = 3;
const MAX_UNCOLLAPSED_REPORT_COUNT = 4;

function describeAge(report: PilotReport, nowMs: number): string {
  const ageMinutes = countMinutesBetween(report.observedAt, nowMs);
  return ageMinutes < 1 ? 'just now' : `${formatDuration(ageMinutes)} ago`;
}

export function describePilotReport(
  report: PilotReport,
  nowMs: number,
): Record<'title' | 'comparison' | 'source', string> {
  const {intensity, forecastIntensity, altitudeFt, aircraftType} = report;
  return {
    title: `${INTENSITY_LABELS[intensity]} at ${formatAltitude(altitudeFt)}`,
    comparison: forecastIntensity ? `Forecast there: ${forecastIntensity}` : 'No forecast there',
    source: capitalizeText(
      joinWithDots(aircraftType, describeAge(report, nowMs), report.locationText),
    ),
  };
}

/** "last 3 hours", unless cached `reports` have aged past that. */
export function describeReportPeriod(reports: PilotReport[], nowMs: number): string {
  const isCurrent = reports.every(
    report => countMinutesBetween(report.observedAt, nowMs) <= RULES.pilotReportMaxAgeHours * 60,
  );
  return isCurrent ? `last ${RULES.pilotReportMaxAgeHours} hours` : 'as of the last update';
}

/** "9 as forecast · 2 bumpier · 1 calmer". */
export function summarizeAgreement(reports: PilotReport[]): string {
  const describeCount = (agreement: Agreement | null, phrase: string): string | false => {
    const count = reports.filter(report => report.agreement === agreement).length;
    return count > 0 && `${count} ${phrase}`;
  };
  return joinWithDots(
    describeCount('agrees', 'as forecast'),
    describeCount('stronger', 'bumpier'),
    describeCount('weaker', 'calmer'),
    describeCount(null, 'not compared'),
  );
}

/** The reports of a collapsed list, in route order. Bumpier ones take precedence, then newer ones. */
export function selectCollapsedReports(reports: PilotReport[]): PilotReport[] {
  if (reports.length <= MAX_UNCOLLAPSED_REPORT_COUNT) {
    return reports;
  }
  const selectedReports = [...reports]
    .sort(
      (first, second) =>
        Number(second.agreement === 'stronger') - Number(first.agreement === 'stronger') ||
        countMinutesBetween(first.observedAt, second.observedAt),
    )
    .slice(0, COLLAPSED_REPORT_COUNT);
  return reports.filter(report => selectedReports.includes(report));
}

/** A caveat for a flight that is hours away, or null. */
export function describeReportRelevance(flight: FlightSummary, nowMs: number): string | null {
  return countMinutesBetween(nowMs, flight.departureAt) >= DISTANT_DEPARTURE_MINUTES
    ? 'These reports describe conditions now. The air can change before you fly.'
    : null;
}

/** `reports` is empty when there are none, and null when they are unknown. */
export function explainMissingReports(
  reports: PilotReport[] | null,
): Record<'title' | 'subtitle', string> {
  return reports === null
    ? {
        title: 'Pilot reports not available',
        subtitle: 'We don’t know what other crews have reported along this route.',
      }
    : {
        title: 'No recent reports on this route',
        subtitle:
          'That is common, especially outside North America. It doesn’t tell us whether the air is smooth or bumpy.',
      };
}
