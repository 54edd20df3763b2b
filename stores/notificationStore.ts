import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import {z} from 'zod';

export const useNotificationStore = createPersistedStore(STORAGE_KEYS.notifications, z.object({}));
