import '../src/native/install-random.js';
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '../src/root.js';
import { createSandboxApplication } from './sandbox-entry.js';

const application = createSandboxApplication();
application.start();

registerRootComponent(() => <Root application={application} />);
