import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import type {LocalTakeoff} from 'utils/inFlight/inFlightTimeline';
import {HOUR_MS} from 'utils/time';
import {z} from 'zod';

const RETENTION_HOURS = 48;

export const useTakeoffStore = createPersistedStore(
  STORAGE_KEYS.takeoffTimes,
  z.object({
    takeoffs: z
      .array(z.object({flightId: z.string(), atMs: z.number(), overridesReport: z.boolean()}))
      .catch([]),
  }),
);

export function clearLocalTakeoff(flightId: string): void {
  useTakeoffStore.setState(({takeoffs}) => ({
    takeoffs: takeoffs.filter(takeoff => takeoff.flightId !== flightId),
  }));
}

/** Stores the takeoff of `flightId`, and removes those of flights that ended long before it. */
export function saveLocalTakeoff(flightId: string, takeoff: LocalTakeoff): void {
  const oldestMs = takeoff.atMs - RETENTION_HOURS * HOUR_MS;
  useTakeoffStore.setState(({takeoffs}) => ({
    takeoffs: [
      ...takeoffs.filter(other => other.flightId !== flightId && other.atMs >= oldestMs),
      {flightId, ...takeoff},
    ],
  }));
}
