import {ActionButton} from 'components/content/ActionButton';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {UnlockResult} from 'components/pro/UnlockResult';
import type {ProUnlock} from 'hooks/useUnlockPro';
import type {ReactNode} from 'react';

/** Replaces an offer while the server has not verified a completed payment. */
export function UnverifiedPayment({unlock}: {unlock: ProUnlock}): ReactNode {
  return (
    <>
      <NoticeBanner
        icon="receipt-outline"
        text="Your payment went through, but we couldn’t confirm it yet. Pro unlocks as soon as we can, and you won’t pay again."
      />
      <UnlockResult unlock={unlock} />
      <ActionButton
        label="Finish unlocking"
        isBusy={unlock.isPending}
        onPress={() => unlock.runAction({kind: 'resubmit'})}
      />
    </>
  );
}
