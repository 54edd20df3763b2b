import {focusManager} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {useEffect, useState} from 'react';
import {
  advanceStopwatch,
  startStopwatch,
  type Stopwatch,
  toggleStopwatch,
} from 'utils/breathing/stopwatch';
import {SECOND_MS} from 'utils/time';

// A timeout that fired just before the whole second would cause a second render in that second.
const TICK_MARGIN_MS = 5;

/**
 * Measures time on the app's clock from the first render until `limitMs`. It updates on each whole
 * elapsed second and on a return to the foreground.
 */
export function useStopwatch(limitMs: number): {stopwatch: Stopwatch; togglePause: () => void} {
  const {clock} = useRuntime().services;
  const [stopwatch, setStopwatch] = useState(() => startStopwatch(clock.getTime()));

  useEffect(() => {
    if (stopwatch.isPaused || stopwatch.elapsedMs >= limitMs) {
      return;
    }
    function updateStopwatch(): void {
      const nowMs = clock.getTime();
      setStopwatch(current => advanceStopwatch(current, nowMs));
    }
    const nextTickMs = (Math.floor(stopwatch.elapsedMs / SECOND_MS) + 1) * SECOND_MS;
    const delayMs = nextTickMs - advanceStopwatch(stopwatch, clock.getTime()).elapsedMs;
    const timeoutId = setTimeout(updateStopwatch, Math.max(0, delayMs) + TICK_MARGIN_MS);
    const unsubscribeFromFocus = focusManager.subscribe(updateStopwatch);
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromFocus();
    };
  }, [clock, limitMs, stopwatch]);

  function togglePause(): void {
    const nowMs = clock.getTime();
    setStopwatch(current => toggleStopwatch(current, nowMs));
  }

  return {stopwatch, togglePause};
}
