import {type ApiClient, readBody} from 'network/apiClient';
import {ServerError} from 'network/errors';
import {readGuestFlight} from 'stores/guestFlightStorage';
import type {FlightDetail, FlightSummary, MergeResult} from 'types/generated/api';
import {type BatchLimits, splitIntoBatches} from 'utils/batches';
import {buildDetailFromSummary} from 'utils/flights/flightSummary';

// Far below the server's limits, so that a batch uploads within the request timeout on mobile data.
const BATCH_LIMITS: BatchLimits = {maxItemCount: 50, maxJsonLength: 500_000};
const DETAIL_FIELD_PATTERN = /^details\.(\d+)/;

/** The id in the account of each guest flight id. */
export type MergedFlightIds = MergeResult['flightIds'];

/** The server rejects even the summary of `flight`, so a retry cannot succeed. */
export class RejectedFlightError extends Error {
  readonly flight: FlightSummary;

  constructor(flight: FlightSummary, cause: unknown) {
    super(`the server rejected the guest flight ${flight.id}`, {cause});
    this.flight = flight;
  }
}

/** The item of `details` that a validation error names, as in "details.3.forecast". */
function findRejectedDetail(error: unknown, details: FlightDetail[]): FlightDetail | undefined {
  const match = error instanceof ServerError && error.field?.match(DETAIL_FIELD_PATTERN);
  return match ? details[Number(match[1])] : undefined;
}

/** A rejected detail is sent once more as its summary alone. `reducedIds` lists those flights. */
async function uploadBatch(
  api: ApiClient,
  batch: FlightDetail[],
  reducedIds: string[] = [],
): Promise<MergedFlightIds> {
  const details = batch.map(detail =>
    reducedIds.includes(detail.flight.id) ? buildDetailFromSummary(detail.flight) : detail,
  );
  try {
    return (await readBody(api.POST('/flights/merge', {body: {details}}))).flightIds;
  } catch (error) {
    const flight = findRejectedDetail(error, details)?.flight;
    if (!flight) {
      throw error;
    }
    if (reducedIds.includes(flight.id)) {
      throw new RejectedFlightError(flight, error);
    }
    return uploadBatch(api, batch, [...reducedIds, flight.id]);
  }
}

/** Copies the stored `flights` into the account of the current token. */
export async function uploadGuestFlights(
  api: ApiClient,
  flights: FlightSummary[],
): Promise<MergedFlightIds> {
  const records = await Promise.all(flights.map(flight => readGuestFlight(flight.id)));
  const details = records.filter(record => record !== null).map(record => record.value);
  const flightIds: MergedFlightIds = {};
  for (const batch of splitIntoBatches(details, BATCH_LIMITS)) {
    Object.assign(flightIds, await uploadBatch(api, batch));
  }
  return flightIds;
}
