// Moves a guest's flights into the pending account. The server ignores a flight that it already
// has, so an interrupted merge starts again from the beginning.
import {defineFlightListQuery, type QueryDefinition} from 'network/flightQueries';
import {type MergedFlightIds, uploadGuestFlights} from 'network/guestFlightUpload';
import {getOwnerKey} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import {readGuestSummaries} from 'stores/guestFlightStorage';
import {replaceFlightIds} from 'stores/replaceFlightIds';
import {useSessionStore} from 'stores/sessionStore';

/** Repeats until no flight is left, because the guest can add one during the upload. */
async function uploadAllFlights(runtime: Runtime, accountId: string): Promise<MergedFlightIds> {
  const flightIds: MergedFlightIds = {};
  const sentIds = new Set<string>();
  let flights = await readGuestSummaries();
  while (flights.length > 0) {
    flights.forEach(flight => sentIds.add(flight.id));
    Object.assign(flightIds, await uploadGuestFlights(runtime.api, flights));
    // With the account's list cached first, losing the connection afterward hides no flight.
    await runtime.queryClient.query({...defineFlightListQuery(runtime, accountId), staleTime: 0});
    flights = (await readGuestSummaries()).filter(flight => !sentIds.has(flight.id));
  }
  return flightIds;
}

async function mergeGuestFlights(runtime: Runtime, accountId: string): Promise<MergedFlightIds> {
  const flightIds = await uploadAllFlights(runtime, accountId);
  const {pendingAccount} = useSessionStore.getState();
  if (pendingAccount?.id !== accountId) {
    throw new Error(`account ${accountId} is not the pending account`);
  }
  // Deleting after the last batch keeps every flight visible while the user is still a guest.
  await Promise.all(Object.keys(flightIds).map(id => runtime.guestFlights.deleteFlight(id)));
  // An id changes when the account already has the same leg.
  replaceFlightIds(flightIds);
  useSessionStore.setState({account: pendingAccount, pendingAccount: null});
  runtime.queryClient.removeQueries({queryKey: getOwnerKey(null)});
  return flightIds;
}

/** As a query, the merge runs once at a time, and again on reconnect, foreground and restart. */
export function defineGuestMergeQuery(
  runtime: Runtime,
  accountId: string,
): QueryDefinition<MergedFlightIds> & {staleTime: number; retry: false} {
  return {
    queryKey: ['merge', accountId],
    queryFn: () => mergeGuestFlights(runtime, accountId),
    staleTime: 0,
    retry: false,
  };
}
