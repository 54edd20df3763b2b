import {focusManager} from '@tanstack/react-query';
import {runBackgroundRefresh} from 'network/backgroundRefresh';
import {writeGuestFlight} from 'stores/guestFlightStorage';
import {useSessionStore} from 'stores/sessionStore';
import {createMessage, listKinds} from 'test/factories/notifications';
import {createHeadlessDevice} from 'test/support/headlessDevice';
import {MINUTE_MS} from 'utils/time';

afterEach(() => {
  jest.useRealTimers();
  focusManager.setFocused(undefined);
});

test('shows a missed alert even when the flight list fails', async () => {
  const {runtime, api, server, push} = await createHeadlessDevice();
  await runBackgroundRefresh(runtime);
  delete api.routes['GET /flights'];
  server.sentMessages = [createMessage('alert')];
  await expect(runBackgroundRefresh(runtime)).rejects.toThrow('serviceUnavailable');
  expect(listKinds(push.listDeliveries())).toEqual(['alert']);
});

test('rejects when the retry of a download is paused in the background', async () => {
  const {runtime, api, server} = await createHeadlessDevice();
  api.routes['POST /guest/flights/refresh'] = () => Promise.reject(new Error('connection reset'));
  await useSessionStore.setState({account: null});
  await writeGuestFlight(server.detail, 0);
  focusManager.setFocused(false);
  jest.useFakeTimers();
  await Promise.all([
    expect(runBackgroundRefresh(runtime)).rejects.toThrow('timeout of 60000 ms'),
    jest.advanceTimersByTimeAsync(MINUTE_MS),
  ]);
});
