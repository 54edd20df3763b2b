import {ActionButton} from 'components/content/ActionButton';
import {NoticeCard} from 'components/content/NoticeCard';
import {MarkLandedButton} from 'components/flights/MarkLandedButton';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import type {FlightSummary} from 'types/generated/api';

export function ManualFlightCard({
  flight,
  nowMs,
}: {
  flight: FlightSummary;
  nowMs: number;
}): ReactNode {
  const navigation = useRootNavigation();
  const hasLanded = flight.status === 'landed';
  // From the arrival time, `StatusNotice` holds the button.
  const isEnRoute = nowMs >= Date.parse(flight.departureAt) && nowMs < Date.parse(flight.arrivalAt);
  return (
    <NoticeCard
      icon="information-circle"
      title="No live status"
      text={
        hasLanded
          ? 'You entered this flight yourself, and marked it as landed.'
          : 'These are the times you entered. Your airline has the gate and any delay. If the times change, edit them and your forecast and reminders will follow.'
      }>
      {isEnRoute && !hasLanded && <MarkLandedButton flight={flight} />}
      {!hasLanded && (
        <ActionButton
          label="Edit times"
          emphasis="tinted"
          icon="create-outline"
          onPress={() => navigation.navigate('EditSchedule', {flightId: flight.id})}
        />
      )}
    </NoticeCard>
  );
}
