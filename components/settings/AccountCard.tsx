import {ActionButton} from 'components/content/ActionButton';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {SectionCard} from 'components/content/SectionCard';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Account} from 'types/generated/api';

interface AccountCardProps {
  account: Account | null;
  pendingAccount: Account | null;
  onSignIn: () => void;
}

export function AccountCard({account, pendingAccount, onSignIn}: AccountCardProps): ReactNode {
  const email = (account ?? pendingAccount)?.email;
  if (email === undefined) {
    return (
      <SectionCard style={styles.guestCard}>
        <ListRow
          title="You’re a guest"
          subtitle="Your flights are on this phone only. Sign in to keep them in an account and share them."
          leading={<IconTile icon="person" tone="neutral" />}
        />
        <ActionButton label="Sign in" emphasis="tinted" onPress={onSignIn} />
      </SectionCard>
    );
  }
  return (
    <RowCard>
      <ListRow
        title={email}
        subtitle={account ? 'Your flights are kept in this account' : 'Finishing sign-in'}
        leading={
          <IconTile>
            <AppText variant="heading" color="primary" maxScale={1}>
              {email.charAt(0).toUpperCase()}
            </AppText>
          </IconTile>
        }
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  guestCard: {paddingTop: 4, gap: 0},
});
