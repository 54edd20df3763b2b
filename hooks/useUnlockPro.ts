import {useMutation} from '@tanstack/react-query';
import {useHasValidToken} from 'hooks/useHasValidToken';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRuntime} from 'hooks/useRuntime';
import {
  type PurchaseOutcome,
  purchaseProduct,
  restorePurchases,
  submitQueuedReceipts,
} from 'network/purchases';
import type {Runtime} from 'network/runtime';
import {AccessibilityInfo} from 'react-native';
import type {ProductId} from 'services/billing';
import {useSessionStore} from 'stores/sessionStore';

/** `resubmit` sends the receipt of an earlier payment again. */
export type UnlockAction =
  {kind: 'purchase'; productId: ProductId} | {kind: 'restore'} | {kind: 'resubmit'};

interface UnlockRequest {
  accountId: string;
  action: UnlockAction;
}

export interface ProUnlock {
  /** Opens sign-in instead when the user has no valid token. */
  runAction: (action: UnlockAction) => void;
  isPending: boolean;
  /** A payment awaits the server's verification, so another must not be offered. */
  hasUnverifiedPayment: boolean;
  lastActionKind: UnlockAction['kind'] | undefined;
  outcome: PurchaseOutcome | undefined;
  error: Error | null;
}

function sendRequest(
  runtime: Runtime,
  {accountId, action}: UnlockRequest,
): Promise<PurchaseOutcome> {
  switch (action.kind) {
    case 'purchase':
      return purchaseProduct(runtime, accountId, action.productId);
    case 'restore':
      return restorePurchases(runtime, accountId);
    case 'resubmit':
      return submitQueuedReceipts(runtime, accountId);
  }
}

function announceOutcome(outcome: PurchaseOutcome): void {
  if (outcome === 'unlocked') {
    AccessibilityInfo.announceForAccessibility('Lullwing Pro is unlocked');
  }
}

export function useUnlockPro(): ProUnlock {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const accountId = useOwnerId();
  const hasValidToken = useHasValidToken();
  const hasQueuedReceipt = useSessionStore(session => session.unverifiedReceipts.length > 0);
  const {mutate, reset, isPending, variables, data, error} = useMutation({
    mutationFn: (request: UnlockRequest) => sendRequest(runtime, request),
    onSuccess: announceOutcome,
  });
  const lastActionKind = variables?.action.kind;
  const hasUnverifiedPayment = hasQueuedReceipt && !(isPending && lastActionKind === 'purchase');

  function runAction(action: UnlockAction): void {
    if (isPending) {
      return;
    }
    if (accountId !== null && hasValidToken) {
      mutate({accountId, action});
    } else {
      reset();
      navigation.navigate('SignInEmail', {purpose: {kind: 'upgrade'}});
    }
  }

  return {runAction, isPending, hasUnverifiedPayment, lastActionKind, outcome: data, error};
}
