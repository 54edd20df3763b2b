export type ProductId = 'monthly' | 'lifetime';

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the buyer's currency. */
  priceText: string;
}

export type PurchaseResult = {status: 'purchased'; receipt: string} | {status: 'cancelled'};

/** The store failed to complete a call, and took no payment. */
export class BillingError extends Error {}

/** The device's app store. A receipt grants nothing until the server has verified it. */
export interface Billing {
  /** Returns no products when no store is connected. */
  getProducts: () => Promise<Product[]>;
  purchase: (productId: ProductId) => Promise<PurchaseResult>;
  /** Returns the receipts of the store account's earlier purchases. */
  restore: () => Promise<string[]>;
  /** Reports a change outside the app, such as a renewal or a refund. Returns the unsubscriber. */
  onEntitlementChange: (listener: (receipt: string) => void) => () => void;
}

function rejectCall(): Promise<never> {
  return Promise.reject(new BillingError('no store is connected'));
}

export const disconnectedBilling: Billing = {
  getProducts: () => Promise.resolve([]),
  purchase: rejectCall,
  restore: rejectCall,
  onEntitlementChange: () => () => undefined,
};
