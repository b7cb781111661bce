import { act, render, screen } from '@testing-library/react-native';

import { createEngineWebView } from './engine-web-view.js';

const mockPostedMessages = [];

jest.mock('react-native-webview', () => {
  const { useImperativeHandle, useState } = require('react');
  const { View } = require('react-native');
  let instanceCount = 0;
  function WebView({ ref, ...props }) {
    const [instanceId] = useState(() => instanceCount++);
    useImperativeHandle(ref, () => ({ postMessage: (text) => mockPostedMessages.push(text) }));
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

test('carries messages both ways', () => {
  const { engine, handlers } = renderEngine();

  engine.send('to the page');
  queryWebView().props.onMessage({ nativeEvent: { data: 'from the page' } });

  expect(mockPostedMessages).toEqual(['to the page']);
  expect(handlers.onMessage).toHaveBeenCalledWith('from the page');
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
