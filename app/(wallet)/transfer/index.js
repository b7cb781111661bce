export { TransferScreen as default } from '../../../src/components/transfer/transfer-screen.js';
