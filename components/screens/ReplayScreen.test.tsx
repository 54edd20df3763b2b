import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {createProAccount} from 'test/factories/accounts';
import {createFlownFlight} from 'test/factories/flownFlights';
import {getPlaneX, layOutReplay} from 'test/support/replayActions';
import {startWithStubApi} from 'test/support/startWithStubApi';
import {pressButton, pressControl} from 'test/support/userActions';
import {projectSurface} from 'utils/globe/surface';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.mock('utils/globe/surface', () => ({
  projectSurface: jest.fn(jest.requireActual('utils/globe/surface').projectSurface),
}));

const FLIGHT = createFlownFlight({distanceKm: 7500});
const DURATION_MS = 20_000;
const THUMB_SIZE = 16;

async function openReplay({isMotionReduced = false, account} = {}) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  const routes = {'GET /flights': {flights: [FLIGHT]}};
  await startWithStubApi(`flights/${FLIGHT.id}/replay`, {account, routes});
  await layOutReplay();
}

function advanceTime(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

/** Returns the plane's x coordinate. */
async function openPausedReplay() {
  await openReplay();
  await advanceTime(2000);
  await pressButton('Pause');
  await advanceTime(50);
  return getPlaneX();
}

function getProgressBar() {
  return screen.getByRole('adjustable', {name: 'Replay progress'});
}

async function adjustProgress(actionName) {
  await fireEventAsync(getProgressBar(), 'accessibilityAction', {nativeEvent: {actionName}});
}

/** Sends a responder event at `percentage` of a track that is 100 points wide. */
async function touchProgressBar(eventName, percentage) {
  await fireEventAsync(getProgressBar(), 'layout', {
    nativeEvent: {layout: {width: 100 + THUMB_SIZE}},
  });
  const locationX = percentage + THUMB_SIZE / 2;
  await fireEventAsync(getProgressBar(), eventName, {
    nativeEvent: {locationX, pageX: locationX + 86},
  });
  await advanceTime(50);
}

beforeEach(() => {
  jest.useFakeTimers();
  projectSurface.mockClear();
});
afterEach(() => {
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
});

test('the replay starts on mount and runs for a duration that follows the distance', async () => {
  await openReplay();

  await advanceTime(DURATION_MS - 1000);
  expect(screen.getByRole('button', {name: 'Pause'})).toBeOnTheScreen();
  await advanceTime(1100);
  expect(await screen.findByRole('button', {name: 'Replay'}, {timeout: 100})).toBeOnTheScreen();
});

test('Pause stops the plane', async () => {
  const pausedX = await openPausedReplay();

  await advanceTime(1000);
  expect(getPlaneX()).toBe(pausedX);
});

test('Play resumes from the paused position', async () => {
  const pausedX = await openPausedReplay();

  await pressButton('Play');
  await advanceTime(500);
  expect(getPlaneX()).toBeGreaterThan(pausedX);
});

test('the land is projected once through playback, a pause and a change of plane', async () => {
  await openReplay({account: createProAccount()});
  await advanceTime(2000);
  await pressButton('Pause');
  await pressControl('radio', 'Plain plane');

  expect(projectSurface).toHaveBeenCalledTimes(1);
});

test('playback is suspended during a touch on the progress bar', async () => {
  await openReplay();
  await touchProgressBar('responderGrant', 60);
  const expectedX = getPlaneX();
  await advanceTime(1000);

  expect(getPlaneX()).toBe(expectedX);
});

test.each([
  [75, 'Playing from 75%'],
  [-40, 'Playing from 0%'],
  [140, '100%'],
])('a drag that ends at %d percent of the bar gives "%s"', async (percentage, text) => {
  await openReplay();
  await touchProgressBar('responderGrant', 20);
  await touchProgressBar('responderRelease', percentage);

  expect(getProgressBar()).toHaveAccessibilityValue({text});
});

test('a drag that the system cancels resumes playback from its last position', async () => {
  await openReplay();
  await touchProgressBar('responderGrant', 20);
  await touchProgressBar('responderMove', 40);
  await touchProgressBar('responderTerminate', 0);

  expect(getProgressBar()).toHaveAccessibilityValue({text: 'Playing from 40%'});
});

test('a screen reader adjusts the progress in steps of 10 percent', async () => {
  await openReplay({isMotionReduced: true});
  await adjustProgress('decrement');
  await adjustProgress('decrement');
  await adjustProgress('increment');

  expect(getProgressBar()).toHaveAccessibilityValue({text: '90%'});
});

test('reduced motion shows the finished arc', async () => {
  await openReplay({isMotionReduced: true});

  expect(getProgressBar()).toHaveAccessibilityValue({text: '100%'});
  expect(getPlaneX()).toBeGreaterThan(300);
});

test('Replay starts again from the origin', async () => {
  await openReplay({isMotionReduced: true});
  await pressButton('Replay');
  await advanceTime(100);

  expect(getPlaneX()).toBeLessThan(100);
});

test('a Pro user can change from the painted plane to the plain one', async () => {
  await openReplay({account: createProAccount()});
  expect(screen.getByRole('img', {name: /^A painted plane/})).toBeOnTheScreen();

  await pressControl('radio', 'Plain plane');
  expect(screen.getByRole('img', {name: /^A plain plane/})).toBeOnTheScreen();
});

test('a deleted flight leads back to the logbook', async () => {
  await startWithStubApi('flights/deleted/replay');
  await pressButton('See your logbook');

  expect(await screen.findByRole('heading', {name: 'Logbook'})).toBeOnTheScreen();
});
