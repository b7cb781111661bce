export { TransferStatusScreen as default } from '../../../src/components/transfer/transfer-status-screen.js';
