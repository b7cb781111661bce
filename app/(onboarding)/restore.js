export { RestoreScreen as default } from '../../src/components/onboarding/restore-screen.js';
