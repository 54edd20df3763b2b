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

export async function readGuestSummaries(): Promise<FlightSummary[]> {
  const keys = await listRecordKeys(STORAGE_PREFIXES.guestSummary);
  const records = await readRecords<FlightSummary>(keys);
  return records.filter(record => record !== null).map(record => record.value);
}

export async function readGuestDetails(flightIds: string[]): Promise<StoredRecord<FlightDetail>[]> {
  const keys = flightIds.map(flightId => STORAGE_PREFIXES.guestDetail + flightId);
  return (await readRecords<FlightDetail>(keys)).filter(record => record !== null);
}

export async function writeGuestFlight(detail: FlightDetail, savedAtMs: number): Promise<void> {
  await writeRecords({
    [STORAGE_PREFIXES.guestDetail + detail.flight.id]: {value: detail, savedAtMs},
    [STORAGE_PREFIXES.guestSummary + detail.flight.id]: {value: detail.flight, savedAtMs},
  });
}

export async function deleteGuestFlights(flightIds: string[]): Promise<void> {
  await deleteRecords(
    flightIds.flatMap(flightId => [
      STORAGE_PREFIXES.guestSummary + flightId,
      STORAGE_PREFIXES.guestDetail + flightId,
    ]),
  );
}
