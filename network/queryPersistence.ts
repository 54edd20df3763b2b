// One record per query, so that a corrupt record loses nothing else and a refresh rewrites only
// what it fetched. Records never expire.
import {noop, type Query, type QueryClient, type QueryKey} from '@tanstack/react-query';
import {isPersistedKey} from 'network/queryKeys';
import {deleteRecords, listRecordKeys, readRecords, writeRecords} from 'stores/recordStorage';
import {STORAGE_PREFIXES} from 'stores/storageKeys';
import {createStore, type StoreApi} from 'zustand';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

/** By query hash, whether the latest write of the query's record failed. */
export type WriteFailureStore = StoreApi<Record<string, boolean>>;

export async function restoreQueries(queryClient: QueryClient): Promise<void> {
  const keys = await listRecordKeys(STORAGE_PREFIXES.query);
  const records = await readRecords<StoredQuery>(keys);
  for (const {value, savedAtMs} of records.filter(record => record !== null)) {
    queryClient.setQueryData(value.queryKey, value.data, {updatedAt: savedAtMs});
  }
  await deleteRecords(keys.filter((_, index) => records[index] === null));
}

export function startPersistingQueries(queryClient: QueryClient): WriteFailureStore {
  const writeFailures: WriteFailureStore = createStore(() => ({}));
  queryClient.getQueryCache().subscribe(event => {
    const {queryKey, queryHash, state} = event.query as Query;
    if (!isPersistedKey(queryKey)) {
      return;
    }
    const key = STORAGE_PREFIXES.query + queryHash;
    if (event.type === 'removed') {
      // A record that survives is restored at the next start, and pruned again.
      deleteRecords([key]).catch(noop);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      const value: StoredQuery = {queryKey, data: state.data};
      writeRecords({[key]: {value, savedAtMs: state.dataUpdatedAt}}).then(
        () => writeFailures.setState({[queryHash]: false}),
        () => writeFailures.setState({[queryHash]: true}),
      );
    }
  });
  return writeFailures;
}
