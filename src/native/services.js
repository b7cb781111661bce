import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_PEERS } from '../core/lightning/default-peers.js';
import { createPriceClient } from '../core/prices/price-client.js';
import { createStorefrontConfig } from '../core/shop/storefront-config.js';
import { appState } from './app-state.js';
import { backgroundWork } from './background-work.js';
import { biometrics } from './biometrics.js';
import { createCamera } from './camera.js';
import { createChainClient } from './chain-client.js';
import { clipboard } from './clipboard.js';
import { createConnectivity } from './connectivity.js';
import { createDatabase } from './database.js';
import { fetch } from './fetch.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { createLedgerSigner } from './ledger/ledger-signer.js';
import { createNativeLightning } from './lightning.js';
import { createLinks } from './links.js';
import { createLocation } from './location.js';
import { createMapboxMap } from './mapbox-map.js';
import { createMerchantSource } from './merchant-source.js';
import { createNotifications } from './notifications.js';
import { Scanner } from './scanner.js';
import { createScreenPrivacy } from './screen-privacy.js';
import { secureStore } from './secure-store.js';
import { sharing } from './sharing.js';
import { StorefrontWebView } from './storefront-web-view.js';
import { clock, getLocale, system } from './system.js';
import { createWidgets } from './widgets.js';

/** The production services: mainnet, and the phone's own modules. */
export function createNativeServices() {
  const { createLightningNode, EngineHost } = createNativeLightning();
  const locale = getLocale();
  return {
    network: 'mainnet',
    defaultServerUrl: 'https://mempool.space/api',
    locale,
    clock,
    fetch,
    database: createDatabase('wallet.db'),
    lightningDatabase: createDatabase('lightning.db'),
    cacheStorage: AsyncStorage,
    secureStore,
    createChainClient,
    createLightningNode,
    lightningPeers: DEFAULT_PEERS,
    priceClient: createPriceClient({ fetch }),
    hardwareSigner: createLedgerSigner(),
    merchantSource: createMerchantSource(),
    storefront: createStorefrontConfig({
      integrationName: process.env.EXPO_PUBLIC_BITREFILL_INTEGRATION_NAME,
    }),
    appState,
    backgroundWork,
    biometrics,
    camera: createCamera(),
    clipboard,
    connectivity: createConnectivity(),
    files,
    haptics,
    links: createLinks(),
    location: createLocation(),
    notifications: createNotifications(),
    screenPrivacy: createScreenPrivacy(),
    sharing,
    system,
    widgets: createWidgets({ locale, clock, cacheStorage: AsyncStorage }),
    nativeViews: {
      EngineHost,
      Scanner,
      MerchantMap: createMapboxMap({ accessToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN }),
      Storefront: StorefrontWebView,
    },
  };
}
