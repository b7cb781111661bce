export { RecoveryScreen as default } from '../../../src/components/recovery/recovery-screen.js';
