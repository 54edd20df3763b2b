// Requests that return the account. They run in order, so that an older response never
// replaces a newer one.
import {replaceEqualDeep} from '@tanstack/react-query';
import {type ApiClient, readBody} from 'network/apiClient';
import {useSessionStore} from 'stores/sessionStore';
import {useSettingsStore} from 'stores/settingsStore';
import type {Account} from 'types/generated/api';
import {createKeyedQueue} from 'utils/keyedQueue';

const runInOrder = createKeyedQueue();

/** Rejects a request or a response whose session has ended. */
function assertSignedIn(accountId: string): void {
  if (useSessionStore.getState().account?.id !== accountId) {
    throw new Error(`account ${accountId} is not signed in`);
  }
}

function storeAccount(account: Account): void {
  assertSignedIn(account.id);
  useSessionStore.setState(session => ({
    account: replaceEqualDeep(session.account, account),
    isTokenExpired: false,
  }));
}

/** Replaces the device's settings with those of `account`. */
export function applyAccountSettings({units, notificationToggles}: Account): void {
  useSettingsStore.setState(settings =>
    replaceEqualDeep(settings, {units, notificationToggles, unsyncedChanges: null}),
  );
}

/** Sends any unsynced settings, and stores the account that the server returns. */
export function syncAccount(api: ApiClient, accountId: string): Promise<Account> {
  return runInOrder(accountId, async () => {
    assertSignedIn(accountId);
    const sentChanges = useSettingsStore.getState().unsyncedChanges;
    const account = await readBody(
      sentChanges ? api.PATCH('/account', {body: sentChanges}) : api.GET('/account'),
    );
    storeAccount(account);
    // A change made during the request is newer than the response.
    if (useSettingsStore.getState().unsyncedChanges === sentChanges) {
      applyAccountSettings(account);
    }
    return account;
  });
}

/** Has the server verify `receipt`, and stores the account with its entitlement. */
export function verifyReceipt(
  api: ApiClient,
  accountId: string,
  receipt: string,
): Promise<Account> {
  return runInOrder(accountId, async () => {
    assertSignedIn(accountId);
    const account = await readBody(api.POST('/account/purchases', {body: {receipt}}));
    storeAccount(account);
    return account;
  });
}
