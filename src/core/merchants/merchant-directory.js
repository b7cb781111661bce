import { createStore } from 'zustand/vanilla';
import { loadMerchantIndex } from './merchant-index.js';

/**
 * The state that the Map tab and the merchant sheet share. Nothing is read before `load`, and the
 * position is only ever held in memory.
 *
 * `status` is 'loading', 'ready', 'missing' (the build has no data) or 'failed'.
 * `locationStatus` is 'idle', 'locating', 'located', 'denied', 'blocked' (only the system settings
 * can allow it) or 'unavailable' (allowed, but the phone has no position).
 */
export function createMerchantDirectory({ services }) {
  const store = createStore(() => ({
    status: 'loading',
    entries: [],
    topCities: [],
    locationStatus: 'idle',
    position: null,
  }));
  let loadPromise = null;
  let latestLocationRequest = null;

  async function readMerchants() {
    store.setState({ status: 'loading' });
    try {
      const file = await services.merchantSource.load();
      if (file === null) store.setState({ status: 'missing' });
      else store.setState({ status: 'ready', ...(await loadMerchantIndex(file)) });
    } catch {
      store.setState({ status: 'failed' });
    }
  }

  async function readLocation(promptedPermissions) {
    try {
      let permission = await services.location.getPermission();
      if (promptedPermissions.includes(permission)) {
        permission = await services.location.requestPermission();
      }
      if (permission !== 'granted') {
        return { locationStatus: permission === 'blocked' ? 'blocked' : 'denied', position: null };
      }
      return { locationStatus: 'located', position: await services.location.getPosition() };
    } catch {
      return { locationStatus: 'unavailable', position: null };
    }
  }

  async function updateLocation(promptedPermissions) {
    const request = readLocation(promptedPermissions);
    latestLocationRequest = request;
    store.setState({ locationStatus: 'locating' });
    const location = await request;
    if (latestLocationRequest === request) store.setState(location);
  }

  return {
    store,

    /** Reads the merchants once; after a failure it tries again. */
    load() {
      if (loadPromise === null || store.getState().status === 'failed')
        loadPromise = readMerchants();
      return loadPromise;
    },

    /** Asks for the permission only if it was never asked for. */
    locate: () => updateLocation(['undetermined']),

    /** For the user's own request, which may ask again after a refusal. */
    requestLocation: () => updateLocation(['undetermined', 'denied']),

    clearLocation() {
      latestLocationRequest = null;
      store.setState({ locationStatus: 'idle', position: null });
    },
  };
}
