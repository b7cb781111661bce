import { SAMPLE_POSITION } from '../fixtures/merchants.js';

/** Starts undetermined; the prompt answers with `promptAnswer`. A null position has no fix. */
export function createFakeLocation() {
  let permission = 'undetermined';
  let promptAnswer = 'granted';
  let position = SAMPLE_POSITION;
  let promptCount = 0;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      promptCount += 1;
      if (permission !== 'blocked') permission = promptAnswer;
      return permission;
    },
    async getPosition() {
      if (permission !== 'granted') throw new Error(`permission is ${permission}`);
      if (position === null) throw new Error('position is unavailable');
      return { ...position };
    },
    getPromptCount: () => promptCount,
    setPermission(value) {
      permission = value;
      promptAnswer = value === 'undetermined' ? 'granted' : value;
    },
    setPromptAnswer(value) {
      promptAnswer = value;
    },
    setPosition(value) {
      position = value;
    },
  };
}
