export { CloseStatusScreen as default } from '../../../src/components/transfer/close-status-screen.js';
