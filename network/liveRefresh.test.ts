import {focusManager, onlineManager} from '@tanstack/react-query';
import {runBackgroundRefresh} from 'network/backgroundRefresh';
import {startLiveRefresh} from 'network/liveRefresh';
import {getFlightListKey} from 'network/queryKeys';
import {ACCOUNT, createHeadlessDevice} from 'test/support/headlessDevice';
import {MINUTE_MS} from 'utils/time';

afterEach(() => jest.useRealTimers());

test.each([
  {hasValidToken: true, isReachable: true, isPolled: false},
  {hasValidToken: true, isReachable: false, isPolled: true},
  {hasValidToken: false, isReachable: true, isPolled: true},
])('polls only without a socket: %j', async ({hasValidToken, isReachable, isPolled}) => {
  const {runtime, liveUpdates} = await createHeadlessDevice();
  await runBackgroundRefresh(runtime);
  liveUpdates.isReachable = isReachable;
  jest.useFakeTimers();
  const stopRefresh = startLiveRefresh(runtime, ACCOUNT.id, hasValidToken);
  jest.advanceTimersByTime(MINUTE_MS);
  stopRefresh();
  const listState = runtime.queryClient.getQueryState(getFlightListKey(ACCOUNT.id));
  expect(listState.isInvalidated).toBe(isPolled);
});

test.each([
  ['in the foreground', isActive => focusManager.setFocused(isActive)],
  ['online', isActive => onlineManager.setOnline(isActive)],
])('holds a socket only while the app is %s', async (_, setActive) => {
  const {runtime, liveUpdates} = await createHeadlessDevice();
  const stopRefresh = startLiveRefresh(runtime, ACCOUNT.id, true);
  const connectionCounts = [false, true].map(isActive => {
    setActive(isActive);
    return liveUpdates.connections.length;
  });
  stopRefresh();
  expect(connectionCounts).toEqual([0, 1]);
});
