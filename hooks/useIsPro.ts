import {useSessionStore} from 'stores/sessionStore';

/** The server's last answer. It does not lapse offline, so Pro lasts through a flight. */
export function useIsPro(): boolean {
  return useSessionStore(session => session.account?.isPro ?? false);
}
