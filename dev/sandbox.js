import { createFakeAppState } from './fakes/app-state.js';
import { createFakeBackgroundWork } from './fakes/background-work.js';
import { createFakeBiometrics } from './fakes/biometrics.js';
import { createMemoryCacheStorage } from './fakes/cache-storage.js';
import { createFakeCamera } from './fakes/camera.js';
import { createFakeClipboard } from './fakes/clipboard.js';
import { createFakeClock } from './fakes/clock.js';
import { createFakeConnectivity } from './fakes/connectivity.js';
import { createMemoryDatabase } from './fakes/database.js';
import { createFakeFiles } from './fakes/files.js';
import { createFakeHardwareSigner } from './fakes/hardware-signer.js';
import { createFakeLightning, FAKE_PEERS } from './fakes/lightning-node.js';
import { createFakeLinks } from './fakes/links.js';
import { createFakeLocation } from './fakes/location.js';
import { createFakeMerchantSource } from './fakes/merchant-source.js';
import { createFakeNotifications } from './fakes/notifications.js';
import { createFakePriceClient } from './fakes/price-client.js';
import { createFakeScreenPrivacy } from './fakes/screen-privacy.js';
import { createFakeSecureStore } from './fakes/secure-store.js';
import { createFakeHaptics, createFakeSharing, createFakeSystem } from './fakes/system.js';
import { createFakeWidgets } from './fakes/widgets.js';
import { createRegtestChain } from './regtest/chain.js';
import { createInProcessChainClient } from './regtest/in-process-client.js';
import { createDevStorefrontConfig } from './storefront/config.js';
import { createOrderService } from './storefront/order-service.js';

/** A stand-in for each capability of a phone other than its storage and network. */
export function createFakePhoneServices(clock = createFakeClock()) {
  return {
    locale: 'en-US',
    clock,
    priceClient: createFakePriceClient({ clock }),
    hardwareSigner: createFakeHardwareSigner({ isAutoApproving: true }),
    merchantSource: createFakeMerchantSource(),
    appState: createFakeAppState(),
    backgroundWork: createFakeBackgroundWork(),
    biometrics: createFakeBiometrics({ kind: null }),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    connectivity: createFakeConnectivity(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    notifications: createFakeNotifications(),
    screenPrivacy: createFakeScreenPrivacy(),
    sharing: createFakeSharing(),
    system: createFakeSystem(),
    widgets: createFakeWidgets(),
  };
}

/**
 * A phone and a regtest chain in memory, with the scripted Lightning node. Tests and screenshots
 * build an application from its `services`; a second application on the same sandbox is a restart.
 * `serviceOverrides` replace single services.
 */
export function createSandbox(serviceOverrides = {}) {
  const clock = serviceOverrides.clock ?? createFakeClock();
  const regtestChain = createRegtestChain({ clock });
  const chainClient = createInProcessChainClient(regtestChain);
  const fakeLightning = createFakeLightning({ clock, regtestChain });
  const orders = createOrderService({
    createInvoice: (request) => fakeLightning.createPayeeInvoice(request).encoded,
  });

  const services = {
    ...createFakePhoneServices(clock),
    network: 'regtest',
    defaultServerUrl: 'https://esplora.example/api',
    fetch: rejectRequest,
    database: createMemoryDatabase(),
    lightningDatabase: createMemoryDatabase(),
    cacheStorage: createMemoryCacheStorage(),
    secureStore: createFakeSecureStore(),
    createChainClient: () => chainClient,
    createLightningNode: fakeLightning.createNode,
    lightningPeers: FAKE_PEERS,
    storefront: createDevStorefrontConfig(),
    ...serviceOverrides,
  };

  /** Airplane mode. */
  function setOffline(isOffline) {
    chainClient.faults.isOffline = isOffline;
    services.connectivity.setConnected(!isOffline);
  }

  return { services, regtestChain, chainClient, fakeLightning, orders, setOffline };
}

async function rejectRequest(url) {
  throw new TypeError(`the sandbox has no server for ${url}`);
}
