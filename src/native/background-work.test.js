import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import BackgroundService from 'react-native-background-actions';

import { backgroundWork, defineBackgroundTask } from './background-work.js';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-background-actions', () => ({ start: jest.fn() }));

test('the scheduled task is the defined one, with an explicit interval', () => {
  defineBackgroundTask(async () => {});
  backgroundWork.scheduleTask();

  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

test('a task that throws reports failure to the system', async () => {
  defineBackgroundTask(() => Promise.reject(new Error('offline')));
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('the foreground service has the type that the manifest declares', () => {
  backgroundWork.startKeepAlive();
  expect(BackgroundService.start.mock.lastCall[1].foregroundServiceType).toEqual(['specialUse']);
});
