import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'luxtally-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this at module scope: the system can start the bundle for the task alone, with no UI. */
export function defineBackgroundSyncTask(runSync: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () => await runSync() ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed);
}

/** Does nothing where background tasks are restricted, as in Expo Go. */
export function registerBackgroundSync(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
