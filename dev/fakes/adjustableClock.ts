import type {Clock} from 'services/clock';

const SYNC_INTERVAL_MS = 10_000;

export interface AdjustableClock extends Clock {
  setTime: (timeMs: number) => void;
}

/** A running clock that can be moved. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    setTime: timeMs => {
      offsetMs = timeMs - Date.now();
    },
  };
}

/** Moves `clock` whenever the dev server's clock is moved. */
export function followServerClock(clock: AdjustableClock, apiUrl: string): void {
  async function syncClock(): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/clock`).catch(() => null);
    if (!response?.ok) {
      return;
    }
    const serverTimeMs = Date.parse(((await response.json()) as {now: string}).now);
    // A smaller difference is request latency, and following it would make timers jump.
    if (Math.abs(serverTimeMs - clock.getTime()) > SYNC_INTERVAL_MS) {
      clock.setTime(serverTimeMs);
    }
  }

  void syncClock();
  setInterval(() => void syncClock(), SYNC_INTERVAL_MS);
}
