export { WalletDetailsScreen as default } from '../../../../src/components/hardware/wallet-details-screen.js';
