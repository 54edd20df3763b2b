import {AircraftCard} from 'components/aircraft/AircraftCard';
import {InboundSection} from 'components/aircraft/InboundSection';
import {LockedInboundCard} from 'components/aircraft/LockedInboundCard';
import {RowCard} from 'components/content/RowCard';
import {SectionCard} from 'components/content/SectionCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {StatRow} from 'components/content/StatRow';
import {ArticleRow} from 'components/learn/ArticleRow';
import {ProSection} from 'components/pro/ProSection';
import {useHasInFlightView} from 'hooks/useHasInFlightView';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import type {FlightDetail} from 'types/generated/api';
import {listFlightFacts} from 'utils/aircraft/aircraftText';
import {isAwaitingDeparture} from 'utils/aircraft/inboundLeg';

export function AircraftTab({detail}: {detail: FlightDetail}): ReactNode {
  const {flight} = detail;
  const nowMs = useNow();
  const isInFlight = useHasInFlightView(flight);
  const units = useUnits();
  return (
    <>
      <AircraftCard detail={detail} nowMs={nowMs} />
      {flight.hasLiveStatus && isAwaitingDeparture(flight, nowMs) && (
        <ProSection detail={detail} lockedCard={!isInFlight && <LockedInboundCard />}>
          {({inboundLeg}) => <InboundSection flight={flight} inbound={inboundLeg} nowMs={nowMs} />}
        </ProSection>
      )}
      <SectionHeading title="On this flight" />
      <SectionCard>
        <StatRow stats={listFlightFacts(flight, units)} />
      </SectionCard>
      <SectionHeading title="Good to know" />
      <RowCard>
        {detail.aircraftAgeYears !== null && <ArticleRow articleId="aircraftAge" />}
        <ArticleRow articleId="wingFlex" />
        <ArticleRow articleId="engines" />
        <ArticleRow articleId="sounds" />
      </RowCard>
    </>
  );
}
