import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';
import {registerBackgroundTask} from 'services/backgroundTask';

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1, Failed: 2},
  registerTaskAsync: jest.fn(),
}));

test('registers the defined task with an interval in minutes', async () => {
  await registerBackgroundTask(jest.fn());
  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {minimumInterval: 15});
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('the refresh failed'))],
])('reports %s to the OS', async (result, runTask) => {
  await registerBackgroundTask(runTask);
  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult[result]);
});
