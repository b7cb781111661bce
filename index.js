import './src/native/install-random.js';

import { registerRootComponent } from 'expo';

import { createApplication } from './src/core/application.js';
import { createNativeServices } from './src/native/services.js';
import { Root } from './src/root.js';

const application = createApplication(createNativeServices());
application.start();

function App() {
  return <Root application={application} />;
}

registerRootComponent(App);
