import {useEffect, useEffectEvent} from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {type Stopwatch} from 'utils/breathing/stopwatch';
import {SECOND_MS} from 'utils/time';

/**
 * The elapsed seconds of `stopwatch`, advancing on the UI thread until `endSeconds`. The value is
 * realigned on pause, on resume and whenever `syncKey` changes.
 */
export function useAnimatedSeconds(
  stopwatch: Stopwatch,
  endSeconds: number,
  syncKey: number,
): SharedValue<number> {
  const animatedSeconds = useSharedValue(0);

  const restartAnimation = useEffectEvent(() => {
    animatedSeconds.set(stopwatch.elapsedMs / SECOND_MS);
    if (!stopwatch.isPaused) {
      animatedSeconds.set(
        withTiming(endSeconds, {
          duration: endSeconds * SECOND_MS - stopwatch.elapsedMs,
          easing: Easing.linear,
          // The value is a time source. The components that read it apply reduced motion.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  });
  useEffect(() => restartAnimation(), [stopwatch.isPaused, syncKey]);

  return animatedSeconds;
}
