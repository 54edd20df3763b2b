import {getLocales} from 'expo-localization';
import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import type {Units} from 'types/generated/api';
import {z} from 'zod';

const unitsSchema = z.enum(['metric', 'imperial']);
const togglesSchema = z.object({
  preflight: z.boolean(),
  reminder: z.boolean(),
  landed: z.boolean(),
  alert: z.boolean(),
});

function getDeviceUnits(): Units {
  return getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric';
}

export const useSettingsStore = createPersistedStore(
  STORAGE_KEYS.settings,
  z.object({
    units: unitsSchema.catch(getDeviceUnits),
    notificationToggles: togglesSchema.catch({
      preflight: true,
      reminder: true,
      landed: true,
      alert: true,
    }),
    /** Changes that apply on this device and that the server has not confirmed. */
    unsyncedChanges: z
      .object({units: unitsSchema, notificationToggles: togglesSchema})
      .partial()
      .nullable()
      .catch(null),
  }),
);
