export { StartOverScreen as default } from '../../src/components/onboarding/start-over-screen.js';
