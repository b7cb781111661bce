import { createEmitter } from '../../src/core/emitter.js';

export function createFakeAppState() {
  const emitter = createEmitter();
  let state = 'active';
  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    setState(nextState) {
      state = nextState;
      emitter.emit(state);
    },
  };
}
