import AsyncStorage from '@react-native-async-storage/async-storage';
import {deleteRecords, readRecords, writeRecords} from 'stores/recordStorage';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const LARGE_RECORD = {value: '東'.repeat(1_200_000), savedAtMs: 5};

test('reads back a record that spans several chunks', async () => {
  await writeRecords({large: LARGE_RECORD});

  expect(await readRecords(['large'])).toEqual([LARGE_RECORD]);
});

test('stores no value that Android cannot read', async () => {
  await writeRecords({large: LARGE_RECORD});

  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const byteCounts = pairs.map(([, text]) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

test('deletes the chunks of a record that has shrunk', async () => {
  await writeRecords({record: LARGE_RECORD});
  await writeRecords({record: {value: 'small', savedAtMs: 6}});

  await deleteRecords(['record']);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('returns null for a corrupt record and still reads the others', async () => {
  await writeRecords({valid: {value: 1, savedAtMs: 5}});
  await AsyncStorage.setItem('corrupt', '{"version":1,');

  expect(await readRecords(['corrupt', 'valid'])).toEqual([null, {value: 1, savedAtMs: 5}]);
});

test('reads a record of format version 1', async () => {
  await AsyncStorage.setItem(
    'record',
    '{"version":1,"savedAtMs":5,"firstChunk":"{\\"id\\":7}","extraChunkKeys":[]}',
  );

  expect(await readRecords(['record'])).toEqual([{value: {id: 7}, savedAtMs: 5}]);
});
