import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {Connectivity} from 'services/connectivity';

/** Makes queries refetch when the connection returns and when the app enters the foreground. */
export function useRefetchTriggers(connectivity: Connectivity): void {
  useEffect(
    () => connectivity.onChange(isOnline => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    // iOS also mounts the app when it launches it for the background task.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
