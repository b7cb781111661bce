import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { initializeWasmFromBinary } from 'lightningdevkit';

// Every node reserves 80 MB for its network graph, and the instance ends at 2 GB.
const NODES_PER_COLLECTION = 4;

let loading = null;
let nodeCount = 0;

/** Prepares LDK's WebAssembly for one more node. One instance serves every node of a thread. */
export async function loadLdk() {
  const wasmUrl = new URL('liblightningjs.wasm', import.meta.resolve('lightningdevkit'));
  loading ??= readFile(wasmUrl).then(initializeQuietly);
  await loading;
  if (++nodeCount % NODES_PER_COLLECTION === 0) await freeStoppedNodes();
}

/** The bindings print their version, which would corrupt `npm run bench -- --json`. */
async function initializeQuietly(wasmBytes) {
  const { log } = console;
  console.log = (...values) => String(values[0]).startsWith('Loaded LDK') || log(...values);
  try {
    await initializeWasmFromBinary(wasmBytes);
  } finally {
    console.log = log;
  }
}

/** Only finalizers free LDK's objects, and the collector does not see WebAssembly's memory. */
async function freeStoppedNodes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  await setImmediate();
}
