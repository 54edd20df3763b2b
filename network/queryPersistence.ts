// One record per query, so that a corrupt record loses nothing else and a refresh rewrites only
// what it fetched. Records never expire.
import type {Query, QueryClient, QueryKey} from '@tanstack/react-query';
import {isPersistedKey} from 'network/queryKeys';
import {deleteRecords, listRecordKeys, readRecords, writeRecords} from 'stores/recordStorage';
import {STORAGE_PREFIXES} from 'stores/storageKeys';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

export async function restoreQueries(queryClient: QueryClient): Promise<void> {
  const keys = await listRecordKeys(STORAGE_PREFIXES.query);
  const records = await readRecords<StoredQuery>(keys);
  for (const {value, savedAtMs} of records.filter(record => record !== null)) {
    queryClient.setQueryData(value.queryKey, value.data, {updatedAt: savedAtMs});
  }
  await deleteRecords(keys.filter((_, index) => records[index] === null));
}

export function startPersistingQueries(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe(event => {
    const {queryKey, queryHash, state} = event.query as Query;
    if (!isPersistedKey(queryKey)) {
      return;
    }
    const key = STORAGE_PREFIXES.query + queryHash;
    if (event.type === 'removed') {
      void deleteRecords([key]);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      const value: StoredQuery = {queryKey, data: state.data};
      void writeRecords({[key]: {value, savedAtMs: state.dataUpdatedAt}});
    }
  });
}
