import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

setUpTests();
configure({asyncUtilTimeout: 20_000});

beforeEach(() => AsyncStorage.clear());
afterEach(cleanupAsync);
