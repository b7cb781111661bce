import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { decodeRecord, encodeRecord } from '../core/storage/records.js';
import { COLORS_BY_SCHEME } from '../lib/colors.js';
import { AndroidWidget } from '../widgets/android-widget.js';
import { getWidgetContent } from '../widgets/widget-content.js';
import { WIDGET_NAMES } from '../widgets/widget-names.js';

const STORAGE_KEY = 'widget-snapshot';
const FORMAT_VERSION = 1;

/**
 * Android app widgets. The snapshot is stored, because the system asks for a redraw in a headless
 * task: when a widget is added or resized, and every half hour.
 */
export function createAndroidWidgets({ locale, clock, cacheStorage }) {
  async function renderWidget({ widgetName, width }) {
    const snapshot = decodeRecord(FORMAT_VERSION, await cacheStorage.getItem(STORAGE_KEY));
    const contentKey = Object.keys(WIDGET_NAMES).find((key) => WIDGET_NAMES[key] === widgetName);
    const content = getWidgetContent(snapshot, { locale, nowMs: clock.now() })[contentKey];
    return {
      light: <AndroidWidget content={content} colors={COLORS_BY_SCHEME.light} width={width} />,
      dark: <AndroidWidget content={content} colors={COLORS_BY_SCHEME.dark} width={width} />,
    };
  }

  function redrawWidgets() {
    const names = Object.values(WIDGET_NAMES);
    return Promise.all(
      names.map((widgetName) => requestWidgetUpdate({ widgetName, renderWidget })),
    );
  }

  registerWidgetTaskHandler(async (task) => task.renderWidget(await renderWidget(task.widgetInfo)));

  return {
    async update(snapshot) {
      await cacheStorage.setItem(STORAGE_KEY, encodeRecord(FORMAT_VERSION, snapshot));
      await redrawWidgets();
    },
    async clear() {
      await cacheStorage.removeItem(STORAGE_KEY);
      await redrawWidgets();
    },
  };
}
