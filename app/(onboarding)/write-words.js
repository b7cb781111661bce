export { WriteWordsScreen as default } from '../../src/components/onboarding/write-words-screen.js';
