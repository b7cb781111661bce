import { connect } from 'node:net';
import { Worker } from 'node:worker_threads';

import { createEngineLightningNode } from '../../src/core/lightning/node/lightning-node.js';
import { createEngine } from '../../src/engine/engine.js';
import { loadLdk } from './load-ldk.js';

const WORKER_URL = new URL('engine-worker.js', import.meta.url);

/** The real node in Node. `options` may replace `startEngine` and `connectTcp`. */
export function createNodeLightningNode(options) {
  return createEngineLightningNode({ startEngine: startEngineInProcess, connectTcp, ...options });
}

/** Starts fast, but shares the thread's WebAssembly instance, which must therefore never trap. */
export function startEngineInProcess({ onMessage }) {
  let engine = null;
  let isTerminated = false;
  const deliver = (receive) => setImmediate(() => !isTerminated && receive());
  loadLdk().then(() => {
    engine = createEngine({ postMessage: (text) => deliver(() => onMessage(text)) });
  });
  return {
    send: (text) => deliver(() => engine.handleMessage(text)),
    terminate() {
      isTerminated = true;
    },
  };
}

/** Runs the engine on a thread and an instance of its own, as a WebView does. */
export function startEngineInWorker({ onMessage, onExit }, workerUrl = WORKER_URL) {
  const worker = new Worker(workerUrl, { execArgv: [] });
  worker.on('message', onMessage);
  worker.on('error', onExit);
  return { send: (text) => worker.postMessage(text), terminate: () => worker.terminate() };
}

export function connectTcp({ host, port, onOpen, onData, onClose }) {
  const socket = connect({ host, port, noDelay: true }, onOpen);
  socket.on('data', onData);
  // 'close' follows every error.
  socket.on('error', () => {});
  socket.on('close', onClose);
  return {
    write: (bytes) => socket.write(bytes),
    close() {
      socket.off('close', onClose);
      socket.destroy();
    },
  };
}
