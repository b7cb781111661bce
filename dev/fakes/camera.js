import { createEmitter } from '../../src/core/emitter.js';

/**
 * A camera that sees what `scan(text)` shows it. An undetermined or denied permission becomes
 * `promptAnswer` when it is requested.
 */
export function createFakeCamera({ permission = 'undetermined', promptAnswer = 'granted' } = {}) {
  const events = createEmitter();
  const state = { permission, promptAnswer };
  return {
    async getPermission() {
      return state.permission;
    },
    async requestPermission() {
      if (state.permission !== 'blocked') state.permission = state.promptAnswer;
      return state.permission;
    },
    setPermission(status) {
      state.permission = status;
    },
    setPromptAnswer(status) {
      state.promptAnswer = status;
    },
    scan: (text) => events.emit({ type: 'scan', text }),
    fail: () => events.emit({ type: 'error' }),
    subscribe: events.subscribe,
  };
}
