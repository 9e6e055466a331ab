import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-reminders';
const MINIMUM_INTERVAL_MINUTES = 60;

export interface BackgroundTask {
  /**
   * Asks the system to call `run` from time to time. Call it while the entry point loads: a
   * background launch renders nothing.
   */
  registerTask(run: () => Promise<void>): void;
}

export const expoBackgroundTask: BackgroundTask = {
  registerTask(run) {
    defineTask(TASK_NAME, () =>
      run().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    // The user can forbid background work. Reminders are then renewed only when the app opens.
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
      () => undefined,
    );
  },
};
