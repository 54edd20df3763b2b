import {useEffect, useState} from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

export type PlaybackState = 'playing' | 'paused' | 'finished';

interface PlaybackStatus {
  state: PlaybackState;
  /** The progress at the latest play, pause or seek. */
  startProgress: number;
}

export interface ReplayPlayback extends PlaybackStatus {
  /** From 0 to 1. It changes on the UI thread, without a render. */
  progress: SharedValue<number>;
  togglePlayback: () => void;
  /** Holds the replay at `progress` until `finishSeek`. */
  seekToProgress: (progress: number) => void;
  finishSeek: (progress: number) => void;
}

const STARTED: PlaybackStatus = {state: 'playing', startProgress: 0};
const FINISHED: PlaybackStatus = {state: 'finished', startProgress: 1};

/** With reduced motion the replay opens finished, and moves only when the user starts it. */
export function useReplayPlayback(durationMs: number): ReplayPlayback {
  const [status, setStatus] = useState(useReducedMotion() ? FINISHED : STARTED);
  const progress = useSharedValue(status.startProgress);

  useEffect(() => {
    progress.set(status.startProgress);
    if (status.state !== 'playing') {
      return;
    }
    const duration = durationMs * (1 - status.startProgress);
    const timing = {duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never};
    progress.set(
      withTiming(1, timing, isFinished => {
        if (isFinished) {
          scheduleOnRN(setStatus, FINISHED);
        }
      }),
    );
    return () => cancelAnimation(progress);
  }, [durationMs, progress, status]);

  function togglePlayback(): void {
    const state = status.state === 'playing' ? 'paused' : 'playing';
    setStatus(status.state === 'finished' ? STARTED : {state, startProgress: progress.get()});
  }

  function finishSeek(startProgress: number): void {
    const state = status.state === 'playing' ? 'playing' : 'paused';
    progress.set(startProgress);
    setStatus(startProgress === 1 ? FINISHED : {state, startProgress});
  }

  // Assigning a shared value also cancels its animation.
  const seekToProgress = (value: number): void => progress.set(value);
  return {...status, progress, togglePlayback, seekToProgress, finishSeek};
}
