export { TransferLayout as default } from '../../../src/components/transfer/transfer-layout.js';
