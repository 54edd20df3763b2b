import {useIsFocused} from '@react-navigation/native';
import {BreathingCircle} from 'components/breathing/BreathingCircle';
import {BREATHING_COLORS} from 'components/breathing/breathingTheme';
import {PhaseCues} from 'components/breathing/PhaseCues';
import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {ScrollPage} from 'components/core/ScrollPage';
import {AppText} from 'components/text/AppText';
import {formatTimeLeft, PHASE_TEXT} from 'content/breathingText';
import {useAnimatedSeconds} from 'hooks/useAnimatedSeconds';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  getPhasePosition,
  getSessionSeconds,
  type SessionPlan,
} from 'utils/breathing/breathingPhases';
import {type Stopwatch} from 'utils/breathing/stopwatch';
import {SECOND_MS} from 'utils/time';

const CIRCLE_WIDTH_RATIO = 0.87;
const CIRCLE_HEIGHT_RATIO = 0.41;
// A hint that wrapped in only some phases would move the circle.
const HINT_MAX_FONT_SCALE = 1.4;
const PAUSED_TEXT = {cue: 'Paused', hint: 'Take all the time you need'};

interface SessionGuideProps {
  plan: SessionPlan;
  stopwatch: Stopwatch;
  hasHaptics: boolean;
  onTogglePause: () => void;
}

export function SessionGuide({
  plan,
  stopwatch,
  hasHaptics,
  onTogglePause,
}: SessionGuideProps): ReactNode {
  const {width, height} = useWindowDimensions();
  const isFocused = useIsFocused();
  const {isPaused} = stopwatch;
  const sessionSeconds = getSessionSeconds(plan);
  const elapsedSeconds = Math.floor(stopwatch.elapsedMs / SECOND_MS);
  const {phase, secondsIntoPhase} = getPhasePosition(plan.pattern, elapsedSeconds);
  const phaseStartSeconds = elapsedSeconds - secondsIntoPhase;
  const animatedSeconds = useAnimatedSeconds(stopwatch, sessionSeconds, phaseStartSeconds);
  const circleSize = Math.min(width * CIRCLE_WIDTH_RATIO, height * CIRCLE_HEIGHT_RATIO);
  const {cue, hint} = isPaused ? PAUSED_TEXT : PHASE_TEXT[phase.kind];

  return (
    <ScrollPage alwaysBounceVertical={false}>
      {isFocused && !isPaused && <PhaseCues phase={phase} hasHaptics={hasHaptics} />}
      <View style={styles.guide}>
        <View aria-hidden style={styles.circle}>
          <BreathingCircle
            pattern={plan.pattern}
            elapsedSeconds={animatedSeconds}
            size={circleSize}
          />
          <AppText variant="display" color="onFill" style={styles.count}>
            {phase.seconds - secondsIntoPhase}
          </AppText>
        </View>
        <AppText role="heading" variant="display" align="center">
          {cue}
        </AppText>
        <AppText color="secondary" align="center" maxScale={HINT_MAX_FONT_SCALE}>
          {hint}
        </AppText>
      </View>
      <PressableArea
        aria-label={isPaused ? 'Resume' : 'Pause'}
        onPress={onTogglePause}
        style={[styles.pauseControl, isPaused && styles.resumeControl]}>
        <Icon
          name={isPaused ? 'play' : 'pause'}
          size={28}
          color={isPaused ? 'onFill' : 'default'}
        />
      </PressableArea>
      <AppText color="secondary" align="center">
        {formatTimeLeft(sessionSeconds - elapsedSeconds)}
      </AppText>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  guide: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6},
  circle: {alignItems: 'center', justifyContent: 'center', marginBottom: 22},
  count: {position: 'absolute', fontSize: 56, lineHeight: 68},
  pauseControl: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: 32,
    backgroundColor: BREATHING_COLORS.control,
  },
  resumeControl: {backgroundColor: BREATHING_COLORS.accent},
});
