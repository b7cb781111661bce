export { WakeToPayScreen as default } from '../../../src/components/wake-to-pay/wake-to-pay-screen.js';
