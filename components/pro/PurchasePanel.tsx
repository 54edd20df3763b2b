import {LegalLinks} from 'components/account/LegalLinks';
import {ActionButton} from 'components/content/ActionButton';
import {InlineLink} from 'components/content/InlineLink';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {PlanOffer} from 'components/pro/PlanOffer';
import {UnlockResult} from 'components/pro/UnlockResult';
import {AppText} from 'components/text/AppText';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useStoreCatalog} from 'hooks/useStoreCatalog';
import {type UnlockAction, useUnlockPro} from 'hooks/useUnlockPro';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSessionStore} from 'stores/sessionStore';

const BUSY_LABELS: Record<UnlockAction['kind'], string> = {
  purchase: 'Unlocking Pro',
  restore: 'Restoring',
  resubmit: 'Unlocking Pro',
};

/** The paywall's controls for a user without Pro. */
export function PurchasePanel(): ReactNode {
  const navigation = useRootNavigation();
  const accountId = useOwnerId();
  const isTokenExpired = useSessionStore(session => session.isTokenExpired);
  const hasUnverifiedReceipt = useSessionStore(session => session.unverifiedReceipts.length > 0);
  const catalog = useStoreCatalog();
  const unlock = useUnlockPro();
  const runningKind = unlock.isPending ? unlock.variables.action.kind : null;

  function runAction(action: UnlockAction): void {
    if (unlock.isPending) {
      return;
    }
    if (accountId === null || isTokenExpired) {
      unlock.reset();
      navigation.navigate('SignInEmail', {purpose: {kind: 'upgrade'}});
    } else {
      unlock.mutate({accountId, action});
    }
  }

  return (
    <>
      {hasUnverifiedReceipt && runningKind !== 'purchase' ? (
        <>
          <NoticeBanner
            icon="receipt-outline"
            text="Your payment went through, but we couldn’t confirm it yet. Pro unlocks as soon as we can, and you won’t pay again."
          />
          <UnlockResult unlock={unlock} />
          <ActionButton
            label="Finish unlocking"
            isBusy={unlock.isPending}
            onPress={() => runAction({kind: 'resubmit'})}
          />
        </>
      ) : (
        <PlanOffer
          catalog={catalog}
          busyLabel={runningKind && BUSY_LABELS[runningKind]}
          onPurchase={productId => runAction({kind: 'purchase', productId})}>
          <UnlockResult unlock={unlock} />
        </PlanOffer>
      )}
      <View style={styles.footer}>
        <LegalLinks>
          {catalog.status === 'ready' && (
            <InlineLink label="Restore" onPress={() => runAction({kind: 'restore'})} />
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
