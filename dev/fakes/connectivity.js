import { createEmitter } from '../../src/core/emitter.js';

/** Like NetInfo, it reports the current value to each new listener. */
export function createFakeConnectivity() {
  const emitter = createEmitter();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      emitter.emit(isConnected);
    },
  };
}
