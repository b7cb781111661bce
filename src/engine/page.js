import { gunzipSync } from 'fflate';
import { initializeWasmFromBinary } from 'lightningdevkit';

import { WalletError } from '../core/errors.js';
import { decodeBase64 } from '../core/lightning/node/base64.js';
import { createEngine, describeError } from './engine.js';

// The entry point of the WebView page. scripts/build-engine.js inlines it beside the WebAssembly.

function postMessage(text) {
  window.ReactNativeWebView.postMessage(text);
}

async function readWasm() {
  const element = document.getElementById('wasm');
  const compressedBytes = decodeBase64(element.textContent);
  element.remove();
  if (typeof DecompressionStream === 'undefined') return gunzipSync(compressedBytes);
  const stream = new Blob([compressedBytes]).stream().pipeThrough(new DecompressionStream('gzip'));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}

async function startEngine() {
  if (typeof WebAssembly === 'undefined' || typeof FinalizationRegistry === 'undefined') {
    throw new WalletError('ENGINE_UNSUPPORTED', 'the WebView lacks WebAssembly or weak references');
  }
  await initializeWasmFromBinary(await readWasm());
  const engine = createEngine({ postMessage });
  // react-native-webview dispatches on the window on iOS, and on the document on Android.
  for (const target of [window, document]) {
    target.addEventListener('message', (event) => {
      event.stopPropagation();
      engine.handleMessage(event.data);
    });
  }
}

startEngine().catch((error) => {
  postMessage(JSON.stringify({ type: 'fatal', error: describeError(error), fault: null }));
});
