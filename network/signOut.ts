import {hasErrorCode} from 'network/errors';
import {getOwnerKey} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import {useBreathingStore} from 'stores/breathingStore';
import {resetStore} from 'stores/createPersistedStore';
import {useNotificationStore} from 'stores/notificationStore';
import {deleteRecords, listRecordKeys} from 'stores/recordStorage';
import {useSessionStore} from 'stores/sessionStore';
import {useSettingsStore} from 'stores/settingsStore';
import {STORAGE_PREFIXES} from 'stores/storageKeys';
import {useTakeoffStore} from 'stores/takeoffStore';

/** Removes the account from the device. Settings and breathing history belong to the device. */
export async function clearAccountData({queryClient, services}: Runtime): Promise<void> {
  const queryRecordKeys = await listRecordKeys(STORAGE_PREFIXES.query);
  // The session and the cache are emptied in one tick, so that no screen refetches in between.
  const sessionReset = resetStore(useSessionStore);
  queryClient.removeQueries();
  await Promise.all([
    sessionReset,
    resetStore(useNotificationStore),
    resetStore(useTakeoffStore),
    deleteRecords(queryRecordKeys),
    services.tokenStorage.deleteToken(),
  ]);
}

/** iOS keeps keychain items after an uninstall, so a fresh install can hold an old token. */
export async function deleteOrphanedToken({services}: Runtime): Promise<void> {
  const {account, pendingAccount} = useSessionStore.getState();
  if (!account && !pendingAccount) {
    await services.tokenStorage.deleteToken();
  }
}

async function revokeToken({api}: Runtime): Promise<void> {
  try {
    await api.DELETE('/auth/session');
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
  }
}

/** Rejects, and changes nothing, when the server cannot revoke the token. */
export async function signOutUser(runtime: Runtime): Promise<void> {
  await revokeToken(runtime);
  const {pendingAccount} = useSessionStore.getState();
  if (!pendingAccount) {
    return clearAccountData(runtime);
  }
  // The merge is incomplete, so the flights on the device are still the guest's.
  runtime.queryClient.removeQueries({queryKey: getOwnerKey(pendingAccount.id)});
  await Promise.all([resetStore(useSessionStore), runtime.services.tokenStorage.deleteToken()]);
}

export async function deleteAccount(runtime: Runtime): Promise<void> {
  await runtime.api.DELETE('/account');
  await clearAccountData(runtime);
  await Promise.all([resetStore(useBreathingStore), resetStore(useSettingsStore)]);
}
