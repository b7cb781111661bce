import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { deleteWebViewStorage, denyWebViewPermissions } from './web-view-control.js';

// The library hands every URL outside this list to `Linking.openURL` without asking, which would
// let any frame open another app or a payment link. With "*", `onNavigationRequest` decides.
const ALL_ORIGINS = ['*'];
const BLUR_SCRIPT = 'if (document.activeElement) document.activeElement.blur(); true;';
const BARE_ORIGIN_PATTERN = /^https?:\/\/[^/?#]+\/?$/;

/** The embed posts to its parent window, which here is itself. This relays those messages. */
export function buildRelayScript(origin) {
  return `(function () {
    if (window.isHoldfastRelayInstalled) return;
    window.isHoldfastRelayInstalled = true;
    window.addEventListener('message', function (event) {
      if (event.origin !== ${JSON.stringify(origin)}) return;
      var data = typeof event.data === 'string' ? event.data : JSON.stringify(event.data);
      window.ReactNativeWebView.postMessage(data);
    });
  })();
  true;`;
}

// A failure needs no report: the end of the next visit, and a wipe, delete the same data.
function deleteSiteData() {
  deleteWebViewStorage().catch(() => {});
}

/**
 * `onNavigationRequest({ url, isTopFrame })` returns whether the navigation may start. Android
 * does not ask for a POST and stops waiting for the answer after 250 ms, so `onNavigation` also
 * reports every page that the view does reach.
 */
export function StorefrontWebView(props) {
  const { ref, url, origin, backgroundColor } = props;
  const { onMessage, onNavigationRequest, onNavigation, onOpenWindow, onLoad, onLoadError } = props;
  const webViewRef = useRef(null);
  useImperativeHandle(
    ref,
    () => ({
      goBack: () => webViewRef.current.goBack(),
      // `Keyboard.dismiss` does not reach a field inside the page.
      dismissKeyboard: () => webViewRef.current.injectJavaScript(BLUR_SCRIPT),
    }),
    [],
  );
  useEffect(() => deleteSiteData, []);

  function handleMessage({ nativeEvent }) {
    // Android reports the sender's bare origin. A full URL comes from the bridge of an old
    // WebView, which names the top page whichever frame sent the message.
    if (Platform.OS === 'android' && !BARE_ORIGIN_PATTERN.test(nativeEvent.url)) return;
    onMessage({ data: nativeEvent.data, senderUrl: nativeEvent.url });
  }

  const relayScript = buildRelayScript(origin);
  return (
    <WebView
      ref={webViewRef}
      source={{ uri: url }}
      style={{ backgroundColor }}
      originWhitelist={ALL_ORIGINS}
      // Android does not always run the early script, so it is injected again after the load.
      injectedJavaScriptBeforeContentLoaded={relayScript}
      injectedJavaScript={relayScript}
      onMessage={handleMessage}
      // Android sends no `isTopFrame`.
      onShouldStartLoadWithRequest={(request) =>
        onNavigationRequest({ url: request.url, isTopFrame: request.isTopFrame ?? true })
      }
      onNavigationStateChange={(state) =>
        onNavigation({ url: state.url, canGoBack: state.canGoBack })
      }
      onOpenWindow={({ nativeEvent }) => onOpenWindow(nativeEvent.targetUrl)}
      onLoadStart={({ nativeEvent }) =>
        denyWebViewPermissions(nativeEvent.target).catch(() => onLoadError())
      }
      onLoad={() => onLoad()}
      onError={() => onLoadError()}
      onHttpError={() => onLoadError()}
      onRenderProcessGone={() => onLoadError()}
      // iOS ends a background page to free memory. A reload keeps its URL and its session.
      onContentProcessDidTerminate={() => webViewRef.current.reload()}
      incognito
      allowsBackForwardNavigationGestures
      allowsLinkPreview={false}
      allowFileAccess={false}
      geolocationEnabled={false}
      mediaCapturePermissionGrantType="deny"
      mixedContentMode="never"
      thirdPartyCookiesEnabled={false}
      webviewDebuggingEnabled={false}
    />
  );
}
