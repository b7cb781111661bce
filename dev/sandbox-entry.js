import { router } from 'expo-router';

import { createApplication } from '../src/core/application.js';
import * as serverFixtures from './fixtures/chain-servers.js';
import * as credentials from './fixtures/credentials.js';
import * as hardwareFixtures from './fixtures/hardware-wallet.js';
import * as walletFixtures from './fixtures/wallet.js';
import { createSandbox } from './sandbox.js';
import { createStandInViews } from './views/stand-in-views.js';
import { waitUntil } from './wait-until.js';

/** An application in memory that the screenshot scenarios drive through `globalThis.holdfast`. */
export function createSandboxApplication() {
  const sandbox = createSandbox({ locale: navigator.language });
  sandbox.services.nativeViews = createStandInViews({
    camera: sandbox.services.camera,
    orders: sandbox.orders,
  });
  const application = createApplication(sandbox.services);

  globalThis.holdfast = {
    sandbox,
    services: sandbox.services,
    application,
    router,
    waitUntil,
    fixtures: { ...credentials, ...hardwareFixtures, ...serverFixtures, ...walletFixtures },
    get runtime() {
      return application.store.getState().runtime;
    },
  };
  return application;
}
