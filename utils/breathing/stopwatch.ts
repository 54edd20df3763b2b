export interface Stopwatch {
  elapsedMs: number;
  /** The clock time at which `elapsedMs` was measured. */
  measuredAtMs: number;
  isPaused: boolean;
}

export function startStopwatch(nowMs: number): Stopwatch {
  return {elapsedMs: 0, measuredAtMs: nowMs, isPaused: false};
}

/** `elapsedMs` never decreases, even when the system clock is set back. */
export function advanceStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  const addedMs = stopwatch.isPaused ? 0 : Math.max(0, nowMs - stopwatch.measuredAtMs);
  return {...stopwatch, elapsedMs: stopwatch.elapsedMs + addedMs, measuredAtMs: nowMs};
}

export function toggleStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return {...advanceStopwatch(stopwatch, nowMs), isPaused: !stopwatch.isPaused};
}
