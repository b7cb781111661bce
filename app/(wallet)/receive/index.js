export { ReceiveScreen as default } from '../../../src/components/receive/receive-screen.js';
