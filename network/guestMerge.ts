// Moves a guest's flights into the pending account. The server ignores a flight that it already
// has, so an interrupted merge starts again from the beginning.
import {readBody} from 'network/apiClient';
import {defineFlightListQuery, type QueryDefinition} from 'network/flightQueries';
import {getOwnerKey} from 'network/queryKeys';
import type {Runtime} from 'network/runtime';
import {readGuestDetails, readGuestSummaries} from 'stores/guestFlightStorage';
import {useSessionStore} from 'stores/sessionStore';
import type {FlightSummary, MergeRequest, MergeResult} from 'types/generated/api';
import {type BatchLimits, splitIntoBatches} from 'utils/batches';

// Far below the server's limits, so that a batch uploads within the request timeout on mobile data.
const MERGE_BATCH_LIMITS: BatchLimits = {maxItemCount: 50, maxJsonLength: 500_000};

/** The id in the account of each guest flight id. */
export type MergedFlightIds = MergeResult['flightIds'];

/** A flight whose stored detail is corrupt is merged from its summary. */
async function readMergeDetails(flights: FlightSummary[]): Promise<MergeRequest['details']> {
  const records = await readGuestDetails(flights.map(flight => flight.id));
  const detailsById = new Map(records.map(({value}) => [value.flight.id, value]));
  return flights.map(
    flight =>
      detailsById.get(flight.id) ?? {
        flight,
        forecast: null,
        aircraft: null,
        aircraftAgeYears: null,
        arrivalWeather: null,
        notifications: [],
        pro: null,
      },
  );
}

/** Repeats until no flight is left, because the guest can add one during the upload. */
async function uploadGuestFlights(runtime: Runtime, accountId: string): Promise<MergedFlightIds> {
  const flightIds: MergedFlightIds = {};
  const sentIds = new Set<string>();
  let flights = await readGuestSummaries();
  while (flights.length > 0) {
    flights.forEach(flight => sentIds.add(flight.id));
    for (const details of splitIntoBatches(await readMergeDetails(flights), MERGE_BATCH_LIMITS)) {
      const result = await readBody(runtime.api.POST('/flights/merge', {body: {details}}));
      Object.assign(flightIds, result.flightIds);
    }
    // With the account's list cached first, losing the connection afterward hides no flight.
    await runtime.queryClient.query({...defineFlightListQuery(runtime, accountId), staleTime: 0});
    flights = (await readGuestSummaries()).filter(flight => !sentIds.has(flight.id));
  }
  return flightIds;
}

async function mergeGuestFlights(runtime: Runtime, accountId: string): Promise<MergedFlightIds> {
  const flightIds = await uploadGuestFlights(runtime, accountId);
  const {pendingAccount} = useSessionStore.getState();
  if (pendingAccount?.id !== accountId) {
    throw new Error(`account ${accountId} is not the pending account`);
  }
  // Deleting after the last batch keeps every flight visible while the user is still a guest.
  await Promise.all(Object.keys(flightIds).map(id => runtime.guestFlights.deleteFlight(id)));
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
