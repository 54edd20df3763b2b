import {CardFootnote} from 'components/content/CardFootnote';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {PilotReportRow} from 'components/pilotReports/PilotReportRow';
import {useNow} from 'hooks/useNow';
import {type ReactNode, useState} from 'react';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {
  describeReportPeriod,
  describeReportRelevance,
  explainMissingReports,
  selectCollapsedReports,
  summarizeAgreement,
} from 'utils/forecast/pilotReportText';

interface PilotReportSectionProps {
  flight: FlightSummary;
  forecast: Forecast;
}

export function PilotReportSection({flight, forecast}: PilotReportSectionProps): ReactNode {
  const nowMs = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const reports = forecast.pilotReports ?? [];
  const collapsedReports = selectCollapsedReports(reports);
  const relevance = describeReportRelevance(flight, nowMs);
  return (
    <>
      <SectionHeading title="Pilot reports" note={describeReportPeriod(reports, nowMs)} />
      <RowCard>
        {reports.length === 0 && (
          <ListRow
            {...explainMissingReports(forecast.pilotReports)}
            leading={<IconTile tone="neutral" icon={forecast.pilotReports ? 'headset' : 'help'} />}
          />
        )}
        {(isExpanded ? reports : collapsedReports).map(report => (
          <PilotReportRow key={report.id} report={report} nowMs={nowMs} />
        ))}
        {collapsedReports.length < reports.length && (
          <ListRow
            title={isExpanded ? 'Show fewer reports' : `Show all ${reports.length} reports`}
            titleColor="primary"
            subtitle={summarizeAgreement(reports)}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {reports.length > 0 && relevance && <CardFootnote lines={[relevance]} />}
      </RowCard>
    </>
  );
}
