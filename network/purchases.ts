import {verifyReceipt} from 'network/accountRequests';
import {hasErrorCode} from 'network/errors';
import type {Runtime} from 'network/runtime';
import type {ProductId} from 'services/billing';
import {useSessionStore} from 'stores/sessionStore';
import type {Account} from 'types/generated/api';

export type PurchaseOutcome = 'unlocked' | 'cancelled' | 'noActivePurchase';

/** Keeps `receipt` across restarts until the server responds, so that a retry needs no payment. */
export function enqueueReceipt(receipt: string): void {
  useSessionStore.setState(session => ({
    unverifiedReceipts: [...new Set([...session.unverifiedReceipts, receipt])],
  }));
}

function dequeueReceipt(receipt: string): void {
  useSessionStore.setState(session => ({
    unverifiedReceipts: session.unverifiedReceipts.filter(queued => queued !== receipt),
  }));
}

async function submitReceipt({api}: Runtime, accountId: string, receipt: string): Promise<Account> {
  try {
    const account = await verifyReceipt(api, accountId, receipt);
    dequeueReceipt(receipt);
    return account;
  } catch (error) {
    if (hasErrorCode(error, 'purchaseRejected') || hasErrorCode(error, 'purchaseAlreadyUsed')) {
      dequeueReceipt(receipt);
    }
    throw error;
  }
}

/** One receipt that unlocks Pro is a success, whatever happens to the others. */
async function submitReceipts(
  runtime: Runtime,
  accountId: string,
  receipts: string[],
): Promise<PurchaseOutcome> {
  const results = await Promise.allSettled(
    receipts.map(receipt => submitReceipt(runtime, accountId, receipt)),
  );
  if (results.some(result => result.status === 'fulfilled' && result.value.isPro)) {
    return 'unlocked';
  }
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  return 'noActivePurchase';
}

export function submitQueuedReceipts(
  runtime: Runtime,
  accountId: string,
): Promise<PurchaseOutcome> {
  return submitReceipts(runtime, accountId, useSessionStore.getState().unverifiedReceipts);
}

export async function purchaseProduct(
  runtime: Runtime,
  accountId: string,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  const result = await runtime.services.billing.purchase(productId);
  if (result.status === 'cancelled') {
    return 'cancelled';
  }
  enqueueReceipt(result.receipt);
  return submitQueuedReceipts(runtime, accountId);
}

export async function restorePurchases(
  runtime: Runtime,
  accountId: string,
): Promise<PurchaseOutcome> {
  return submitReceipts(runtime, accountId, await runtime.services.billing.restore());
}
