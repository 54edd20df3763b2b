import {ErrorMessage} from 'components/content/ErrorMessage';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {ERROR_TEXT} from 'content/errorText';
import type {ProUnlock} from 'hooks/useUnlockPro';
import {getErrorText} from 'network/errors';
import type {ReactNode} from 'react';
import {BillingError} from 'services/billing';

const PURCHASE_FAILURE_TEXT =
  'The purchase didn’t go through, and you weren’t charged. You can try again.';

/** Says why the last action left Pro locked. A cancelled purchase needs no message. */
export function UnlockResult({unlock}: {unlock: ProUnlock}): ReactNode {
  if (unlock.error instanceof BillingError) {
    const isPurchase = unlock.lastActionKind === 'purchase';
    return <ErrorMessage text={isPurchase ? PURCHASE_FAILURE_TEXT : ERROR_TEXT.storeUnavailable} />;
  }
  if (unlock.error) {
    return <ErrorMessage text={getErrorText(unlock.error)} />;
  }
  return (
    unlock.outcome === 'noActivePurchase' && (
      <NoticeBanner
        icon="receipt-outline"
        text="Nothing to restore: your app store has no active Lullwing purchase."
      />
    )
  );
}
