import { biometrics } from '../src/native/biometrics.js';
import { createCamera } from '../src/native/camera.js';
import { createDatabase } from '../src/native/database.js';
import { files } from '../src/native/files.js';
import { createNativeLightning } from '../src/native/lightning.js';
import { createLinks } from '../src/native/links.js';
import { Scanner } from '../src/native/scanner.js';
import { createScreenPrivacy } from '../src/native/screen-privacy.js';
import { secureStore } from '../src/native/secure-store.js';
import { StorefrontWebView } from '../src/native/storefront-web-view.js';
import { getLocale } from '../src/native/system.js';

export { openTlsSocket } from '../src/native/tls.js';

/** The phone's own storage, camera and engine host. Stored names carry the chain's id. */
export function createPhoneServices({ chainId }) {
  const { createLightningNode, EngineHost } = createNativeLightning();
  const getScopedKey = (key) => `regtest-${chainId}.${key}`;
  return {
    locale: getLocale(),
    database: createDatabase(getScopedKey('wallet.db')),
    lightningDatabase: createDatabase(getScopedKey('lightning.db')),
    secureStore: {
      getItem: (key) => secureStore.getItem(getScopedKey(key)),
      setItem: (key, value, options) => secureStore.setItem(getScopedKey(key), value, options),
      deleteItem: (key) => secureStore.deleteItem(getScopedKey(key)),
    },
    createLightningNode,
    biometrics,
    camera: createCamera(),
    files,
    links: createLinks(),
    screenPrivacy: createScreenPrivacy(),
    nativeViews: { EngineHost, Scanner, Storefront: StorefrontWebView },
  };
}
