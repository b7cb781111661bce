import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createApplication } from '../src/core/application.js';
import { createPriceClient } from '../src/core/prices/price-client.js';
import { appState } from '../src/native/app-state.js';
import { clipboard } from '../src/native/clipboard.js';
import { haptics } from '../src/native/haptics.js';
import { sharing } from '../src/native/sharing.js';
import { createBrowserServices } from './browser-services.js';
import { createFakeHardwareSigner } from './fakes/hardware-signer.js';
import { createDevMerchantSource } from './merchants/source.js';
import { connectRegtest } from './regtest/client.js';
import { createFakePhoneServices } from './sandbox.js';
import { createDevStorefrontConfig } from './storefront/config.js';
import { createOrderClient } from './storefront/order-client.js';
import { createStandInViews } from './views/stand-in-views.js';

/** The application of `npm run dev`: real keys, chain clients and engine, on the regtest server. */
export async function createRegtestApplication(origin) {
  // Required on demand, because its native modules throw on import in a browser.
  const phone = Platform.OS === 'web' ? null : require('./phone-services.js');
  const regtest = await connectRegtest({ origin, openTlsSocket: phone?.openTlsSocket });
  const platformServices = phone
    ? phone.createPhoneServices(regtest)
    : createBrowserServices(regtest);

  const services = {
    ...createFakePhoneServices(),
    ...regtest.services,
    fetch: regtest.fetch,
    priceClient: createPriceClient({ fetch: regtest.fetch }),
    cacheStorage: createScopedCacheStorage(`regtest-${regtest.chainId}.`),
    hardwareSigner: createFakeHardwareSigner({ isAutoApproving: false }),
    merchantSource: createDevMerchantSource(),
    storefront: createDevStorefrontConfig(origin),
    appState,
    clipboard,
    haptics,
    sharing,
    ...platformServices,
  };
  services.nativeViews = {
    ...createStandInViews({ camera: services.camera, orders: createOrderClient(origin) }),
    ...platformServices.nativeViews,
  };
  return { application: createApplication(services), regtest };
}

// Each `npm run dev` starts a new chain, which must not meet the data of an earlier one.
function createScopedCacheStorage(prefix) {
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    setItem: (key, value) => AsyncStorage.setItem(prefix + key, value),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async clear() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
