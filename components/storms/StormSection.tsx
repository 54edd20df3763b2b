import {CardFootnote} from 'components/content/CardFootnote';
import {ListRow} from 'components/content/ListRow';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {RowCard} from 'components/content/RowCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {StormAdvisorySection} from 'components/storms/StormAdvisorySection';
import {StormCrossTrackChart} from 'components/storms/StormCrossTrackChart';
import {StormRows} from 'components/storms/StormRows';
import {StormSummaryTile} from 'components/storms/StormSummaryTile';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {explainAdvisories} from 'utils/storms/advisoryText';
import {groupStormsForList} from 'utils/storms/stormGroups';
import {explainEmptyStormList} from 'utils/storms/stormSummaryText';
import {STORM_UNCERTAINTY_NOTE} from 'utils/storms/stormText';
import {formatDistance} from 'utils/units';

interface StormSectionProps {
  flight: FlightSummary;
  forecast: Forecast;
}

function EmptyStormRow({forecast}: {forecast: Forecast}): ReactNode {
  const {status, title, text} = explainEmptyStormList(forecast);
  return <ListRow title={title} subtitle={text} leading={<StormSummaryTile status={status} />} />;
}

export function StormSection({flight, forecast}: StormSectionProps): ReactNode {
  const navigation = useRootNavigation();
  const radius = formatDistance(RULES.stormReportRadiusKm, useUnits());
  const groups = groupStormsForList(forecast.storms ?? []);
  const hasStorms = groups.length > 0;
  const hasAdvisories = Boolean(forecast.stormAdvisories?.length);
  const footnotes = [
    ...(hasStorms ? [STORM_UNCERTAINTY_NOTE] : []),
    ...(hasAdvisories ? [] : [explainAdvisories(forecast.stormAdvisories)]),
  ];

  function openStorm(stormIndex: number): void {
    navigation.navigate('StormDetail', {flightId: flight.id, stormIndex});
  }

  return (
    <>
      <SectionHeading title="Thunderstorms" note={`within ${radius}`} />
      {hasStorms && forecast.isStormCoveragePartial && (
        <NoticeBanner
          icon="help-circle-outline"
          text="Storm data covers only part of this flight. We don’t know about the rest."
        />
      )}
      <RowCard>
        {hasStorms ? (
          <StormCrossTrackChart flight={flight} forecast={forecast} onOpenStorm={openStorm} />
        ) : (
          <EmptyStormRow forecast={forecast} />
        )}
        {groups.map(group => (
          <StormRows
            key={group.first.index}
            group={group}
            forecast={forecast}
            onOpenStorm={openStorm}
          />
        ))}
        {footnotes.length > 0 && <CardFootnote lines={footnotes} />}
      </RowCard>
      {hasAdvisories && <StormAdvisorySection forecast={forecast} origin={flight.origin} />}
    </>
  );
}
