import fc from 'fast-check';
import {
  BREATHING_PATTERNS,
  getBreathSeconds,
  getLungFullness,
  getPhasePosition,
  getSessionSeconds,
  MAX_SESSION_MINUTES,
  MIN_SESSION_MINUTES,
} from 'utils/breathing/breathingPhases';

const PROPERTY_OPTIONS = {seed: 478};
const patterns = fc.constantFrom(...BREATHING_PATTERNS);
const plans = fc.record({
  pattern: patterns,
  minutes: fc.integer({min: MIN_SESSION_MINUTES, max: MAX_SESSION_MINUTES}),
});

test.each([
  ['fourSevenEight', 0, 'inhale', 0],
  ['fourSevenEight', 3.5, 'inhale', 3.5],
  ['fourSevenEight', 4, 'holdFull', 0],
  ['fourSevenEight', 11, 'exhale', 0],
  ['fourSevenEight', 19, 'inhale', 0],
  ['box', 4, 'holdFull', 0],
  ['box', 8, 'exhale', 0],
  ['box', 12, 'holdEmpty', 0],
  ['box', 33, 'inhale', 1],
])('%s at %d s is in the %s phase for %d s', (pattern, elapsedSeconds, kind, secondsIntoPhase) => {
  expect(getPhasePosition(pattern, elapsedSeconds)).toMatchObject({
    phase: {kind},
    secondsIntoPhase,
  });
});

test('a session lasts its full minutes and less than one further breath', () => {
  fc.assert(
    fc.property(plans, plan => {
      const extraSeconds = getSessionSeconds(plan) - plan.minutes * 60;
      expect(extraSeconds).toBeGreaterThanOrEqual(0);
      expect(extraSeconds).toBeLessThan(getBreathSeconds(plan.pattern));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a session ends with empty lungs', () => {
  fc.assert(
    fc.property(plans, plan => {
      expect(getLungFullness(plan.pattern, getSessionSeconds(plan))).toBe(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [0, 0],
  [2, 0.5],
  [6, 1],
  [10, 0.5],
  [14, 0],
])('box lung fullness at %d s is %d', (elapsedSeconds, expectedFullness) => {
  expect(getLungFullness('box', elapsedSeconds)).toBeCloseTo(expectedFullness);
});

test('lung fullness is continuous across phase boundaries', () => {
  fc.assert(
    fc.property(patterns, fc.integer({min: 1, max: 600}), (pattern, seconds) => {
      expect(getLungFullness(pattern, seconds - 0.001)).toBeCloseTo(
        getLungFullness(pattern, seconds),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
