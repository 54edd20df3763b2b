import {useSessionStore} from 'stores/sessionStore';

/** False for a guest, and for an account whose token the server has refused. */
export function useHasValidToken(): boolean {
  return useSessionStore(session => session.account !== null && !session.isTokenExpired);
}
