import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import {z} from 'zod';

export const useBreathingStore = createPersistedStore(STORAGE_KEYS.breathing, z.object({}));
