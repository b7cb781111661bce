import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { SNAPSHOT_TIME_MS, WIDGET_SNAPSHOT } from '../../dev/fixtures/widget-snapshot.js';
import { createIosWidgets } from './ios-widgets.js';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

const VIEW_NAMES = ['Capsule', 'HStack', 'Spacer', 'Text', 'VStack'];

async function publishTimelines(snapshot) {
  createWidget.mockClear();
  await createIosWidgets({ locale: 'en-US', clock: { now: () => SNAPSHOT_TIME_MS } }).update(
    snapshot,
  );
  const [balance, fees] = createWidget.mock.results.map(
    ({ value }) => value.updateTimeline.mock.lastCall[0],
  );
  return { balance, fees, layoutSource: createWidget.mock.lastCall[1] };
}

/** Evaluates the layout as the widget extension does: with no scope but its globals. */
function renderLayout(layoutSource, props) {
  const createElement = (type, elementProps) => ({ type, props: elementProps });
  const layout = runInNewContext(`(${layoutSource})`, {
    ...modifiers,
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    _jsx: createElement,
    _jsxs: createElement,
  });
  return JSON.stringify(layout(props, { colorScheme: 'dark', widgetFamily: 'systemMedium' }));
}

test('the timeline drops the price after an hour without the app running', async () => {
  const { balance } = await publishTimelines(WIDGET_SNAPSHOT);
  expect(balance.slice(0, 2).map(({ props }) => props.content.caption[0])).toEqual(['$', '—']);
});

test.each([[WIDGET_SNAPSHOT], [{ balance: null, fees: null }], [null]])(
  'no prop is null, which a property list cannot hold (%#)',
  async (snapshot) => {
    const { balance, fees } = await publishTimelines(snapshot);
    expect(JSON.stringify([balance, fees])).not.toContain('null');
  },
);

test("the layout runs in the extension's scope", async () => {
  const { fees, layoutSource } = await publishTimelines(WIDGET_SNAPSHOT);
  expect(renderLayout(layoutSource, fees[0].props)).toContain('Good time to send');
});

test('the layout draws a placeholder without props', async () => {
  const { layoutSource } = await publishTimelines(null);
  expect(renderLayout(layoutSource, {})).toContain('Holdfast');
});
