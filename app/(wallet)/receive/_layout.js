export { ReceiveLayout as default } from '../../../src/components/receive/receive-layout.js';
