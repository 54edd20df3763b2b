import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRuntime} from 'hooks/useRuntime';
import {useEffect} from 'react';

/** Opens the flight of a pressed notification, on the tab that the notification is about. */
export function useNotificationPress(): void {
  const {push} = useRuntime().services;
  const navigation = useRootNavigation();
  useEffect(
    () =>
      push.onPress(({flightId, kind}) => {
        const tab = kind === 'preflight' ? 'Turbulence' : 'Status';
        navigation.navigate('FlightDetail', {flightId, tab});
      }),
    [navigation, push],
  );
}
