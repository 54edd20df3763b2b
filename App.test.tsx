import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {useColorScheme} from 'react-native';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {pressButton} from 'test/support/userActions';
import {DARK_THEME, LIGHT_THEME} from 'theme/colors';

jest.mock('expo-splash-screen', () => ({hide: jest.fn(), preventAutoHideAsync: jest.fn()}));
jest.mock('expo-system-ui', () => ({setBackgroundColorAsync: jest.fn()}));
jest.mock('components/screens/AppInfoScreen', () => ({
  AppInfoScreen() {
    throw new Error('injected failure');
  },
}));

const ERROR_TITLE = 'Lullwing needs a fresh start';
const EMPTY_LIST_TITLE = 'Add your first flight';
const INJECTED_ERROR = new Error('injected failure');
const {error: logError} = console;

async function startWithFailingStorage() {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(INJECTED_ERROR);
  await startWithStubApi('flights');
  await screen.findByRole('heading', {name: ERROR_TITLE});
}

beforeEach(() => {
  SplashScreen.hide.mockClear();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    if (!values.some(value => value?.message === INJECTED_ERROR.message)) {
      logError(...values);
    }
  });
});

test('hides the splash screen when the stored data fails to load', async () => {
  await startWithFailingStorage();

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('Try again repeats a failed load', async () => {
  await startWithFailingStorage();

  await pressButton('Try again');

  expect(await screen.findByText(EMPTY_LIST_TITLE)).toBeVisible();
});

test('shows the error screen again when the retry fails', async () => {
  await startWithFailingStorage();
  AsyncStorage.getAllKeys.mockRejectedValueOnce(INJECTED_ERROR);

  await pressButton('Try again');

  expect(await screen.findByRole('heading', {name: ERROR_TITLE})).toBeVisible();
  expect(SplashScreen.hide).toHaveBeenCalledTimes(2);
});

test('Try again opens the flight list when the linked screen throws', async () => {
  await startWithStubApi('about');

  await pressButton('Try again');

  expect(await screen.findByText(EMPTY_LIST_TITLE)).toBeVisible();
});

test.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the root view has the page color of the %s theme', async (colorScheme, theme) => {
  useColorScheme.mockReturnValue(colorScheme);

  await startWithStubApi('flights');
  await screen.findByText(EMPTY_LIST_TITLE);

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(theme.background);
});
