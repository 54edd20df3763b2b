import fc from 'fast-check';
import {runBackgroundRefresh} from 'network/backgroundRefresh';
import {syncNotifications} from 'network/notificationSync';
import {recordShownMessages} from 'stores/notificationStore';
import {replaceFlightIds} from 'stores/replaceFlightIds';
import {listKinds} from 'test/factories/notifications';
import {createHeadlessDevice} from 'test/support/headlessDevice';
import {MINUTE_MS} from 'utils/time';

function addMinutes(time, minutes) {
  return new Date(Date.parse(time) + minutes * MINUTE_MS).toISOString();
}

const ACTIONS = {
  advanceClock({clock, server}) {
    clock.nowMs += 25 * MINUTE_MS;
    for (const message of server.detail.notifications) {
      if (message.state === 'pending' && Date.parse(message.scheduledFor) <= clock.nowMs) {
        message.state = 'sent';
        server.sentMessages.push({...message});
      }
    }
  },
  delayFlight({server: {detail}}) {
    detail.flight.departureAt = addMinutes(detail.flight.departureAt, 20);
    for (const message of detail.notifications) {
      message.scheduledFor = addMinutes(message.scheduledFor, 20);
    }
  },
  refreshInBackground: ({runtime}) => runBackgroundRefresh(runtime),
  receiveOverSocket: ({runtime, server}) =>
    Promise.all(
      [1, 2].map(() => syncNotifications(runtime, {receivedMessages: server.sentMessages})),
    ),
  restartApp: async device => void (device.runtime = await device.startRuntime()),
};

test('each message shows exactly once, in any order of events', async () => {
  const actionName = fc.constantFrom('advanceClock', 'advanceClock', ...Object.keys(ACTIONS));
  const actionNames = fc.array(actionName, {minLength: 6, maxLength: 14});
  await fc.assert(
    fc.asyncProperty(actionNames, async names => {
      const device = await createHeadlessDevice();
      for (const name of ['refreshInBackground', ...names]) {
        await ACTIONS[name](device);
      }
      device.clock.nowMs = Date.parse(device.server.detail.flight.departureAt);
      expect(listKinds(device.push.listDeliveries())).toEqual(['preflight', 'reminder']);
    }),
    {seed: 5, numRuns: 40},
  );
});

test('a refresh reschedules only the message whose text changed', async () => {
  const {runtime, server, push} = await createHeadlessDevice();
  await runBackgroundRefresh(runtime);
  const schedule = jest.spyOn(push, 'schedule');
  server.detail.notifications[0].body = 'Forecast as of 9:20 AM.';
  await runtime.queryClient.refetchQueries();
  await syncNotifications(runtime);
  expect(schedule.mock.calls).toEqual([[server.detail.notifications[0]]]);
});

test('a schedule that the OS rejects is retried by the next run', async () => {
  const {runtime, push} = await createHeadlessDevice();
  jest.spyOn(push, 'schedule').mockRejectedValueOnce(new Error('the schedule was rejected'));
  await runBackgroundRefresh(runtime);
  await syncNotifications(runtime);
  expect(listKinds(push.listSchedules())).toEqual(['reminder', 'preflight']);
});

test('a message shown to a guest is not repeated under the id of the merged flight', async () => {
  const {runtime, clock, push} = await createHeadlessDevice();
  recordShownMessages(['guest-flight:preflight'], clock.nowMs);
  replaceFlightIds({'guest-flight': 'flight-1'});
  await runBackgroundRefresh(runtime);
  expect(listKinds(push.listSchedules())).toEqual(['reminder']);
});
