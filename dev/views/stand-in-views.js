import { createFakeScanner } from './scanner.js';
import { createStorefrontView } from './storefront.js';

function NoEngineHost() {
  return null;
}

/** The stand-ins for the views that exist only on a phone. Without Mapbox the local map is drawn. */
export function createStandInViews({ camera, orders }) {
  return {
    EngineHost: NoEngineHost,
    Scanner: createFakeScanner(camera),
    MerchantMap: null,
    Storefront: createStorefrontView({ orders }),
  };
}
