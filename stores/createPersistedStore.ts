import AsyncStorage from '@react-native-async-storage/async-storage';
import {STORAGE_FORMAT_VERSION} from 'stores/storageKeys';
import type {ZodType} from 'zod';
import {create, type Mutate, type StoreApi, type UseBoundStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

/** Creates a store that survives restarts. `schema` supplies a default for every field. */
export function createPersistedStore<State>(
  storageKey: string,
  schema: ZodType<State>,
): PersistedStore<State> {
  return create<State>()(
    persist(() => schema.parse({}), {
      name: storageKey,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      merge: storedState => schema.parse(storedState ?? {}),
      skipHydration: true,
    }),
  );
}

/** Returns every field of `store` to its default, in memory and in storage. */
export async function resetStore<State>(store: PersistedStore<State>): Promise<void> {
  await store.setState(store.getInitialState(), true);
}
