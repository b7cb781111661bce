import { router } from 'expo-router';

import { createApplication } from '../src/core/application.js';
import * as credentials from './fixtures/credentials.js';
import * as hardwareFixtures from './fixtures/hardware-wallet.js';
import * as walletFixtures from './fixtures/wallet.js';
import { createSandbox } from './sandbox.js';
import { createSandboxViews } from './views/sandbox-views.js';
import { waitUntil } from './wait-until.js';

/** An application in memory that the screenshot scenarios drive through `globalThis.holdfast`. */
export function createSandboxApplication() {
  const sandbox = createSandbox({ locale: navigator.language });
  sandbox.services.nativeViews = createSandboxViews(sandbox);
  const application = createApplication(sandbox.services);

  globalThis.holdfast = {
    sandbox,
    services: sandbox.services,
    application,
    router,
    waitUntil,
    fixtures: { ...credentials, ...hardwareFixtures, ...walletFixtures },
    get runtime() {
      return application.store.getState().runtime;
    },
  };
  return application;
}
