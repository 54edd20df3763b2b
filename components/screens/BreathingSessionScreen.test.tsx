import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {focusManager} from '@tanstack/react-query';
import {act, renderAsync, screen} from '@testing-library/react-native';
import {BreatheScreen} from 'components/screens/BreatheScreen';
import {BreathingSessionScreen} from 'components/screens/BreathingSessionScreen';
import {impactAsync} from 'expo-haptics';
import {useKeepAwake} from 'expo-keep-awake';
import {RuntimeContext} from 'hooks/useRuntime';
import {Profiler, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {getAnimatedStyle, useReducedMotion} from 'react-native-reanimated';
import {systemClock} from 'services/clock';
import {useBreathingStore} from 'stores/breathingStore';
import {pressButton, pressControl} from 'test/support/userActions';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake');
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const Stack = createNativeStackNavigator();
const START_TIME_MS = Date.parse('2027-07-15T15:00:00Z');
const SESSION_SECONDS = 64;
const FRAME_MS = 20;

/** Starts one minute of box breathing. Returns the Profiler's `onRender` mock. */
async function startSession({isMotionReduced = false} = {}) {
  const onRender = jest.fn();
  useReducedMotion.mockReturnValue(isMotionReduced);
  useBreathingStore.setState({pattern: 'box', minutes: 1, hasHaptics: true, history: []});
  await renderAsync(
    <RuntimeContext value={{services: {clock: systemClock}}}>
      <Profiler id="session" onRender={onRender}>
        <NavigationContainer initialState={{routes: [{name: 'Tabs'}, {name: 'BreathingSession'}]}}>
          <Stack.Navigator>
            <Stack.Screen name="Tabs" component={BreatheScreen} />
            <Stack.Screen name="BreathingSession" component={BreathingSessionScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </Profiler>
    </RuntimeContext>,
  );
  act(() => jest.advanceTimersByTime(FRAME_MS));
  return onRender;
}

/** `act` batches renders, so `stepMs` is the resolution at which they can be counted. */
function advanceSeconds(seconds, stepMs = 1000) {
  for (let elapsedMs = 0; elapsedMs < seconds * 1000; elapsedMs += stepMs) {
    act(() => jest.advanceTimersByTime(stepMs));
  }
}

/** Moves the clock without running any timer, as in a suspended app. */
function suspendApp(seconds) {
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + seconds * 1000);
  act(() => focusManager.setFocused(true));
}

function getOrbStyle() {
  return getAnimatedStyle(screen.getByTestId('breathing-orb', {includeHiddenElements: true}));
}

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME_MS});
  jest.clearAllMocks();
});

test('each phase is announced once to a screen reader', async () => {
  await startSession();

  advanceSeconds(15);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Breathe in for 4',
    'Hold for 4',
    'Breathe out for 4',
    'Rest for 4',
  ]);
});

test('each phase starts with one haptic impact', async () => {
  await startSession();

  advanceSeconds(15);

  expect(impactAsync.mock.calls.flat()).toEqual(['heavy', 'light', 'medium', 'light']);
});

test('haptics stop when they are switched off during a session', async () => {
  await startSession();
  impactAsync.mockClear();

  await pressControl('switch', 'Haptics');
  advanceSeconds(9);

  expect(impactAsync).not.toHaveBeenCalled();
});

test('React renders once per second', async () => {
  const onRender = await startSession();
  onRender.mockClear();

  advanceSeconds(17, FRAME_MS);

  expect(onRender).toHaveBeenCalledTimes(17);
});

test('the circle grows between React renders', async () => {
  const onRender = await startSession();
  const [{scale: initialScale}] = getOrbStyle().transform;
  onRender.mockClear();

  advanceSeconds(0.9, FRAME_MS);

  expect(getOrbStyle().transform[0].scale).toBeGreaterThan(initialScale);
  expect(onRender).not.toHaveBeenCalled();
});

test('with reduced motion the circle changes opacity instead of scale', async () => {
  await startSession({isMotionReduced: true});
  const initialOpacity = getOrbStyle().opacity;

  advanceSeconds(3);

  expect(getOrbStyle().opacity).toBeGreaterThan(initialOpacity);
  expect(getOrbStyle().transform).toBeUndefined();
});

test('Pause stops the circle', async () => {
  await startSession();
  advanceSeconds(1);
  await pressButton('Pause');
  advanceSeconds(1);
  const [{scale: pausedScale}] = getOrbStyle().transform;

  advanceSeconds(1);

  expect(getOrbStyle().transform[0].scale).toBe(pausedScale);
});

test('Resume continues from the paused time', async () => {
  await startSession();
  advanceSeconds(5);

  await pressButton('Pause');
  suspendApp(300);
  await pressButton('Resume');
  advanceSeconds(1);

  expect(screen.getByText('0:58 left')).toBeOnTheScreen();
});

test('the screen is kept awake until the session is paused', async () => {
  const releaseWakeLock = jest.fn();
  useKeepAwake.mockImplementation(function useWakeLock() {
    useEffect(() => releaseWakeLock, []);
  });
  await startSession();
  advanceSeconds(5);
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressButton('Pause');

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

test('time in the background counts as elapsed', async () => {
  await startSession();

  suspendApp(41);

  expect(screen.getByRole('heading', {name: 'Breathe out'})).toBeOnTheScreen();
  expect(screen.getByText('0:23 left')).toBeOnTheScreen();
});

test('the last breath finishes after the full minute', async () => {
  await startSession();

  suspendApp(SESSION_SECONDS - 1);
  expect(screen.getByText('0:01 left')).toBeOnTheScreen();
  advanceSeconds(1);

  expect(screen.getByText('1 min · 4 slow breaths')).toBeOnTheScreen();
});

test('a completed session is saved once, with the time at which it ended', async () => {
  await startSession();

  suspendApp(3600);
  advanceSeconds(2);
  await pressControl('switch', 'Haptics');
  await pressButton('Done');

  expect(useBreathingStore.getState().history).toMatchObject([
    {pattern: 'box', minutes: 1, completedAt: '2027-07-15T15:01:04.000Z'},
  ]);
});

test('Breathe again runs and saves a second session', async () => {
  await startSession();
  suspendApp(SESSION_SECONDS);

  await pressButton('Breathe again');
  suspendApp(SESSION_SECONDS);
  await pressButton('Done');

  expect(screen.getByLabelText('2 sessions')).toBeOnTheScreen();
});

test('a session that is closed early is not saved', async () => {
  await startSession();

  await pressButton('Close');
  suspendApp(SESSION_SECONDS);

  expect(screen.getByText('Your first quiet minute awaits')).toBeOnTheScreen();
});
