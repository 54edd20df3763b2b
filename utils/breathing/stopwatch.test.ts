import {advanceStopwatch, startStopwatch, toggleStopwatch} from 'utils/breathing/stopwatch';

test('elapsedMs follows the clock', () => {
  expect(advanceStopwatch(startStopwatch(1000), 91_000).elapsedMs).toBe(90_000);
});

test('paused time is excluded from elapsedMs', () => {
  const pausedStopwatch = toggleStopwatch(startStopwatch(0), 2500);
  const resumedStopwatch = toggleStopwatch(pausedStopwatch, 60_000);

  expect(advanceStopwatch(resumedStopwatch, 61_000).elapsedMs).toBe(3500);
});

test('elapsedMs keeps increasing after the clock is set back', () => {
  const clockReadingsMs = [105_000, 40_000, 41_000];

  expect(clockReadingsMs.reduce(advanceStopwatch, startStopwatch(100_000)).elapsedMs).toBe(6000);
});
