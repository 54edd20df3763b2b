import {BREATHING_COLORS} from 'components/breathing/breathingTheme';
import type {ReactNode} from 'react';
import Animated, {type SharedValue, useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle, G} from 'react-native-svg';
import {type BreathingPattern, getPhasePosition} from 'utils/breathing/breathingPhases';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 49;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface PhaseRingProps {
  pattern: BreathingPattern;
  elapsedSeconds: SharedValue<number>;
  size: number;
}

/** A ring that fills clockwise once per phase. */
export function PhaseRing({pattern, elapsedSeconds, size}: PhaseRingProps): ReactNode {
  const arcProps = useAnimatedProps(() => {
    const {phase, secondsIntoPhase} = getPhasePosition(pattern, elapsedSeconds.get());
    return {strokeDashoffset: CIRCUMFERENCE * (1 - secondsIntoPhase / phase.seconds)};
  });
  // The previous phase's full ring fades over one second, so that the restart has no hard cut.
  const previousArcProps = useAnimatedProps(() => {
    const {secondsIntoPhase} = getPhasePosition(pattern, elapsedSeconds.get());
    const isFirstPhase = secondsIntoPhase === elapsedSeconds.get();
    return {strokeOpacity: isFirstPhase ? 0 : Math.max(0, 1 - secondsIntoPhase)};
  });
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <G fill="none" strokeWidth={0.9} transform="rotate(-90)">
        <Circle r={RADIUS} stroke={BREATHING_COLORS.ringTrack} />
        <AnimatedCircle
          r={RADIUS}
          stroke={BREATHING_COLORS.accent}
          animatedProps={previousArcProps}
        />
        <AnimatedCircle
          r={RADIUS}
          stroke={BREATHING_COLORS.accent}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeLinecap="round"
          animatedProps={arcProps}
        />
      </G>
    </Svg>
  );
}
