import {ActionButton} from 'components/content/ActionButton';
import {ConfirmSheet} from 'components/content/ConfirmSheet';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {useIsOnline} from 'hooks/useIsOnline';
import {useShareFlight} from 'hooks/useShareFlight';
import {useStopSharing} from 'hooks/useStopSharing';
import {getErrorText} from 'network/errors';
import {type ReactNode, useState} from 'react';
import type {FlightSummary} from 'types/generated/api';

export function ShareActions({flight}: {flight: FlightSummary}): ReactNode {
  const isOnline = useIsOnline();
  const sharing = useShareFlight(flight.id);
  const revocation = useStopSharing(flight.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const isShared = flight.shareToken !== null;

  function closeSheet(): void {
    setIsConfirming(false);
    revocation.reset();
    sharing.reset();
  }

  return (
    <>
      {sharing.error && <ErrorMessage text={getErrorText(sharing.error)} />}
      {!sharing.error && !isOnline && (
        <NoticeBanner
          icon="cloud-offline-outline"
          text="You're offline. Sharing needs a connection."
        />
      )}
      <ActionButton
        label={isShared ? 'Share link again' : 'Share link'}
        icon="share-outline"
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      {isShared && (
        <ActionButton
          label="Stop sharing"
          emphasis="plain"
          tone="destructive"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Stop sharing this flight?"
          text="The link will stop working for everyone who has it. Sharing again makes a new one."
          action={{
            label: 'Turn off the link',
            isBusy: revocation.isPending,
            onPress: () => revocation.mutate(undefined, {onSuccess: closeSheet}),
          }}
          error={revocation.error}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
