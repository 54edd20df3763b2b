import {ConfirmSheet} from 'components/content/ConfirmSheet';
import {useDeleteFlight} from 'hooks/useDeleteFlight';
import type {ReactNode} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights';

interface DeleteFlightSheetProps {
  flight: FlightSummary;
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteFlightSheet({
  flight,
  onDeleted,
  onDismiss,
}: DeleteFlightSheetProps): ReactNode {
  const deletion = useDeleteFlight(flight.id);
  const route = `${flight.origin.city} to ${getArrivalAirport(flight).city}`;
  const shareNote = flight.shareToken ? ' Its shared link will stop working.' : '';
  return (
    <ConfirmSheet
      title="Delete this flight?"
      text={`${route} will be removed from Lullwing, with its forecast.${shareNote}`}
      action={{
        label: 'Delete flight',
        isBusy: deletion.isPending,
        onPress: () => deletion.mutate(undefined, {onSuccess: onDeleted}),
      }}
      error={deletion.error}
      onDismiss={onDismiss}
    />
  );
}
