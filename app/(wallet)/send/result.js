export { ResultScreen as default } from '../../../src/components/send/result-screen.js';
