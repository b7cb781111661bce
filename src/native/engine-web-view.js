import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { createStore, useStore } from 'zustand';

import { postWebViewMessage } from './web-view-control.js';

// The library requires this for inline HTML, and hands any URL outside it to another app.
// `isBlankPage` is what restricts navigation.
const ALL_ORIGINS = ['*'];

const isBlankPage = ({ url }) => url === 'about:blank';

/**
 * Runs the engine's page in a hidden WebView, because Hermes has no WebAssembly. `EngineHost` is
 * rendered once, at the root. Each `startEngine` call gets a new WebView, and so a new instance.
 */
export function createEngineWebView({ loadHtml }) {
  const store = createStore(() => ({ launch: null }));
  let launchCount = 0;

  function startEngine({ onMessage, onExit }) {
    let webView = null;
    let viewTag = null;
    const launch = {
      id: launchCount++,
      source: { html: loadHtml() },
      attach(instance) {
        webView = instance;
      },
      onMessage({ nativeEvent }) {
        viewTag = nativeEvent.target;
        onMessage(nativeEvent.data);
      },
      onExit,
    };
    store.setState({ launch });
    return {
      send(text) {
        // The page listens from its first message on.
        if (webView === null || viewTag === null) return;
        // The engine cannot continue after a lost message; a restart loads the last commit.
        postWebViewMessage({ webView, viewTag }, text).catch(() => onExit());
      },
      terminate() {
        if (store.getState().launch === launch) store.setState({ launch: null });
      },
    };
  }

  function EngineHost() {
    const launch = useStore(store, (state) => state.launch);
    // Android destroys the WebView with its Activity, while the JavaScript runtime lives on.
    useEffect(() => () => store.getState().launch?.onExit(), []);
    return launch && <EnginePage key={launch.id} {...launch} />;
  }

  return { startEngine, EngineHost };
}

function EnginePage({ source, attach, onMessage, onExit }) {
  return (
    <View style={styles.container} pointerEvents="none" aria-hidden>
      <WebView
        ref={attach}
        source={source}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isBlankPage}
        onMessage={onMessage}
        onError={onExit}
        onRenderProcessGone={onExit}
        onContentProcessDidTerminate={onExit}
        domStorageEnabled={false}
        allowFileAccess={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Transparent, not absent: the system suspends a WebView that is outside the window.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
