import {noop} from '@tanstack/react-query';
import {PHASE_TEXT} from 'content/breathingText';
import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';
import {useKeepAwake} from 'expo-keep-awake';
import {type ReactNode, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {BreathPhase, PhaseKind} from 'utils/breathing/breathingPhases';

/** The strengths differ so that the phases can be told apart with closed eyes. */
const HAPTIC_STYLES: Record<PhaseKind, ImpactFeedbackStyle> = {
  inhale: ImpactFeedbackStyle.Heavy,
  holdFull: ImpactFeedbackStyle.Light,
  exhale: ImpactFeedbackStyle.Medium,
  holdEmpty: ImpactFeedbackStyle.Light,
};

interface PhaseCuesProps {
  phase: BreathPhase;
  hasHaptics: boolean;
}

/** While mounted, keeps the screen awake and signals each phase by screen reader and haptics. */
export function PhaseCues({phase, hasHaptics}: PhaseCuesProps): ReactNode {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `${PHASE_TEXT[phase.kind].cue} for ${phase.seconds}`,
    );
  }, [phase]);

  useEffect(() => {
    if (hasHaptics) {
      // The call rejects on a device without a vibration motor.
      impactAsync(HAPTIC_STYLES[phase.kind]).catch(noop);
    }
  }, [hasHaptics, phase]);

  return null;
}
