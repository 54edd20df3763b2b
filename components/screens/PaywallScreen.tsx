import {LegalLinks} from 'components/account/LegalLinks';
import {ActionButton} from 'components/content/ActionButton';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {SkyPage} from 'components/content/SkyPage';
import {TopBar} from 'components/core/TopBar';
import {LifetimeOffer} from 'components/pro/LifetimeOffer';
import {ProBenefitList} from 'components/pro/ProBenefitList';
import {PurchasePanel} from 'components/pro/PurchasePanel';
import {AppText} from 'components/text/AppText';
import {describeProStatus} from 'content/proText';
import {type ReactNode, useState} from 'react';
import type {RootScreenProps} from 'routes';
import {useSessionStore} from 'stores/sessionStore';

export function PaywallScreen({navigation}: RootScreenProps<'Paywall'>): ReactNode {
  const account = useSessionStore(session => session.account);
  // A user who has just paid on this screen gets no second offer.
  const [wasProOnMount] = useState(account?.isPro ?? false);
  const statusText = describeProStatus(account).text;

  if (account?.isPro) {
    return (
      <SkyPage header={<TopBar isModal />}>
        <AppText role="heading" variant="display">
          You have Lullwing&nbsp;Pro
        </AppText>
        <ProBenefitList isUnlocked />
        <NoticeBanner
          icon={account.isProInGrace ? 'card-outline' : 'heart'}
          tone={account.isProInGrace ? 'moderate' : 'smooth'}
          text={statusText}
        />
        {wasProOnMount && <LifetimeOffer proStatus={account.proStatus} />}
        <ActionButton label="Done" onPress={() => navigation.goBack()} />
        <LegalLinks />
      </SkyPage>
    );
  }
  return (
    <SkyPage header={<TopBar isModal />}>
      <AppText role="heading" variant="display">
        See the whole journey
      </AppText>
      {account?.proStatus === 'expired' && <NoticeBanner icon="time-outline" text={statusText} />}
      <ProBenefitList isUnlocked={false} />
      <PurchasePanel />
    </SkyPage>
  );
}
