import { runInNewContext } from 'node:vm';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildRelayScript, StorefrontWebView } from './storefront-web-view.js';

const mockReload = jest.fn();
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ reload: mockReload }));
    return <View testID="web-view" {...props} />;
  }
  return { WebView };
});

const mockModule = { denyPermissionRequests: jest.fn(), deleteStorage: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

beforeEach(jest.clearAllMocks);

const ORIGIN = 'https://shop.example';

function renderWebView() {
  const handlers = {
    onMessage: jest.fn(),
    onNavigationRequest: jest.fn(() => false),
    onLoadError: jest.fn(),
  };
  render(<StorefrontWebView url={`${ORIGIN}/gift-cards/`} origin={ORIGIN} {...handlers} />);
  return { ...handlers, webView: screen.getByTestId('web-view') };
}

/** Injects the relay script twice, as the view does, and returns what reaches the bridge. */
function relayMessage(event) {
  const listeners = [];
  const relayedMessages = [];
  const window = {
    addEventListener: (_type, listener) => listeners.push(listener),
    ReactNativeWebView: { postMessage: (data) => relayedMessages.push(data) },
  };
  runInNewContext(buildRelayScript(ORIGIN).repeat(2), { window });
  listeners.forEach((listener) => listener(event));
  return relayedMessages;
}

test('passes a message on with its sender', () => {
  const { webView, onMessage } = renderWebView();
  fireEvent(webView, 'message', { nativeEvent: { data: '{}', url: 'https://frame.example' } });
  expect(onMessage).toHaveBeenCalledWith({ data: '{}', senderUrl: 'https://frame.example' });
});

test('a sender given as a whole URL is heard on iOS only', () => {
  const { webView, onMessage } = renderWebView();
  fireEvent(webView, 'message', { nativeEvent: { data: '{}', url: `${ORIGIN}/checkout` } });
  expect(onMessage).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('leaves no URL for the library to open in another app', () => {
  expect(renderWebView().webView).toHaveProp('originWhitelist', ['*']);
});

test('a request that does not name its frame counts as top-level', () => {
  const { webView, onNavigationRequest } = renderWebView();
  expect(webView.props.onShouldStartLoadWithRequest({ url: 'https://other.example' })).toBe(false);
  expect(onNavigationRequest).toHaveBeenCalledWith({
    url: 'https://other.example',
    isTopFrame: true,
  });
});

test('a page whose process iOS has ended is reloaded in the same view', () => {
  fireEvent(renderWebView().webView, 'contentProcessDidTerminate', { nativeEvent: {} });
  expect(mockReload).toHaveBeenCalled();
});

test.each(['error', 'httpError', 'renderProcessGone'])(
  'the event %s is a load error',
  (eventName) => {
    const { webView, onLoadError } = renderWebView();
    fireEvent(webView, eventName, { nativeEvent: {} });
    expect(onLoadError).toHaveBeenCalled();
  },
);

test("a page's permission requests are denied by the module on Android only", () => {
  fireEvent(renderWebView().webView, 'loadStart', { nativeEvent: { target: 7 } });
  const expectedCalls = Platform.OS === 'android' ? [[7]] : [];
  expect(mockModule.denyPermissionRequests.mock.calls).toEqual(expectedCalls);
});

test('leaving deletes the site data on Android only', () => {
  renderWebView();
  screen.unmount();
  expect(mockModule.deleteStorage).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the relay forwards a window message of the origin once', () => {
  expect(relayMessage({ origin: ORIGIN, data: { event: 'x' } })).toEqual(['{"event":"x"}']);
});

test('the relay drops a window message of another origin', () => {
  expect(relayMessage({ origin: 'https://frame.example', data: '{}' })).toEqual([]);
});
