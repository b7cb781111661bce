export { StoredWalletScreen as default } from '../../src/components/onboarding/stored-wallet-screen.js';
