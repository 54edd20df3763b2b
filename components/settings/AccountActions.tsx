import {ActionButton} from 'components/content/ActionButton';
import {ConfirmSheet} from 'components/content/ConfirmSheet';
import {useEndSession} from 'hooks/useEndSession';
import {type ReactNode, useState} from 'react';
import type {Account} from 'types/generated/api';

interface AccountActionsProps {
  /** Null while the guest flights are not merged. */
  account: Account | null;
}

type SheetProps = AccountActionsProps & {onDismiss: () => void};

function SignOutSheet({account, onDismiss}: SheetProps): ReactNode {
  const signOut = useEndSession('signOut');
  return (
    <ConfirmSheet
      title="Sign out?"
      text={
        account
          ? 'Your flights and their reminders will be removed from this phone. They stay in your account for when you sign in again.'
          : 'Your flights stay on this phone, and you can carry on as a guest.'
      }
      action={{label: 'Sign out of this phone', isBusy: signOut.isPending, onPress: signOut.mutate}}
      error={signOut.error}
      onDismiss={onDismiss}
    />
  );
}

function DeleteAccountSheet({account, onDismiss}: SheetProps): ReactNode {
  const deletion = useEndSession('deleteAccount');
  const subscriptionNote =
    account?.proStatus === 'active'
      ? '\n\nYour subscription keeps renewing until you cancel it in your app store.'
      : '';
  return (
    <ConfirmSheet
      title="Delete your account?"
      text={`This erases your flights, logbook, shared links, settings and breathing history. It can’t be undone.${subscriptionNote}`}
      action={{label: 'Delete everything', isBusy: deletion.isPending, onPress: deletion.mutate}}
      error={deletion.error}
      onDismiss={onDismiss}
    />
  );
}

export function AccountActions({account}: AccountActionsProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const sheetProps = {account, onDismiss: () => setOpenSheet(null)};
  return (
    <>
      <ActionButton label="Sign out" emphasis="tinted" onPress={() => setOpenSheet('signOut')} />
      {account && (
        <ActionButton
          label="Delete account"
          emphasis="plain"
          tone="destructive"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      )}
      {openSheet === 'signOut' && <SignOutSheet {...sheetProps} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet {...sheetProps} />}
    </>
  );
}
