import {noop, type QueryClient, skipToken, useQuery} from '@tanstack/react-query';
import {useGuestMerge} from 'hooks/useGuestMerge';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {syncAccount} from 'network/accountRequests';
import {enqueueReceipt, submitQueuedReceipts} from 'network/purchases';
import {getOwnerKey} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import {deleteOrphanedToken} from 'network/signOut';
import {useEffect} from 'react';
import {useSessionStore} from 'stores/sessionStore';
import type {Account} from 'types/generated/api';

const ACCOUNT_QUERY_NAME = 'profile';

async function refreshAccount(runtime: Runtime, accountId: string): Promise<Account> {
  // A receipt that gets no response stays queued for the next refresh.
  await submitQueuedReceipts(runtime, accountId).catch(noop);
  return syncAccount(runtime.api, accountId);
}

/** The server omits Pro data without Pro, so cached flights are stale when `isPro` changes. */
function subscribeToProChanges(queryClient: QueryClient): () => void {
  return useSessionStore.subscribe(({account}, {account: previousAccount}) => {
    if (account && account.id === previousAccount?.id && account.isPro !== previousAccount.isPro) {
      void queryClient.invalidateQueries({
        queryKey: getOwnerKey(account.id),
        predicate: query => query.queryKey.at(-1) !== ACCOUNT_QUERY_NAME,
      });
    }
  });
}

/** Synchronizes the stored account, its settings and its purchases with the server. */
export function useAccountSync(): void {
  const runtime = useRuntime();
  const ownerId = useOwnerId();

  useGuestMerge();
  useQuery({
    queryKey: [...getOwnerKey(ownerId), ACCOUNT_QUERY_NAME],
    queryFn: ownerId === null ? skipToken : () => refreshAccount(runtime, ownerId),
    staleTime: 0,
    // Screens read the account from the session store.
    notifyOnChangeProps: [],
  });

  useEffect(() => void deleteOrphanedToken(runtime).catch(noop), [runtime]);
  useEffect(() => subscribeToProChanges(runtime.queryClient), [runtime]);
  useEffect(() => {
    if (ownerId === null) {
      return undefined;
    }
    return runtime.services.billing.onEntitlementChange(receipt => {
      enqueueReceipt(receipt);
      refreshAccount(runtime, ownerId).catch(noop);
    });
  }, [runtime, ownerId]);
}
