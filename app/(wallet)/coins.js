export { CoinsScreen as default } from '../../src/components/coins/coins-screen.js';
