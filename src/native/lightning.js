import { createEngineLightningNode } from '../core/lightning/node/lightning-node.js';
import { createEngineWebView } from './engine-web-view.js';
import { connectTcp } from './tcp.js';

/** The phone's Lightning node. It runs only while `EngineHost` is rendered. */
export function createNativeLightning() {
  const { startEngine, EngineHost } = createEngineWebView({
    // Required on first use, so that its 7 MB are not read before the first screen.
    loadHtml: () => require('../../generated/engine-page.json').html,
  });
  return {
    EngineHost,
    createLightningNode: (options) =>
      createEngineLightningNode({ ...options, startEngine, connectTcp }),
  };
}
