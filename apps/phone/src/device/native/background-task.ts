import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '../device';
import { reportError } from './crash-reports';

// The phone remembers a task's name and interval across updates. A new interval needs a new name.
const name = 'refresh-reminders';
const minutesBetweenRuns = 60;

export const backgroundTask: BackgroundTask = {
  define(work) {
    defineTask(name, async () => {
      try {
        await work();
        return BackgroundTaskResult.Success;
      } catch (error) {
        reportError(error);
        return BackgroundTaskResult.Failed;
      }
    });
  },

  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(name, { minimumInterval: minutesBetweenRuns })
      : unregisterTaskAsync(name),
};
