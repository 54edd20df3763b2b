import {useBreathingStore} from 'stores/breathingStore';
import {useNotificationStore} from 'stores/notificationStore';
import {useSessionStore} from 'stores/sessionStore';
import {useSettingsStore} from 'stores/settingsStore';
import {useTakeoffStore} from 'stores/takeoffStore';

/** Replaces the state of every persisted store with what the device has stored. */
export async function loadStores(): Promise<void> {
  await Promise.all([
    useBreathingStore.persist.rehydrate(),
    useNotificationStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
    useSettingsStore.persist.rehydrate(),
    useTakeoffStore.persist.rehydrate(),
  ]);
}
