export { WelcomeScreen as default } from '../../src/components/onboarding/welcome-screen.js';
