export { QuickPayScreen as default } from '../../../src/components/quick-pay/quick-pay-screen.js';
