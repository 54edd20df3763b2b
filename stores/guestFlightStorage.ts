// A guest's flights. This is their only copy, so it is separate from the disposable query cache.
// Summaries have their own keys, so that the list opens without parsing every forecast.
import {
  deleteRecords,
  listRecordKeys,
  readRecords,
  type StoredRecord,
  writeRecords,
} from 'stores/recordStorage';
import {STORAGE_PREFIXES} from 'stores/storageKeys';
import type {FlightDetail, FlightSummary} from 'types/generated/api';
import {buildDetailFromSummary} from 'utils/flights/flightSummary';

export async function readGuestSummaries(): Promise<FlightSummary[]> {
  const keys = await listRecordKeys(STORAGE_PREFIXES.guestSummary);
  const records = await readRecords<FlightSummary>(keys);
  return records.filter(record => record !== null).map(record => record.value);
}

/** Omits each detail whose record is absent or corrupt. */
export async function readIntactGuestDetails(
  flightIds: string[],
): Promise<StoredRecord<FlightDetail>[]> {
  const keys = flightIds.map(flightId => STORAGE_PREFIXES.guestDetail + flightId);
  return (await readRecords<FlightDetail>(keys)).filter(record => record !== null);
}

/** A detail whose record is corrupt is rebuilt from its summary. Null when neither is readable. */
export async function readGuestFlight(
  flightId: string,
): Promise<StoredRecord<FlightDetail> | null> {
  const [detail] = await readIntactGuestDetails([flightId]);
  if (detail) {
    return detail;
  }
  const [summary] = await readRecords<FlightSummary>([STORAGE_PREFIXES.guestSummary + flightId]);
  return summary ? {...summary, value: buildDetailFromSummary(summary.value)} : null;
}

export async function writeGuestFlight(detail: FlightDetail, savedAtMs: number): Promise<void> {
  await writeRecords({
    [STORAGE_PREFIXES.guestDetail + detail.flight.id]: {value: detail, savedAtMs},
    [STORAGE_PREFIXES.guestSummary + detail.flight.id]: {value: detail.flight, savedAtMs},
  });
}

export async function deleteGuestFlight(flightId: string): Promise<void> {
  await deleteRecords([
    STORAGE_PREFIXES.guestSummary + flightId,
    STORAGE_PREFIXES.guestDetail + flightId,
  ]);
}
