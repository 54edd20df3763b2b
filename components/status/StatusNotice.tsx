import {ActionButton} from 'components/content/ActionButton';
import {NoticeCard} from 'components/content/NoticeCard';
import {MarkLandedButton} from 'components/flights/MarkLandedButton';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {getFlightPhase} from 'utils/flights/flightPhase';
import {describeDiversion} from 'utils/status/statusText';

/** Leads the tab when the flight is canceled, diverted or past its arrival with no landing. */
export function StatusNotice({flight, nowMs}: {flight: FlightSummary; nowMs: number}): ReactNode {
  const navigation = useRootNavigation();
  const phase = getFlightPhase(flight, nowMs);
  const diversion = describeDiversion(flight);
  if (phase === 'cancelled') {
    return (
      <NoticeCard
        icon="calendar-clear"
        tone="moderate"
        title="This flight was canceled"
        text="Your airline can help with rebooking, in its app or at the airport.">
        <ActionButton
          label="Add another flight"
          emphasis="tinted"
          icon="add"
          onPress={() => navigation.navigate('AddFlight')}
        />
      </NoticeCard>
    );
  }
  return (
    <>
      {diversion && <NoticeCard icon="git-branch" tone="moderate" {...diversion} />}
      {phase === 'arrivalUnconfirmed' && (
        <NoticeCard
          icon="time"
          title="Arrival not confirmed yet"
          text={
            flight.hasLiveStatus
              ? 'Landing reports sometimes reach us late. If you’re on the ground, you can mark it yourself.'
              : 'We get no landing report for this flight. If you’re on the ground, you can mark it yourself.'
          }>
          <MarkLandedButton flight={flight} />
        </NoticeCard>
      )}
    </>
  );
}
