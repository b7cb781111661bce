import { parentPort } from 'node:worker_threads';

import { createEngine } from '../../src/engine/engine.js';
import { loadLdk } from './load-ldk.js';

await loadLdk();
const engine = createEngine({ postMessage: (text) => parentPort.postMessage(text) });
parentPort.on('message', engine.handleMessage);
