import {NoticeBanner} from 'components/content/NoticeBanner';
import {useHasNotifyingFlight} from 'hooks/useHasNotifyingFlight';
import {useRuntime} from 'hooks/useRuntime';
import {requestPermission} from 'network/notificationPermission';
import type {ReactNode} from 'react';
import {useNotificationStore} from 'stores/notificationStore';

/** Says when the OS permission is what keeps notifications from this phone. */
export function PermissionNotice(): ReactNode {
  const {push} = useRuntime().services;
  const permission = useNotificationStore(state => state.permission);
  const hasNotifyingFlight = useHasNotifyingFlight();

  if (permission === 'denied') {
    return (
      <NoticeBanner
        icon="notifications-off-outline"
        text="Notifications are off in your phone’s settings."
        action={{label: 'Open settings', onPress: () => void push.openSettings()}}
      />
    );
  }
  // The flight was set up on another phone. iOS has no settings entry until the first prompt.
  if (permission === 'undetermined' && hasNotifyingFlight) {
    return (
      <NoticeBanner
        icon="notifications-outline"
        text="Notifications can’t reach this phone yet."
        action={{label: 'Allow notifications', onPress: () => void requestPermission(push)}}
      />
    );
  }
  return null;
}
