export { SetPinScreen as default } from '../../src/components/onboarding/set-pin-screen.js';
