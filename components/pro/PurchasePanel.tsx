import {LegalLinks} from 'components/account/LegalLinks';
import {InlineLink} from 'components/content/InlineLink';
import {PlanOffer} from 'components/pro/PlanOffer';
import {UnlockResult} from 'components/pro/UnlockResult';
import {UnverifiedPayment} from 'components/pro/UnverifiedPayment';
import {AppText} from 'components/text/AppText';
import {useStoreCatalog} from 'hooks/useStoreCatalog';
import {useUnlockPro} from 'hooks/useUnlockPro';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** The paywall's controls for a user without Pro. */
export function PurchasePanel(): ReactNode {
  const catalog = useStoreCatalog();
  const unlock = useUnlockPro();
  const busyLabel = unlock.lastActionKind === 'restore' ? 'Restoring' : 'Unlocking Pro';
  return (
    <>
      {unlock.hasUnverifiedPayment ? (
        <UnverifiedPayment unlock={unlock} />
      ) : (
        <PlanOffer
          catalog={catalog}
          busyLabel={unlock.isPending ? busyLabel : null}
          onPurchase={productId => unlock.runAction({kind: 'purchase', productId})}>
          <UnlockResult unlock={unlock} />
        </PlanOffer>
      )}
      <View style={styles.footer}>
        <LegalLinks>
          {catalog.status === 'ready' && (
            <InlineLink label="Restore" onPress={() => unlock.runAction({kind: 'restore'})} />
          )}
        </LegalLinks>
        <AppText variant="caption" color="secondary" align="center">
          Forecasts, storm distances and breathing stay free.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {marginTop: -10},
});
