export { MoveToSavingsScreen as default } from '../../../src/components/transfer/move-to-savings-screen.js';
