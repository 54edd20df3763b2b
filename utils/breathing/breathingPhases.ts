export const BREATHING_PATTERNS = ['fourSevenEight', 'box'] as const;
export const MIN_SESSION_MINUTES = 1;
export const MAX_SESSION_MINUTES = 10;

export type BreathingPattern = (typeof BREATHING_PATTERNS)[number];
export type PhaseKind = 'inhale' | 'holdFull' | 'exhale' | 'holdEmpty';

export interface BreathPhase {
  kind: PhaseKind;
  seconds: number;
}

export interface SessionPlan {
  pattern: BreathingPattern;
  minutes: number;
}

export interface PhasePosition {
  phase: BreathPhase;
  secondsIntoPhase: number;
}

export const PATTERN_PHASES: Record<BreathingPattern, readonly BreathPhase[]> = {
  fourSevenEight: [
    {kind: 'inhale', seconds: 4},
    {kind: 'holdFull', seconds: 7},
    {kind: 'exhale', seconds: 8},
  ],
  box: [
    {kind: 'inhale', seconds: 4},
    {kind: 'holdFull', seconds: 4},
    {kind: 'exhale', seconds: 4},
    {kind: 'holdEmpty', seconds: 4},
  ],
};

export function getBreathSeconds(pattern: BreathingPattern): number {
  'worklet';
  return PATTERN_PHASES[pattern].reduce((total, phase) => total + phase.seconds, 0);
}

/** A session runs its full time and then finishes the breath in progress. */
export function countBreaths({pattern, minutes}: SessionPlan): number {
  return Math.ceil((minutes * 60) / getBreathSeconds(pattern));
}

export function getSessionSeconds(plan: SessionPlan): number {
  return countBreaths(plan) * getBreathSeconds(plan.pattern);
}

export function getPhasePosition(pattern: BreathingPattern, elapsedSeconds: number): PhasePosition {
  'worklet';
  let secondsIntoPhase = elapsedSeconds % getBreathSeconds(pattern);
  for (const phase of PATTERN_PHASES[pattern]) {
    if (secondsIntoPhase < phase.seconds) {
      return {phase, secondsIntoPhase};
    }
    secondsIntoPhase -= phase.seconds;
  }
  throw new Error(`elapsedSeconds must be finite, got ${elapsedSeconds}`);
}

/** 0 after a full exhale and 1 after a full inhale, with sinusoidal easing in between. */
export function getLungFullness(pattern: BreathingPattern, elapsedSeconds: number): number {
  'worklet';
  const {phase, secondsIntoPhase} = getPhasePosition(pattern, elapsedSeconds);
  const easedProgress = (1 - Math.cos((Math.PI * secondsIntoPhase) / phase.seconds)) / 2;
  return {inhale: easedProgress, holdFull: 1, exhale: 1 - easedProgress, holdEmpty: 0}[phase.kind];
}
