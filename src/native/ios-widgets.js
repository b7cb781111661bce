import { createWidget } from 'expo-widgets';

import { COLORS_BY_SCHEME } from '../lib/colors.js';
import { IosWidget } from '../widgets/ios-widget.js';
import { getWidgetContent, listContentChangeTimes } from '../widgets/widget-content.js';
import { WIDGET_NAMES } from '../widgets/widget-names.js';

/** WidgetKit widgets. Their timeline ages the content while the app does not run. */
export function createIosWidgets({ locale, clock }) {
  const widgets = Object.entries(WIDGET_NAMES).map(([contentKey, name]) => ({
    contentKey,
    widget: createWidget(name, IosWidget),
  }));

  async function update(snapshot) {
    const times = [clock.now(), ...listContentChangeTimes(snapshot, clock.now())];
    const contents = times.map((nowMs) => getWidgetContent(snapshot, { locale, nowMs }));
    for (const { contentKey, widget } of widgets) {
      widget.updateTimeline(
        times.map((timeMs, index) => ({
          date: new Date(timeMs),
          props: { content: contents[index][contentKey], colorsByScheme: COLORS_BY_SCHEME },
        })),
      );
    }
  }

  return { update, clear: () => update(null) };
}
