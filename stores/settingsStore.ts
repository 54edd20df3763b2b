import {getLocales} from 'expo-localization';
import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import type {Units} from 'types/generated/api';
import {z} from 'zod';

function getDeviceUnits(): Units {
  return getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric';
}

export const useSettingsStore = createPersistedStore(
  STORAGE_KEYS.settings,
  z.object({
    units: z.enum(['metric', 'imperial']).catch(getDeviceUnits),
    notificationToggles: z
      .object({
        preflight: z.boolean(),
        reminder: z.boolean(),
        landed: z.boolean(),
        alert: z.boolean(),
      })
      .catch({preflight: true, reminder: true, landed: true, alert: true}),
  }),
);
