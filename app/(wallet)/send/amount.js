export { AmountScreen as default } from '../../../src/components/send/amount-screen.js';
