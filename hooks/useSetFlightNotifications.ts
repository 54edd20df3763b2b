import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {useUpdateFlight} from 'hooks/useUpdateFlight';
import {requestPermission} from 'network/notificationPermission';
import {setFlightRefused, useNotificationStore} from 'stores/notificationStore';
import type {FlightSummary} from 'types/generated/api';

interface ChoiceResult {
  /** A system setting blocks or delays the notifications that the user requested. */
  needsSystemSetting: boolean;
}

/** Turning notifications on asks the OS first, and a refusal saves them as off. */
export function useSetFlightNotifications(
  flight: FlightSummary,
): UseMutationResult<ChoiceResult, Error, boolean> {
  const {push} = useRuntime().services;
  const update = useUpdateFlight(flight.id);
  return useMutation({
    async mutationFn(isRequested) {
      const notifyEnabled = isRequested && (await requestPermission(push));
      const isRefused = isRequested && !notifyEnabled;
      setFlightRefused(flight.id, isRefused);
      if (notifyEnabled !== flight.notifyEnabled) {
        await update.mutateAsync({notifyEnabled});
      }
      const isInexact = notifyEnabled && !useNotificationStore.getState().canScheduleExactly;
      return {needsSystemSetting: isRefused || isInexact};
    },
  });
}
