import { createEngineLightningNode } from '../../src/core/lightning/node/lightning-node.js';

// Stands where react-native-webview's bridge does. It precedes the page and its security policy.
const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };</script>";

/** The real node in a browser: the shipped page in an iframe, and TCP through a WebSocket relay. */
export function createBrowserLightning({ relayUrl }) {
  const connectTcp = (options) => connectThroughRelay({ relayUrl, ...options });
  return {
    createLightningNode: (options) =>
      createEngineLightningNode({ ...options, startEngine: startEngineInFrame, connectTcp }),
  };
}

function startEngineInFrame({ onMessage }) {
  const frame = document.createElement('iframe');
  const handleMessage = ({ source, data }) => source === frame.contentWindow && onMessage(data);
  frame.hidden = true;
  frame.sandbox = 'allow-scripts';
  frame.srcdoc = BRIDGE_SCRIPT + require('../../generated/engine-page.json').html;
  window.addEventListener('message', handleMessage);
  document.body.append(frame);
  return {
    send: (text) => frame.contentWindow.postMessage(text, '*'),
    terminate() {
      window.removeEventListener('message', handleMessage);
      frame.remove();
    },
  };
}

function connectThroughRelay({ relayUrl, host, port, onOpen, onData, onClose }) {
  const socket = new WebSocket(`${relayUrl}?${new URLSearchParams({ host, port })}`);
  socket.binaryType = 'arraybuffer';
  socket.onopen = onOpen;
  socket.onmessage = ({ data }) => onData(new Uint8Array(data));
  socket.onclose = onClose;
  return {
    write(bytes) {
      if (socket.readyState === WebSocket.OPEN) socket.send(bytes);
    },
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
