export { RecoveryPeerScreen as default } from '../../../src/components/recovery/recovery-peer-screen.js';
