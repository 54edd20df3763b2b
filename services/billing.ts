export interface Billing {
  placeholder?: true;
}
export const disconnectedBilling: Billing = {};
