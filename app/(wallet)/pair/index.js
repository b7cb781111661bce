export { PairScreen as default } from '../../../src/components/hardware/pair-screen.js';
