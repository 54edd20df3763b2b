import {SessionNotice} from 'components/account/SessionNotice';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TabTitleBar} from 'components/core/TabTitleBar';
import {ProStatusCard} from 'components/pro/ProStatusCard';
import {AccountActions} from 'components/settings/AccountActions';
import {AccountCard} from 'components/settings/AccountCard';
import {NotificationSection} from 'components/settings/NotificationSection';
import {UnitsSection} from 'components/settings/UnitsSection';
import {useChangeSettings} from 'hooks/useChangeSettings';
import {useIsPro} from 'hooks/useIsPro';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useRootNavigation} from 'hooks/useRootNavigation';
import type {ReactNode} from 'react';
import {RefreshControl} from 'react-native';
import {useSessionStore} from 'stores/sessionStore';
import {useSettingsStore} from 'stores/settingsStore';

export function SettingsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const account = useSessionStore(session => session.account);
  const pendingAccount = useSessionStore(session => session.pendingAccount);
  const isPro = useIsPro();
  const settings = useSettingsStore();
  const changeSettings = useChangeSettings();
  const refreshProps = usePullToRefresh();
  return (
    <ScreenFrame>
      <TabTitleBar title="Settings" />
      <ScrollPage refreshControl={<RefreshControl {...refreshProps} />}>
        <SessionNotice />
        <AccountCard
          account={account}
          pendingAccount={pendingAccount}
          onSignIn={() => navigation.navigate('SignInEmail')}
        />
        <ProStatusCard account={account} />
        <UnitsSection units={settings.units} onChange={units => changeSettings({units})} />
        <NotificationSection
          toggles={settings.notificationToggles}
          isPro={isPro}
          onChange={notificationToggles => changeSettings({notificationToggles})}
          onUpgrade={() => navigation.navigate('Paywall')}
        />
        <RowCard>
          <ListRow
            title="About Lullwing"
            subtitle="Version, terms, privacy and credits"
            leading={<IconTile icon="information-circle" tone="neutral" />}
            onPress={() => navigation.navigate('AppInfo')}
          />
        </RowCard>
        {(account ?? pendingAccount) && <AccountActions account={account} />}
      </ScrollPage>
    </ScreenFrame>
  );
}
