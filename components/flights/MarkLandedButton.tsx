import {ActionButton} from 'components/content/ActionButton';
import {BottomSheet} from 'components/content/BottomSheet';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {AppText} from 'components/text/AppText';
import {useUpdateFlight} from 'hooks/useUpdateFlight';
import {getErrorText} from 'network/errors';
import {type ReactNode, useState} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights/flightSummary';

/** Marks `flight` as landed after a confirmation, which stays open when the request fails. */
export function MarkLandedButton({flight}: {flight: FlightSummary}): ReactNode {
  const update = useUpdateFlight(flight.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    update.reset();
  }

  return (
    <>
      <ActionButton
        label="Mark as landed"
        emphasis="tinted"
        icon="checkmark-circle-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BottomSheet title={`Landed in ${getArrivalAirport(flight).city}?`} onDismiss={closeSheet}>
          <AppText color="secondary">
            This flight will move to your logbook, and its forecast will stop updating.
          </AppText>
          {update.error && <ErrorMessage text={getErrorText(update.error)} />}
          <ActionButton
            label="Yes, we’ve landed"
            isBusy={update.isPending}
            onPress={() => update.mutate({isLanded: true}, {onSuccess: closeSheet})}
          />
          <ActionButton label="Not yet" emphasis="plain" onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
