import {useQuery} from '@tanstack/react-query';
import {useHasValidToken} from 'hooks/useHasValidToken';
import {useNotificationPress} from 'hooks/useNotificationPress';
import {useOwnerId} from 'hooks/useOwnerId';
import {useRuntime} from 'hooks/useRuntime';
import {definePushTokenQuery, defineSentMessagesQuery} from 'network/notificationQueries';
import {startNotificationSync} from 'network/notificationTriggers';
import {useEffect} from 'react';
import {useNotificationStore} from 'stores/notificationStore';

/** Synchronizes the device's notifications with the flights, the settings and the server. */
export function useNotificationSync(): void {
  const runtime = useRuntime();
  const ownerId = useOwnerId();
  const hasValidToken = useHasValidToken();
  const hasPermission = useNotificationStore(state => state.permission === 'granted');
  // No component reads these queries, so they cause no render.
  const options = {enabled: hasValidToken && hasPermission, staleTime: 0, notifyOnChangeProps: []};

  useQuery({...defineSentMessagesQuery(runtime, ownerId), ...options});
  useQuery({...definePushTokenQuery(runtime, ownerId), ...options});
  useEffect(() => startNotificationSync(runtime), [runtime]);
  useNotificationPress();
}
