import { AppRegistry, NativeModules, Platform } from 'react-native';

import { createMemoryCacheStorage } from '../../dev/fakes/cache-storage.js';
import { SNAPSHOT_TIME_MS, WIDGET_SNAPSHOT } from '../../dev/fixtures/widget-snapshot.js';

// The real library runs on top of this mock of its native module.
const nativeModule = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 320 }],
  drawWidgetById: jest.fn(),
};
NativeModules.AndroidWidget = nativeModule;
jest.replaceProperty(Platform, 'OS', 'android');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const { createAndroidWidgets } = require('./android-widgets.js');

function createWidgets(cacheStorage = createMemoryCacheStorage()) {
  const clock = { now: () => SNAPSHOT_TIME_MS };
  return createAndroidWidgets({ locale: 'en-US', clock, cacheStorage });
}

/** Runs the task that the system starts when a widget is added, and returns what was drawn. */
async function addWidget(widgetName) {
  const runTask = registerHeadlessTask.mock.lastCall[1]();
  await runTask({ widgetAction: 'WIDGET_ADDED', widgetName, widgetId: 2, width: 320 });
  return JSON.stringify(nativeModule.drawWidgetById.mock.lastCall[0]);
}

test('a widget that is added after a restart shows the stored balance', async () => {
  const cacheStorage = createMemoryCacheStorage();
  await createWidgets(cacheStorage).update(WIDGET_SNAPSHOT);
  createWidgets(cacheStorage);

  expect(await addWidget('Balance')).toContain('1,284,650');
});

test('the fee widget shows its advice', async () => {
  await createWidgets().update(WIDGET_SNAPSHOT);
  expect(await addWidget('Fees')).toContain('Good time to send');
});

test('clear leaves nothing stored', async () => {
  const cacheStorage = createMemoryCacheStorage();
  const widgets = createWidgets(cacheStorage);
  await widgets.update(WIDGET_SNAPSHOT);

  await widgets.clear();

  expect(cacheStorage.rows.size).toBe(0);
});
