import type {QueryKey} from '@tanstack/react-query';

/** The account id, or null for a guest. */
export type OwnerId = string | null;

export const CAPABILITIES_KEY = ['capabilities'];

/** The prefix of every query that holds data of `ownerId`. */
export function getOwnerKey(ownerId: OwnerId): string[] {
  return ownerId === null ? ['guest'] : ['account', ownerId];
}

export function getFlightListKey(ownerId: OwnerId): string[] {
  return [...getOwnerKey(ownerId), 'flightList'];
}

/** The part of a flight's keys that precedes its id. */
export function getFlightKeyPrefix(ownerId: OwnerId): string[] {
  return [...getOwnerKey(ownerId), 'flight'];
}

/** The prefix of every query about one flight. */
export function getFlightKey(ownerId: OwnerId, flightId: string): string[] {
  return [...getFlightKeyPrefix(ownerId), flightId];
}

export function getFlightDetailKey(ownerId: OwnerId, flightId: string): string[] {
  return [...getFlightKey(ownerId, flightId), 'detail'];
}

/** Search results are transient, and a guest's flights have their own storage. */
export function isPersistedKey(queryKey: QueryKey): boolean {
  return queryKey[0] === 'account' || queryKey[0] === 'capabilities';
}
