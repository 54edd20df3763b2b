import {RejectedFlightNotice} from 'components/account/RejectedFlightNotice';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {useGuestMerge} from 'hooks/useGuestMerge';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {hasErrorCode} from 'network/errors';
import {RejectedFlightError} from 'network/guestFlightUpload';
import type {ReactNode} from 'react';
import {useSessionStore} from 'stores/sessionStore';

/** Reports an expired token or an incomplete merge of guest flights. */
export function SessionNotice(): ReactNode {
  const navigation = useRootNavigation();
  const isTokenExpired = useSessionStore(session => session.isTokenExpired);
  const merge = useGuestMerge();

  if (isTokenExpired || hasErrorCode(merge?.error, 'unauthorized')) {
    return (
      <NoticeBanner
        icon="person-circle-outline"
        text="Your sign-in has expired. Your flights are kept, and update again once you sign in."
        action={{label: 'Sign in again', onPress: () => navigation.navigate('SignInEmail')}}
      />
    );
  }
  if (!merge) {
    return null;
  }
  if (merge.isFetching) {
    return (
      <NoticeBanner icon="cloud-upload-outline" text="Moving your flights into your account…" />
    );
  }
  const retryMerge = (): void => void merge.refetch();
  if (merge.error instanceof RejectedFlightError) {
    const {flight} = merge.error;
    return <RejectedFlightNotice key={flight.id} flight={flight} onDeleted={retryMerge} />;
  }
  return (
    <NoticeBanner
      icon="cloud-upload-outline"
      text="We couldn’t move your flights into your account yet, so you’re still a guest. They’re all here on this phone, and we’ll keep trying."
      action={{label: 'Try again', onPress: retryMerge}}
    />
  );
}
