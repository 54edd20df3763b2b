import type {Account} from 'types/generated/api';
import {formatCalendarDate, getDeviceDate} from 'utils/time';

export const PLAN_TEXT = {
  monthly: {name: 'Monthly', note: 'Renews each month'},
  lifetime: {name: 'Lifetime', note: 'Pay once'},
};

export function describePaymentTerms(plan: keyof typeof PLAN_TEXT, priceText: string): string {
  return plan === 'monthly'
    ? `Renews at ${priceText} a month until you cancel in your app store.`
    : `One payment of ${priceText}. Nothing renews.`;
}

interface ProStatusText {
  /** Null for a user who has never had Pro. */
  label: string | null;
  text: string;
}

/** `account` is null for a guest. */
export function describeProStatus(account: Account | null): ProStatusText {
  if (!account || account.proStatus === 'none') {
    return {
      label: null,
      text: 'The route map with storms and winds, live alerts, your inbound plane and the full arrival report.',
    };
  }
  if (account.proStatus === 'lifetime') {
    return {label: 'Lifetime', text: 'Yours for good. The lifetime plan never renews.'};
  }
  if (account.isProInGrace) {
    return {
      label: 'Payment due',
      text: 'Your last payment didn’t go through. Pro stays on while your app store tries again, so check your payment method there.',
    };
  }
  const date =
    account.proExpiresAt &&
    formatCalendarDate(getDeviceDate(Date.parse(account.proExpiresAt)), 'MMM d, yyyy');
  if (account.proStatus === 'expired') {
    const ending = date ? `Pro ended on ${date}.` : 'Pro has ended.';
    return {label: 'Expired', text: `${ending} Your flights and logbook are all still here.`};
  }
  const period = date ? `Monthly plan, paid until ${date}.` : 'Monthly plan.';
  return {label: 'Active', text: `${period} You can manage or cancel it in your app store.`};
}
