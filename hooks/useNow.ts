import {focusManager} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {useEffect, useState} from 'react';

const DEFAULT_INTERVAL_MS = 15_000;

/** The time in milliseconds, updated every `intervalMs` and on a return to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const {clock} = useRuntime().services;
  const [nowMs, setNowMs] = useState(clock.getTime);

  useEffect(() => {
    const updateTime = (): void => setNowMs(clock.getTime());
    const intervalId = setInterval(updateTime, intervalMs);
    const unsubscribeFromFocus = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribeFromFocus();
    };
  }, [clock, intervalMs]);

  return nowMs;
}
