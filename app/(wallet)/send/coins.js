export { CoinControlScreen as default } from '../../../src/components/coins/coin-control-screen.js';
