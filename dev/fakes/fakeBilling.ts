import {type Billing, BillingError, type Product} from 'services/billing';
import {z} from 'zod';

const PRODUCTS: Product[] = [
  {id: 'monthly', priceText: '$4.99'},
  {id: 'lifetime', priceText: '$59.99'},
];

const outcomeSchema = z
  .enum(
    ['success', 'failure', 'cancellation'],
    'EXPO_PUBLIC_PURCHASE_OUTCOME must be success, failure or cancellation',
  )
  .default('success');

export interface FakeBilling extends Billing {
  /** The store account's receipts. `purchase` appends to them and `restore` returns them. */
  receipts: string[];
  /** Applies to later purchases. `failure` also fails `restore`. */
  setOutcome: (outcome: z.infer<typeof outcomeSchema>) => void;
  emitEntitlementChange: (receipt: string) => void;
}

/** A store that completes at once, with receipts that the dev server accepts. */
export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(receipt: string) => void>();
  const receipts: string[] = [];
  let outcome = outcomeSchema.parse(process.env.EXPO_PUBLIC_PURCHASE_OUTCOME);

  function rejectCall(): Promise<never> {
    return Promise.reject(new BillingError('the outcome of the fake store is failure'));
  }

  return {
    receipts,
    getProducts: () => Promise.resolve(PRODUCTS),
    purchase(productId) {
      if (outcome !== 'success') {
        return outcome === 'failure' ? rejectCall() : Promise.resolve({status: 'cancelled'});
      }
      const transactionId = Math.random().toString(36).slice(2);
      const receipt = `dev:${productId}:${transactionId}`;
      receipts.push(receipt);
      return Promise.resolve({status: 'purchased', receipt});
    },
    restore: () => (outcome === 'failure' ? rejectCall() : Promise.resolve([...receipts])),
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOutcome(value) {
      outcome = value;
    },
    emitEntitlementChange: receipt => listeners.forEach(listener => listener(receipt)),
  };
}
