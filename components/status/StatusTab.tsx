import {CardFootnote} from 'components/content/CardFootnote';
import {RowCard} from 'components/content/RowCard';
import {ProSection} from 'components/pro/ProSection';
import {LockedTimelineCard} from 'components/status/LockedTimelineCard';
import {ManualFlightCard} from 'components/status/ManualFlightCard';
import {ProgressCard} from 'components/status/ProgressCard';
import {StatusNotice} from 'components/status/StatusNotice';
import {StopRow} from 'components/status/StopRow';
import {TimelineSection} from 'components/status/TimelineSection';
import {AppText} from 'components/text/AppText';
import {useHasInFlightView} from 'hooks/useHasInFlightView';
import {useNow} from 'hooks/useNow';
import type {ReactNode} from 'react';
import type {FlightDetail} from 'types/generated/api';
import {describeArrivalStop, describeDepartureStop} from 'utils/status/statusStops';
import {describeStatusAge} from 'utils/status/statusText';

function LiveUpdates({detail, nowMs}: {detail: FlightDetail; nowMs: number}): ReactNode {
  const isInFlight = useHasInFlightView(detail.flight);
  const statusAge = describeStatusAge(detail.flight, nowMs);
  return (
    <>
      <AppText variant="caption" color={statusAge.tone} align="center">
        {statusAge.label}
      </AppText>
      <ProSection detail={detail} lockedCard={!isInFlight && <LockedTimelineCard />}>
        {({events}) => <TimelineSection flight={detail.flight} events={events} nowMs={nowMs} />}
      </ProSection>
    </>
  );
}

export function StatusTab({detail}: {detail: FlightDetail}): ReactNode {
  const {flight} = detail;
  const nowMs = useNow();
  return (
    <>
      <StatusNotice flight={flight} nowMs={nowMs} />
      <RowCard>
        <StopRow stop={describeDepartureStop(flight, nowMs)} />
        <StopRow stop={describeArrivalStop(flight, nowMs)} />
        {flight.operatedBy !== null && (
          <CardFootnote lines={[`Operated by ${flight.operatedBy}`]} />
        )}
      </RowCard>
      <ProgressCard flight={flight} nowMs={nowMs} />
      {flight.hasLiveStatus ? (
        <LiveUpdates detail={detail} nowMs={nowMs} />
      ) : (
        <ManualFlightCard flight={flight} nowMs={nowMs} />
      )}
    </>
  );
}
