import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

const TASK_NAME = 'wallet-refresh';
const MINIMUM_INTERVAL_MINUTES = 30;

// plugins/with-wake-to-pay.cjs declares the service type; expo-notifications installs the icon.
const KEEP_ALIVE_OPTIONS = {
  taskName: 'wake-to-pay',
  taskTitle: 'Ready to receive',
  taskDesc: 'Holdfast is keeping Spending online.',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  foregroundServiceType: ['specialUse'],
};

export const backgroundWork = {
  canStayOnline: Platform.OS === 'android',
  // The service runs until its task settles or it is stopped.
  startKeepAlive: () => BackgroundService.start(() => new Promise(() => {}), KEEP_ALIVE_OPTIONS),
  stopKeepAlive: () => BackgroundService.stop(),
  scheduleTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  cancelTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};

/** Must be called while the entry module loads, since a background launch mounts no view. */
export function defineBackgroundTask(runTask) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}
