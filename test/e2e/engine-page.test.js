import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';

import { createTestNetwork } from '../../dev/lightning/test-network.js';
import { createSerialQueue } from '../../src/core/scheduling.js';
import { launchBrowser } from '../support/browser.js';

// The page that ships, with Chromium where the phone's WebView stands. The host code is the app's own.

const { html } = JSON.parse(
  readFileSync(new URL('../../generated/engine-page.json', import.meta.url), 'utf8'),
);
const browser = await launchBrowser();
test.after(() => browser.close());

/**
 * A `startEngine` that does what react-native-webview does. It dispatches messages on `window` on
 * iOS and on `document` on Android. `removedGlobal` names what an older or restricted WebView lacks.
 */
function createWebView({ targetName = 'window', removedGlobal = null } = {}) {
  const webView = { pages: [], requestUrls: [] };

  async function loadPage({ onMessage, onExit }) {
    const page = await browser.newPage();
    webView.pages.push(page);
    page.on('close', onExit);
    page.on('request', (request) => webView.requestUrls.push(request.url()));
    await page.exposeFunction('postToHost', onMessage);
    await page.evaluate((name) => {
      globalThis.ReactNativeWebView = { postMessage: globalThis.postToHost };
      if (name) delete globalThis[name];
    }, removedGlobal);
    await page.setContent(html);
    return page;
  }

  webView.startEngine = (callbacks) => {
    const pageLoaded = loadPage(callbacks);
    const enqueueMessage = createSerialQueue();
    const dispatchMessage = ([name, data]) =>
      void globalThis[name].dispatchEvent(new MessageEvent('message', { data }));
    return {
      send(text) {
        enqueueMessage(async () =>
          (await pageLoaded).evaluate(dispatchMessage, [targetName, text]),
        ).catch(callbacks.onExit);
      },
      terminate: () => pageLoaded.then((page) => page.close()),
    };
  };
  return webView;
}

const createNetwork = (t, { startEngine }) =>
  createTestNetwork(t, { nodeOptions: { startEngine } });

test('the page opens a channel, pays, is killed, and then receives', async (t) => {
  const webView = createWebView();
  const { wallet, peer, openChannel, waitUntilIdle } = await createNetwork(t, webView);
  const { id } = await openChannel({ amountSat: 100_000 });

  const payment = await wallet.pay(peer.createInvoice({ amountMsat: 30_000_000 }));
  await waitUntilIdle();
  await webView.pages[0].close();
  const request = await wallet.node.createInvoice({ amountMsat: 5_000_000 });
  await wallet.waitForChannel(
    id,
    ({ isPeerConnected }) => isPeerConnected && peer.listChannels()[0].isUsable,
  );
  await peer.pay(request);

  assert.equal(payment.status, 'succeeded');
  assert.equal(wallet.getChannel(id).localSat, 75_000);
  assert.equal(webView.pages.length, 2);
  assert.deepEqual(webView.requestUrls, []);
});

test("the page pays with Android's message dispatch and no DecompressionStream", async (t) => {
  const webView = createWebView({ targetName: 'document', removedGlobal: 'DecompressionStream' });
  const { wallet, peer, openChannel } = await createNetwork(t, webView);
  await openChannel();

  assert.equal((await wallet.pay(peer.createInvoice({ amountMsat: 1000 }))).status, 'succeeded');
});

test('without WebAssembly, the node says that it is unsupported', async (t) => {
  const { wallet } = await createNetwork(t, createWebView({ removedGlobal: 'WebAssembly' }));

  assert.equal(wallet.node.getState().unavailableCode, 'ENGINE_UNSUPPORTED');
});

test("the page's security policy forbids every request", async (t) => {
  const webView = createWebView();
  const { peer } = await createNetwork(t, webView);

  const directive = await webView.pages[0].evaluate(
    (url) =>
      new Promise((resolve) => {
        globalThis.addEventListener('securitypolicyviolation', (event) =>
          resolve(event.effectiveDirective),
        );
        fetch(url).catch(() => {});
      }),
    `http://127.0.0.1:${peer.address.port}/`,
  );

  assert.equal(directive, 'connect-src');
});
