import {useStopwatch} from 'hooks/useStopwatch';
import {useEffect, useState} from 'react';
import {saveCompletedSession} from 'stores/breathingStore';
import {getSessionSeconds, type SessionPlan} from 'utils/breathing/breathingPhases';
import {type Stopwatch} from 'utils/breathing/stopwatch';
import {SECOND_MS} from 'utils/time';

interface BreathingSessionState {
  stopwatch: Stopwatch;
  isComplete: boolean;
  togglePause: () => void;
}

/** Runs one session from the first render, and saves it to the history when it completes. */
export function useBreathingSession({pattern, minutes}: SessionPlan): BreathingSessionState {
  const durationMs = getSessionSeconds({pattern, minutes}) * SECOND_MS;
  const {stopwatch, togglePause} = useStopwatch(durationMs);
  const [startedAtMs] = useState(stopwatch.measuredAtMs);
  const isComplete = stopwatch.elapsedMs >= durationMs;
  // Earlier than `measuredAtMs` when the session ended while the app was in the background.
  const endsAtMs = stopwatch.measuredAtMs + durationMs - stopwatch.elapsedMs;

  useEffect(() => {
    if (isComplete) {
      const completedAt = new Date(endsAtMs).toISOString();
      saveCompletedSession({id: String(startedAtMs), pattern, minutes, completedAt});
    }
  }, [endsAtMs, isComplete, minutes, pattern, startedAtMs]);

  return {stopwatch, isComplete, togglePause};
}
