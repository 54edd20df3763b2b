import {applyAccountSettings} from 'network/accountRequests';
import {readBody} from 'network/apiClient';
import {defineGuestMergeQuery} from 'network/guestMerge';
import {getOwnerKey} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import {clearAccountData} from 'network/signOut';
import {useSessionStore} from 'stores/sessionStore';
import {useSettingsStore} from 'stores/settingsStore';
import type {SessionCreateResult} from 'types/generated/api';
import type {SignInResult} from 'utils/account/routesAfterSignIn';

/** Replaces the token of the signed-in account, and keeps its cache and unsynced settings. */
async function renewSession(
  {queryClient, services}: Runtime,
  {token, account}: SessionCreateResult,
): Promise<SignInResult> {
  await services.tokenStorage.writeToken(token);
  useSessionStore.setState({account, isTokenExpired: false});
  void queryClient.invalidateQueries({queryKey: getOwnerKey(account.id)});
  return {flightIds: {}, hasReplacedAccount: false};
}

async function startSession(
  runtime: Runtime,
  {token, account}: SessionCreateResult,
): Promise<SignInResult> {
  const hasReplacedAccount = useSessionStore.getState().account !== null;
  if (hasReplacedAccount) {
    await clearAccountData(runtime);
  }
  await runtime.services.tokenStorage.writeToken(token);
  useSessionStore.setState({hasSeenWelcome: true, pendingAccount: account});
  applyAccountSettings(account);
  // A failed merge does not fail the sign-in: its query keeps the error and runs again.
  const flightIds = await runtime.queryClient
    .query(defineGuestMergeQuery(runtime, account.id))
    .catch(() => null);
  return {flightIds, hasReplacedAccount};
}

export async function signInUser(
  runtime: Runtime,
  email: string,
  code: string,
): Promise<SignInResult> {
  const {units, notificationToggles} = useSettingsStore.getState();
  const body = {email, code, initialSettings: {units, notificationToggles}};
  const session = await readBody(runtime.api.POST('/auth/session', {body}));
  const isSameAccount = useSessionStore.getState().account?.id === session.account.id;
  return isSameAccount ? renewSession(runtime, session) : startSession(runtime, session);
}
