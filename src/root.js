import { ExpoRoot } from 'expo-router';

import { AppProviders } from './providers/app-providers.js';
import { routeContext } from './route-context.js';

/** The app's component. Each entry point passes in the application built from its services. */
export function Root({ application }) {
  return (
    <AppProviders application={application}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
