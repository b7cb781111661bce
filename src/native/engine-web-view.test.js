import { runInNewContext } from 'node:vm';

import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createEngineWebView } from './engine-web-view.js';

const VIEW_TAG = 7;
const mockPostMessage = jest.fn();
const mockEvaluateScript = jest.fn();

jest.mock('expo', () => ({
  requireOptionalNativeModule: () =>
    require('react-native').Platform.OS === 'android'
      ? { evaluateScript: mockEvaluateScript }
      : null,
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle, useState } = require('react');
  const { View } = require('react-native');
  let instanceCount = 0;
  function WebView({ ref, ...props }) {
    const [instanceId] = useState(() => instanceCount++);
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View testID="web-view" instanceId={instanceId} {...props} />;
  }
  return { WebView };
});

const queryWebView = () => screen.queryByTestId('web-view', { includeHiddenElements: true });

function renderEngine() {
  const { startEngine, EngineHost } = createEngineWebView({ loadHtml: () => '<html></html>' });
  const handlers = { onMessage: jest.fn(), onExit: jest.fn() };
  const engine = startEngine(handlers);
  render(<EngineHost />);
  return { startEngine, engine, handlers };
}

function postFromPage(data) {
  queryWebView().props.onMessage({ nativeEvent: { data, target: VIEW_TAG } });
}

/** What the page receives: from the library on iOS, and from the module's scripts on Android. */
function listPageMessages() {
  if (Platform.OS === 'ios') return mockPostMessage.mock.calls.map(([text]) => text);
  const document = { dispatchEvent: (event) => event.data };
  const MessageEvent = function (_type, { data }) {
    this.data = data;
  };
  return mockEvaluateScript.mock.calls
    .filter(([viewTag]) => viewTag === VIEW_TAG)
    .map(([, script]) => runInNewContext(script, { document, MessageEvent }));
}

beforeEach(jest.clearAllMocks);

test('passes on a message from the page', () => {
  const { handlers } = renderEngine();
  postFromPage('loaded');
  expect(handlers.onMessage).toHaveBeenCalledWith('loaded');
});

test('delivers a message to the page unchanged', () => {
  const text = '{"note":"\'); \\n</script> ₿"}';
  const { engine } = renderEngine();
  postFromPage('loaded');

  engine.send(text);

  expect(listPageMessages()).toEqual([text]);
});

test('a message that cannot be delivered is an exit', async () => {
  const { engine, handlers } = renderEngine();
  postFromPage('loaded');
  const transport = Platform.OS === 'ios' ? mockPostMessage : mockEvaluateScript;
  transport.mockRejectedValueOnce(new Error('the view is not mounted'));

  engine.send('{}');

  await waitFor(() => expect(handlers.onExit).toHaveBeenCalledTimes(1));
});

test('loads the inline page and no URL', () => {
  renderEngine();
  const { source, onShouldStartLoadWithRequest } = queryWebView().props;

  expect(source).toEqual({ html: '<html></html>' });
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

test('is hidden from screen readers', () => {
  renderEngine();
  expect(screen.queryByTestId('web-view')).toBeNull();
});

test.each(['onRenderProcessGone', 'onContentProcessDidTerminate', 'onError'])(
  '%s is an exit',
  (name) => {
    const { handlers } = renderEngine();
    queryWebView().props[name]();
    expect(handlers.onExit).toHaveBeenCalledTimes(1);
  },
);

test('the end of the host view is an exit', () => {
  const { handlers } = renderEngine();
  screen.unmount();
  expect(handlers.onExit).toHaveBeenCalledTimes(1);
});

test('a restart gets a new WebView', () => {
  const { startEngine, engine, handlers } = renderEngine();
  const { instanceId } = queryWebView().props;

  act(() => {
    engine.terminate();
    startEngine(handlers);
  });

  expect(queryWebView().props.instanceId).not.toBe(instanceId);
});
