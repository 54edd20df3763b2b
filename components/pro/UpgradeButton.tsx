import {ActionButton} from 'components/content/ActionButton';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {useSessionStore} from 'stores/sessionStore';

export function UpgradeButton(): ReactNode {
  const navigation = useRootNavigation();
  const isExpired = useSessionStore(session => session.account?.proStatus === 'expired');
  return (
    <ActionButton
      label={isExpired ? 'Renew Pro' : 'Upgrade to Pro'}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
