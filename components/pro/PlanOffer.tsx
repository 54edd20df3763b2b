import {ActionButton} from 'components/content/ActionButton';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {PlanPicker, PlanPickerSkeleton} from 'components/pro/PlanPicker';
import {AppText} from 'components/text/AppText';
import {ERROR_TEXT} from 'content/errorText';
import {describePaymentTerms} from 'content/proText';
import type {StoreCatalog} from 'hooks/useStoreCatalog';
import {type ReactNode, useState} from 'react';
import type {ProductId} from 'services/billing';

const PURCHASE_LABEL = 'Get Lullwing Pro';

interface PlanOfferProps {
  catalog: StoreCatalog;
  /** Replaces the button's label while an action runs. */
  busyLabel: string | null;
  onPurchase: (productId: ProductId) => void;
  /** The result of the last action, shown above the button. */
  children: ReactNode;
}

export function PlanOffer({catalog, busyLabel, onPurchase, children}: PlanOfferProps): ReactNode {
  const [selectedId, setSelectedId] = useState<ProductId>('lifetime');

  if (catalog.status === 'loading') {
    return (
      <>
        <PlanPickerSkeleton />
        <ActionButton label={PURCHASE_LABEL} isDisabled onPress={() => onPurchase(selectedId)} />
        <AppText variant="caption" color="secondary" align="center">
          Getting prices from your app store…
        </AppText>
      </>
    );
  }
  if (catalog.status === 'failed') {
    return (
      <>
        <NoticeBanner icon="cloud-offline-outline" text={ERROR_TEXT.storeUnavailable} />
        <ActionButton label="Retry" onPress={catalog.reloadCatalog} />
      </>
    );
  }
  if (catalog.status === 'disconnected') {
    return (
      <NoticeBanner
        icon="storefront-outline"
        text="Pro isn’t on sale yet: no store is connected to this version of Lullwing."
      />
    );
  }
  const product = catalog.products.find(({id}) => id === selectedId) ?? catalog.products[0];
  const isBusy = busyLabel !== null;
  return (
    <>
      <PlanPicker
        products={catalog.products}
        selectedId={product.id}
        isDisabled={isBusy}
        onSelect={setSelectedId}
      />
      {children}
      <ActionButton
        label={busyLabel ?? PURCHASE_LABEL}
        isBusy={isBusy}
        onPress={() => onPurchase(product.id)}
      />
      <AppText variant="caption" color="secondary" align="center">
        {describePaymentTerms(product.id, product.priceText)}
      </AppText>
    </>
  );
}
