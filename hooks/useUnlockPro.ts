import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useRuntime} from 'hooks/useRuntime';
import {
  type PurchaseOutcome,
  purchaseProduct,
  restorePurchases,
  submitQueuedReceipts,
} from 'network/purchases';
import type {ProductId} from 'services/billing';

/** `resubmit` sends the receipt of an earlier payment again. */
export type UnlockAction =
  {kind: 'purchase'; productId: ProductId} | {kind: 'restore'} | {kind: 'resubmit'};

export type UnlockMutation = UseMutationResult<
  PurchaseOutcome,
  Error,
  {accountId: string; action: UnlockAction}
>;

export function useUnlockPro(): UnlockMutation {
  const runtime = useRuntime();
  return useMutation({
    mutationFn({accountId, action}) {
      switch (action.kind) {
        case 'purchase':
          return purchaseProduct(runtime, accountId, action.productId);
        case 'restore':
          return restorePurchases(runtime, accountId);
        case 'resubmit':
          return submitQueuedReceipts(runtime, accountId);
      }
    },
  });
}
