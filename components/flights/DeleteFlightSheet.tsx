import {BottomSheet} from 'components/content/BottomSheet';
import {ConfirmPrompt} from 'components/content/ConfirmPrompt';
import {useDeleteFlight} from 'hooks/useDeleteFlight';
import type {ReactNode} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {formatRouteCities} from 'utils/flights/flightSummary';

export const DELETE_FLIGHT_TITLE = 'Delete this flight?';

interface DeleteFlightProps {
  flight: FlightSummary;
  onDeleted: () => void;
  onDismiss: () => void;
}

export function DeleteFlightPrompt({flight, onDeleted, onDismiss}: DeleteFlightProps): ReactNode {
  const deletion = useDeleteFlight(flight.id);
  const shareNote = flight.shareToken ? ' Its shared link will stop working.' : '';
  return (
    <ConfirmPrompt
      text={`${formatRouteCities(flight)} will be removed from Lullwing, with its forecast.${shareNote}`}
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

export function DeleteFlightSheet(props: DeleteFlightProps): ReactNode {
  return (
    <BottomSheet title={DELETE_FLIGHT_TITLE} onDismiss={props.onDismiss}>
      <DeleteFlightPrompt {...props} />
    </BottomSheet>
  );
}
