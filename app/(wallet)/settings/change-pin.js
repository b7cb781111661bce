export { ChangePinScreen as default } from '../../../src/components/security/change-pin-screen.js';
