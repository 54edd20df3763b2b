import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {wrapTimersInAct} from 'test/support/actTimers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// React captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 6;
// The preset's mock returns the same value, but retains each of React's calls, several a component.
performance.now = Date.now;

wrapTimersInAct();
configure({asyncUtilTimeout: 20_000});

beforeEach(() => AsyncStorage.clear());
afterEach(cleanupAsync);
