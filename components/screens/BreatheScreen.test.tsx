import {fireEventAsync, screen} from '@testing-library/react-native';
import {STORAGE_KEYS} from 'stores/storageKeys';
import {createCompletedSession} from 'test/factories/breathingSessions';
import {createStubApi} from 'test/support/stubApi';
import {createTestDevice} from 'test/support/testDevice';
import {openAppTab, pressButton, pressControl} from 'test/support/userActions';

jest.useFakeTimers();

async function startWithStore(storedState, path = 'breathe') {
  const device = createTestDevice(createStubApi());
  await device.storeGuestSession();
  await device.writeStore(STORAGE_KEYS.breathing, storedState);
  await device.startApp(path);
  return device;
}

test('a session starts with two presses from another tab', async () => {
  await startWithStore({}, 'flights');

  await openAppTab('Breathe');
  await pressButton('Start breathing');

  expect(await screen.findByRole('button', {name: 'Pause'})).toBeOnTheScreen();
});

test('the pattern, the length and the haptics choice survive a restart', async () => {
  const device = await startWithStore({});

  await pressControl('radio', /Box/);
  await pressButton('Longer');
  await fireEventAsync(screen.getByLabelText('Haptics'), 'valueChange', false);
  await device.restartApp('breathe');

  expect(await screen.findByRole('radio', {name: /Box/})).toBeChecked();
  expect(screen.getByText('3 min')).toBeOnTheScreen();
  await pressButton('Start breathing');
  expect(screen.getByRole('heading', {name: 'Box breathing'})).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Haptics'})).not.toBeChecked();
});

test.each([
  [1, 'Shorter'],
  [10, 'Longer'],
])('at %d min, %s is disabled', async (minutes, name) => {
  await startWithStore({minutes});

  expect(await screen.findByRole('button', {name})).toBeDisabled();
});

test('an empty history shows the empty state', async () => {
  await startWithStore({});

  expect(await screen.findByText('Your first quiet minute awaits')).toBeOnTheScreen();
});

test('the history totals every session and lists the latest 10', async () => {
  const history = Array.from({length: 12}, (_, index) => createCompletedSession({id: `${index}`}));

  await startWithStore({history});

  expect(await screen.findByLabelText('12 sessions')).toBeOnTheScreen();
  expect(screen.getByLabelText('36 min in total')).toBeOnTheScreen();
  expect(screen.getAllByText('Box breathing')).toHaveLength(10);
});

test('invalid stored choices fall back to the defaults', async () => {
  await startWithStore({pattern: 'triangle', minutes: 99});

  expect(await screen.findByRole('radio', {name: /4-7-8/})).toBeChecked();
  expect(screen.getByText('2 min')).toBeOnTheScreen();
});

test('an invalid history entry is dropped without the others', async () => {
  await startWithStore({
    history: [createCompletedSession({id: '2', completedAt: 'never'}), createCompletedSession()],
  });

  expect(await screen.findByLabelText('1 session')).toBeOnTheScreen();
});
