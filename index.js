import './src/native/install-random.js';

import { registerRootComponent } from 'expo';

import { createApplication } from './src/core/application.js';
import { runBackgroundTask } from './src/core/background/background-task.js';
import { defineBackgroundTask } from './src/native/background-work.js';
import { createNativeServices } from './src/native/services.js';
import { startSessionCleanup } from './src/native/session-cleanup.js';
import { Root } from './src/root.js';

const application = createApplication(createNativeServices());
defineBackgroundTask(() => runBackgroundTask(application));
startSessionCleanup(application.security.store);
application.start();

function App() {
  return <Root application={application} />;
}

registerRootComponent(App);
