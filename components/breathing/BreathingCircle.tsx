import {OrbDrawing} from 'components/breathing/OrbDrawing';
import {PhaseRing} from 'components/breathing/PhaseRing';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';
import {type BreathingPattern, getLungFullness} from 'utils/breathing/breathingPhases';

const EXHALED_SCALE = 0.56;
const EXHALED_OPACITY = 0.7;
const ORB_TO_RING_RATIO = 0.92;

interface BreathingCircleProps {
  pattern: BreathingPattern;
  elapsedSeconds: SharedValue<number>;
  size: number;
}

/** Follows the breath on the UI thread. With reduced motion only its opacity changes. */
export const BreathingCircle = memo(function BreathingCircle({
  pattern,
  elapsedSeconds,
  size,
}: BreathingCircleProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const orbStyle = useAnimatedStyle(() => {
    const fullness = getLungFullness(pattern, elapsedSeconds.get());
    return isMotionReduced
      ? {opacity: interpolate(fullness, [0, 1], [EXHALED_OPACITY, 1])}
      : {transform: [{scale: interpolate(fullness, [0, 1], [EXHALED_SCALE, 1])}]};
  });
  return (
    <View style={{width: size, height: size}}>
      {!isMotionReduced && (
        <PhaseRing pattern={pattern} elapsedSeconds={elapsedSeconds} size={size} />
      )}
      <Animated.View testID="breathing-orb" style={[StyleSheet.absoluteFill, styles.orb, orbStyle]}>
        <OrbDrawing size={size * ORB_TO_RING_RATIO} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  orb: {alignItems: 'center', justifyContent: 'center'},
});
