import {format} from 'date-fns/format';
import {
  type BreathingPattern,
  PATTERN_PHASES,
  type PhaseKind,
} from 'utils/breathing/breathingPhases';
import {capitalizeText} from 'utils/text';
import {formatRelativeDate, getDeviceDate} from 'utils/time';

export const PATTERN_TEXT: Record<BreathingPattern, {name: string; description: string}> = {
  fourSevenEight: {name: '4-7-8', description: 'A long, slow breath out, for winding down.'},
  box: {name: 'Box', description: 'Four even counts, for a steady rhythm.'},
};

export const PHASE_TEXT: Record<PhaseKind, {cue: string; hint: string; shortName: string}> = {
  inhale: {cue: 'Breathe in', hint: 'Gently, through your nose', shortName: 'in'},
  holdFull: {cue: 'Hold', hint: 'Softly, with loose shoulders', shortName: 'hold'},
  exhale: {cue: 'Breathe out', hint: 'Slowly, through your mouth', shortName: 'out'},
  holdEmpty: {cue: 'Rest', hint: 'A still moment between breaths', shortName: 'rest'},
};

/** "Box breathing". */
export function formatPatternTitle(pattern: BreathingPattern): string {
  return `${PATTERN_TEXT[pattern].name} breathing`;
}

/** "In 4, hold 7, out 8", with a no-break space before each count. */
export function formatPatternCounts(pattern: BreathingPattern): string {
  const counts = PATTERN_PHASES[pattern].map(
    ({kind, seconds}) => `${PHASE_TEXT[kind].shortName}\u00A0${seconds}`,
  );
  return capitalizeText(counts.join(', '));
}

/** "1:24 left". */
export function formatTimeLeft(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} left`;
}

/** "Yesterday, 8:20 AM", in the device's time zone. */
export function formatCompletionTime(completedAt: string, nowMs: number): string {
  const completedAtMs = Date.parse(completedAt);
  const day = formatRelativeDate(getDeviceDate(completedAtMs), getDeviceDate(nowMs));
  return `${day}, ${format(completedAtMs, 'h:mm a')}`;
}
