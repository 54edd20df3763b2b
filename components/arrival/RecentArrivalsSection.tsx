import {RecentArrivalsChart} from 'components/arrival/RecentArrivalsChart';
import {NoticeCard} from 'components/content/NoticeCard';
import {SectionCard} from 'components/content/SectionCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import type {RecentArrival} from 'types/generated/api';
import {
  formatArrivalsPeriod,
  formatArrivalsTitle,
  formatChartCaption,
  summarizeArrivals,
} from 'utils/arrival/recentArrivals';
import {insertNoBreakSpaces} from 'utils/noBreakText';

interface RecentArrivalsProps {
  /** Null when they are not known. */
  arrivals: RecentArrival[] | null;
}

function RecentArrivalsCard({arrivals}: RecentArrivalsProps): ReactNode {
  if (arrivals === null) {
    return (
      <NoticeCard
        icon="help-circle"
        tone="neutral"
        title="Not available right now"
        text="We couldn’t get the recent arrivals of this flight."
      />
    );
  }
  if (arrivals.length === 0) {
    return (
      <NoticeCard
        icon="stats-chart"
        tone="neutral"
        title="None on record"
        text="That’s common for a new or seasonal flight."
      />
    );
  }
  return (
    <SectionCard>
      <AppText variant="bodyStrong">{insertNoBreakSpaces(summarizeArrivals(arrivals))}</AppText>
      <RecentArrivalsChart arrivals={arrivals} />
      <AppText variant="caption" color="secondary">
        {formatChartCaption(arrivals)}
      </AppText>
    </SectionCard>
  );
}

export function RecentArrivalsSection({arrivals}: RecentArrivalsProps): ReactNode {
  const knownArrivals = arrivals ?? [];
  return (
    <>
      <SectionHeading
        title={formatArrivalsTitle(knownArrivals.length)}
        note={formatArrivalsPeriod(knownArrivals)}
      />
      <RecentArrivalsCard arrivals={arrivals} />
    </>
  );
}
