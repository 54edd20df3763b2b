import {SessionGuide} from 'components/breathing/SessionGuide';
import {SessionSummary} from 'components/breathing/SessionSummary';
import {useBreathingSession} from 'hooks/useBreathingSession';
import type {ReactNode} from 'react';
import type {SessionPlan} from 'utils/breathing/breathingPhases';

interface BreathingSessionProps {
  plan: SessionPlan;
  hasHaptics: boolean;
  onDone: () => void;
  onRestart: () => void;
}

/** One session, which starts on mount and ends on its summary. */
export function BreathingSession({
  plan,
  hasHaptics,
  onDone,
  onRestart,
}: BreathingSessionProps): ReactNode {
  const {stopwatch, isComplete, togglePause} = useBreathingSession(plan);
  if (isComplete) {
    return <SessionSummary plan={plan} onDone={onDone} onRestart={onRestart} />;
  }
  return (
    <SessionGuide
      plan={plan}
      stopwatch={stopwatch}
      hasHaptics={hasHaptics}
      onTogglePause={togglePause}
    />
  );
}
