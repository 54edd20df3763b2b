import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import {z} from 'zod';

export const useTakeoffStore = createPersistedStore(STORAGE_KEYS.takeoffTimes, z.object({}));
