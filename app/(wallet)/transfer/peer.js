export { PeerScreen as default } from '../../../src/components/transfer/peer-screen.js';
