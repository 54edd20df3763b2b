import AsyncStorage from '@react-native-async-storage/async-storage';
import {STORAGE_FORMAT_VERSION, STORAGE_PREFIXES} from 'stores/storageKeys';
import {z} from 'zod';

// Android cannot read back a value over 2 MB, and a character takes up to three bytes.
const MAX_CHUNK_LENGTH = 500_000;

/** The first chunk of the JSON text is inline, so most records take a single key. */
const headerSchema = z.object({
  version: z.literal(STORAGE_FORMAT_VERSION),
  savedAtMs: z.number(),
  firstChunk: z.string(),
  extraChunkKeys: z.array(z.string()),
});

export interface StoredRecord<Value> {
  value: Value;
  savedAtMs: number;
}

/** The device rejected a write, usually because its storage is full. */
export class StorageError extends Error {}

function getChunkKeyPrefix(key: string): string {
  return `${STORAGE_PREFIXES.chunk}${key}/`;
}

function encodeRecord(key: string, record: StoredRecord<unknown>): [string, string][] {
  const text = JSON.stringify(record.value);
  const extraChunks: [string, string][] = [];
  for (let start = MAX_CHUNK_LENGTH; start < text.length; start += MAX_CHUNK_LENGTH) {
    const chunk = text.slice(start, start + MAX_CHUNK_LENGTH);
    extraChunks.push([`${getChunkKeyPrefix(key)}${start}`, chunk]);
  }
  const header: z.infer<typeof headerSchema> = {
    version: STORAGE_FORMAT_VERSION,
    savedAtMs: record.savedAtMs,
    firstChunk: text.slice(0, MAX_CHUNK_LENGTH),
    extraChunkKeys: extraChunks.map(([chunkKey]) => chunkKey),
  };
  return [...extraChunks, [key, JSON.stringify(header)]];
}

async function decodeRecord<Value>(headerText: string | null): Promise<StoredRecord<Value> | null> {
  try {
    const header = headerSchema.parse(JSON.parse(headerText ?? ''));
    const extraChunks = await Promise.all(
      header.extraChunkKeys.map(chunkKey => AsyncStorage.getItem(chunkKey)),
    );
    const value = JSON.parse(header.firstChunk + extraChunks.join('')) as Value;
    return {value, savedAtMs: header.savedAtMs};
  } catch {
    return null;
  }
}

export async function listRecordKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Returns one result per key: null for a record that is absent or corrupt. */
export async function readRecords<Value>(keys: string[]): Promise<(StoredRecord<Value> | null)[]> {
  const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return Promise.all(pairs.map(([, headerText]) => decodeRecord<Value>(headerText)));
}

export async function writeRecords(records: Record<string, StoredRecord<unknown>>): Promise<void> {
  const pairs = Object.entries(records).flatMap(([key, record]) => encodeRecord(key, record));
  try {
    await AsyncStorage.multiSet(pairs);
  } catch (error) {
    throw new StorageError(`writing ${Object.keys(records).join(', ')} failed`, {cause: error});
  }
}

export async function deleteRecords(keys: string[]): Promise<void> {
  if (keys.length === 0) {
    return;
  }
  await AsyncStorage.multiRemove(keys);
  const chunkKeys = (await listRecordKeys(STORAGE_PREFIXES.chunk)).filter(chunkKey =>
    keys.some(key => chunkKey.startsWith(getChunkKeyPrefix(key))),
  );
  await Promise.all(chunkKeys.map(chunkKey => AsyncStorage.removeItem(chunkKey)));
}
