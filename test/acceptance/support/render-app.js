import { render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { act, getMockContext } from 'expo-router/testing-library';

import { setUpWallet } from '../../../dev/fixtures/wallet.js';
import { createSandbox } from '../../../dev/sandbox.js';
import { createStandInViews } from '../../../dev/views/stand-in-views.js';
import { createApplication } from '../../../src/core/application.js';
import { AppProviders } from '../../../src/providers/app-providers.js';

const routeContext = getMockContext('app');
const runningApplications = [];

// The wallet runs outside React on real timers, so its updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await act(() =>
    Promise.all(runningApplications.splice(0).map((application) => application.stop())),
  );
});

/**
 * Renders the whole app, with real timers, on a sandbox. With `wallet` (the options of the
 * `setUpWallet` fixture) it opens unlocked on Home. Passing the `sandbox` of an earlier call
 * restarts the app on the same phone.
 */
export async function renderApp({ sandbox = createSandbox(), wallet } = {}) {
  if (runningApplications.length > 0) {
    screen.unmount();
    await runningApplications.pop().stop();
  }
  const { services } = sandbox;
  services.nativeViews = {
    ...createStandInViews({ camera: services.camera, orders: sandbox.orders }),
    ...services.nativeViews,
  };
  const application = createApplication(services);
  runningApplications.push(application);
  await application.start();
  if (wallet) await setUpWallet({ sandbox, application }, wallet);

  render(
    <AppProviders application={application}>
      <ExpoRoot context={routeContext} location="/" />
    </AppProviders>,
  );
  if (wallet) await screen.findByRole('tab', { name: 'Home' });

  return {
    sandbox,
    services,
    application,
    get runtime() {
      return application.store.getState().runtime;
    },
  };
}

/** Waits for the enabled control with this accessible name, and presses it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function navigate(href) {
  act(() => router.push(href));
}
