export { ChooseServerScreen as default } from '../../src/components/onboarding/choose-server-screen.js';
