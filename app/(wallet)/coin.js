export { CoinScreen as default } from '../../src/components/coins/coin-screen.js';
