import '../src/native/install-random.js';
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { use } from 'react';

import { ThemeProvider } from '../src/providers/theme.js';
import { Root } from '../src/root.js';
import { ControlPanel } from './control-panel/control-panel.js';
import { createRegtestApplication } from './regtest-entry.js';
import { createSandboxApplication } from './sandbox-entry.js';

const REGTEST_ORIGIN = process.env.EXPO_PUBLIC_REGTEST_ORIGIN ?? 'http://127.0.0.1:3002';

// `?sandbox` in a browser runs everything in memory, for screenshots.
const isSandbox = new URLSearchParams(globalThis.location?.search).has('sandbox');
const startup = startApplication();

async function startApplication() {
  const { application, regtest } = isSandbox
    ? { application: createSandboxApplication() }
    : await createRegtestApplication(REGTEST_ORIGIN);
  application.start();
  return { application, regtest };
}

function DevApp() {
  const { application, regtest } = use(startup);
  if (isSandbox) return <Root application={application} />;
  return (
    <ThemeProvider>
      <ControlPanel application={application} regtest={regtest}>
        <Root application={application} />
      </ControlPanel>
    </ThemeProvider>
  );
}

registerRootComponent(DevApp);
