import type {OwnerId} from 'network/queryKeys';
import {useSessionStore} from 'stores/sessionStore';

export function useOwnerId(): OwnerId {
  return useSessionStore(session => session.account?.id ?? null);
}
