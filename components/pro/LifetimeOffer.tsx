import {ActionButton} from 'components/content/ActionButton';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {UnlockResult} from 'components/pro/UnlockResult';
import {UnverifiedPayment} from 'components/pro/UnverifiedPayment';
import {AppText} from 'components/text/AppText';
import {useStoreCatalog} from 'hooks/useStoreCatalog';
import {useUnlockPro} from 'hooks/useUnlockPro';
import {type ReactNode, useState} from 'react';
import type {Account} from 'types/generated/api';

const RENEWAL_TEXT = 'Your monthly plan keeps renewing until you cancel it in your app store.';

/** Sells the lifetime plan to a subscriber, whose subscription only the store can cancel. */
export function LifetimeOffer({proStatus}: Pick<Account, 'proStatus'>): ReactNode {
  const [initialStatus] = useState(proStatus);
  const catalog = useStoreCatalog();
  const unlock = useUnlockPro();
  const product = catalog.status === 'ready' && catalog.products.find(({id}) => id === 'lifetime');

  if (initialStatus === 'lifetime' || !product) {
    return null;
  }
  if (proStatus === 'lifetime') {
    return <NoticeBanner icon="card-outline" tone="moderate" text={RENEWAL_TEXT} />;
  }
  if (unlock.hasUnverifiedPayment) {
    return <UnverifiedPayment unlock={unlock} />;
  }
  return (
    <>
      <UnlockResult unlock={unlock} />
      <ActionButton
        label={`Get lifetime for ${product.priceText}`}
        emphasis="tinted"
        isBusy={unlock.isPending}
        onPress={() => unlock.runAction({kind: 'purchase', productId: product.id})}
      />
      <AppText variant="caption" color="secondary" align="center">
        {`One payment. ${RENEWAL_TEXT}`}
      </AppText>
    </>
  );
}
