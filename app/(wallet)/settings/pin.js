export { PinSettingsScreen as default } from '../../../src/components/security/pin-settings-screen.js';
