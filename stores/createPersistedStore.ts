import AsyncStorage from '@react-native-async-storage/async-storage';
import {noop} from '@tanstack/react-query';
import {STORAGE_FORMAT_VERSION} from 'stores/storageKeys';
import type {ZodType} from 'zod';
import {create, type Mutate, type StoreApi, type UseBoundStore} from 'zustand';
import {createJSONStorage, persist, type StateStorage} from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const deviceStorage: StateStorage = {
  getItem: key => AsyncStorage.getItem(key),
  // After a failed write the state stays in memory, and the next change writes all of it again.
  setItem: (key, text) => AsyncStorage.setItem(key, text).catch(noop),
  removeItem: key => AsyncStorage.removeItem(key),
};

/** Creates a store that survives restarts. `schema` supplies a default for every field. */
export function createPersistedStore<State>(
  storageKey: string,
  schema: ZodType<State>,
): PersistedStore<State> {
  return create<State>()(
    persist(() => schema.parse({}), {
      name: storageKey,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => deviceStorage),
      merge: storedState => schema.parse(storedState ?? {}),
      skipHydration: true,
    }),
  );
}

/** Returns every field of `store` to its default, in memory and in storage. */
export async function resetStore<State>(store: PersistedStore<State>): Promise<void> {
  // A removal succeeds when the storage is too full for a write.
  store.persist.clearStorage();
  await store.setState(store.getInitialState(), true);
}
