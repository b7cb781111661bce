export { ConfirmPinScreen as default } from '../../src/components/security/confirm-pin-screen.js';
