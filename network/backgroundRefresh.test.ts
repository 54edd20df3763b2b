import {runBackgroundRefresh} from 'network/backgroundRefresh';
import {createMessage, listKinds} from 'test/factories/notifications';
import {createHeadlessDevice} from 'test/support/headlessDevice';
import {MINUTE_MS} from 'utils/time';

afterEach(() => jest.useRealTimers());

test('shows a missed alert even when the flight list fails', async () => {
  const {runtime, api, server, push} = await createHeadlessDevice();
  await runBackgroundRefresh(runtime);
  delete api.routes['GET /flights'];
  server.sentMessages = [createMessage('alert')];
  await expect(runBackgroundRefresh(runtime)).rejects.toThrow('serviceUnavailable');
  expect(listKinds(push.listDeliveries())).toEqual(['alert']);
});

test('rejects when a download stalls', async () => {
  const {runtime, api} = await createHeadlessDevice();
  api.routes['GET /flights'] = () => new Promise(jest.fn());
  jest.useFakeTimers();
  await Promise.all([
    expect(runBackgroundRefresh(runtime)).rejects.toThrow('the downloads exceeded'),
    jest.advanceTimersByTimeAsync(MINUTE_MS),
  ]);
});
