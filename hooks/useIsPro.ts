import {useSessionStore} from 'stores/sessionStore';

/** The server's last response. It does not expire offline, so Pro lasts through a flight. */
export function useIsPro(): boolean {
  return useSessionStore(session => session.account?.isPro ?? false);
}
