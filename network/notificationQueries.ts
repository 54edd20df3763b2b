import {readBody} from 'network/apiClient';
import type {QueryDefinition} from 'network/flightQueries';
import {getOwnerKey, type OwnerId} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import type {NotificationMessage} from 'types/generated/api';

export function getSentMessagesKey(ownerId: OwnerId): string[] {
  return [...getOwnerKey(ownerId), 'sentMessages'];
}

/** What the server sent recently. A device that could show none of it makes no request. */
export function defineSentMessagesQuery(
  {api, services}: Runtime,
  ownerId: OwnerId,
): QueryDefinition<NotificationMessage[]> {
  return {
    queryKey: getSentMessagesKey(ownerId),
    async queryFn() {
      const canReceive = ownerId !== null && (await services.push.getPermission()) === 'granted';
      return canReceive ? (await readBody(api.GET('/notifications'))).notifications : [];
    },
  };
}

/** Sends the push token. As a query it runs again on reconnect and foreground, as tokens rotate. */
export function definePushTokenQuery(
  {api, services}: Runtime,
  ownerId: OwnerId,
): QueryDefinition<string | null> {
  return {
    queryKey: ['pushToken', ...getOwnerKey(ownerId)],
    async queryFn() {
      const pushToken = await services.push.getToken();
      if (pushToken) {
        await api.PATCH('/auth/session', {body: {pushToken}});
      }
      return pushToken;
    },
  };
}
