export { WipeScreen as default } from '../../../src/components/security/wipe-screen.js';
