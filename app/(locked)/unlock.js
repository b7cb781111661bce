export { UnlockScreen as default } from '../../src/components/security/unlock-screen.js';
