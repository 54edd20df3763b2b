import {CommonActions, type NavigationAction, type NavigationState} from '@react-navigation/native';
import {useAddFlight} from 'hooks/useAddFlight';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useEffect} from 'react';

/** Manual entry can be above the search screen in the stack, and Back must not return there. */
function removeUnfocusedSearchRoute(state: NavigationState): NavigationAction {
  const routes = state.routes.filter(
    (route, index) => index === state.index || route.name !== 'AddFlight',
  );
  return CommonActions.reset({...state, routes, index: routes.length - 1});
}

/** Adds a flight, then replaces the screen with the notification preview or the existing flight. */
export function useAddAndOpenFlight(): ReturnType<typeof useAddFlight> {
  const navigation = useRootNavigation();
  const addition = useAddFlight();
  const result = addition.data;

  // An effect runs after the render that disables the form's discard prompt; `onSuccess` does not.
  useEffect(() => {
    if (result) {
      navigation.dispatch(removeUnfocusedSearchRoute);
      navigation.replace(result.isNew ? 'NotificationPreview' : 'FlightDetail', {
        flightId: result.detail.flight.id,
      });
    }
  }, [navigation, result]);

  return addition;
}
