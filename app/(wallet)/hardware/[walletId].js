export { HardwareWalletScreen as default } from '../../../src/components/hardware/hardware-wallet-screen.js';
