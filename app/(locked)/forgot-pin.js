export { ForgotPinScreen as default } from '../../src/components/security/forgot-pin-screen.js';
