import AsyncStorage from '@react-native-async-storage/async-storage';
import {createPersistedStore, resetStore} from 'stores/createPersistedStore';
import {z} from 'zod';

const store = createPersistedStore('counter', z.object({count: z.number().catch(0)}));

function failNextWrite() {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('the disk is full'));
}

test('a change whose write fails stays in memory, without a rejection', async () => {
  failNextWrite();

  await store.setState({count: 1});

  expect(store.getState()).toEqual({count: 1});
});

test('a reset whose write fails still removes the stored state', async () => {
  await store.setState({count: 1});
  failNextWrite();

  await resetStore(store);
  await store.persist.rehydrate();

  expect(store.getState()).toEqual({count: 0});
});
