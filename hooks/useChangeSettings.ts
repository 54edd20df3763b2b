import {noop} from '@tanstack/react-query';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {syncAccount} from 'network/accountRequests';
import {useSettingsStore} from 'stores/settingsStore';
import type {Account} from 'types/generated/api';

type SettingsChanges = Partial<Pick<Account, 'units' | 'notificationToggles'>>;

/** Returns a function that applies changes at once. Each account refresh resends unsynced ones. */
export function useChangeSettings(): (changes: SettingsChanges) => void {
  const {api} = useRuntime();
  const ownerId = useOwnerId();
  return changes => {
    useSettingsStore.setState(settings => ({
      ...changes,
      unsyncedChanges: {...settings.unsyncedChanges, ...changes},
    }));
    if (ownerId !== null) {
      syncAccount(api, ownerId).catch(noop);
    }
  };
}
