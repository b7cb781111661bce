import { createFakeScanner } from './scanner.js';

function NoEngineHost() {
  return null;
}

/** The stand-ins for the views that exist only on a phone. */
export function createSandboxViews({ services }) {
  return {
    EngineHost: NoEngineHost,
    Scanner: createFakeScanner(services.camera),
    MerchantMap: null,
  };
}
