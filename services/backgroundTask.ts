import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

const TASK_NAME = 'refreshFlights';
/** A lower bound. The OS chooses the actual times. */
const MIN_INTERVAL_MINUTES = 15;

/** Call this while the bundle loads: the OS can start the task without mounting any view. */
export function registerBackgroundTask(runTask: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(TASK_NAME, {minimumInterval: MIN_INTERVAL_MINUTES});
}
