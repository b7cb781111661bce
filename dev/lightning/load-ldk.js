import { readFile } from 'node:fs/promises';

import { initializeWasmFromBinary } from 'lightningdevkit';

let loading = null;

/** Initializes LDK's WebAssembly. One instance serves every node of a thread. */
export function loadLdk() {
  const wasmUrl = new URL('liblightningjs.wasm', import.meta.resolve('lightningdevkit'));
  loading ??= readFile(wasmUrl).then(initializeWasmFromBinary);
  return loading;
}
